import { mdiChevronLeft } from '@mdi/js';
import { useState } from 'react';
import type { ShopReply } from '@bikeskilog/core/api';
import { Button } from '../common/Button';
import { EmptyState, QueryFallback } from '../common/Status';
import { useConfirmDiscard } from '../common/unsavedChanges';
import { toApiError } from '../shell/api';
import { useSession } from '../shell/session';
import { useGetShopQuery } from './api';
import { GearDetail } from './GearDetail';
import { GearList } from './GearList';
import { LinkGearForm } from './LinkGearForm';

export function PortalPage() {
  const { user } = useSession();
  const shopQuery = useGetShopQuery();

  if (toApiError(shopQuery.error).code === 'notStaff') {
    return (
      <main className="portal-content stack">
        <EmptyState
          title="This address has no shop"
          message={`${user.email} is not on a shop’s staff list. Ask the operator of this server to add it, or sign out and use another address.`}
        />
      </main>
    );
  }
  if (shopQuery.data) return <ShopWorkspace shop={shopQuery.data} />;
  return (
    <main className="portal-content stack">
      <QueryFallback query={shopQuery} />
    </main>
  );
}

function ShopWorkspace({ shop }: { shop: ShopReply }) {
  const [gearId, setGearId] = useState<string | null>(null);
  const confirmDiscard = useConfirmDiscard();

  async function selectGear(nextGearId: string | null) {
    if (nextGearId === gearId || !(await confirmDiscard())) return;
    setGearId(nextGearId);
    window.scrollTo(0, 0);
  }

  return (
    <main className="portal" data-has-selection={gearId !== null}>
      <div className="portal-sidebar stack">
        <h2>{shop.name}</h2>
        <LinkGearForm onLinked={selectGear} />
        <GearList selectedId={gearId} onSelect={selectGear} />
      </div>
      <div className="portal-content stack">
        {gearId === null ? (
          <EmptyState
            title="Choose a customer’s gear"
            message="Enter a link code or pick from the list to see part status and publish work, an inspection or an estimate."
          />
        ) : (
          <>
            <div className="portal-back">
              <Button kind="plain" icon={mdiChevronLeft} onClick={() => selectGear(null)}>
                All gear
              </Button>
            </div>
            <GearDetail key={gearId} gearId={gearId} currency={shop.currency} />
          </>
        )}
      </div>
    </main>
  );
}
