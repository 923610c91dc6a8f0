import { formatHours, gearKindLabel } from '@bikeskilog/core/format';
import { Stat } from '../common/Layout';
import { EmptyState, ErrorNotice, QueryFallback } from '../common/Status';
import { toApiError } from '../shell/api';
import { POLLING_OPTIONS, useGetGearQuery } from './api';
import { EstimatesSection, HistorySection, PartsSection } from './GearSections';
import { PublishSection } from './PublishSection';

const ACCESS_ERROR_CODES = ['notFound', 'notStaff'];

export function GearDetail({ gearId, currency }: { gearId: string; currency: string }) {
  const query = useGetGearQuery(gearId, POLLING_OPTIONS);
  const { data: gear, error, fulfilledTimeStamp: nowMs = 0 } = query;

  if (ACCESS_ERROR_CODES.includes(toApiError(error).code)) {
    return <EmptyState title="This gear is no longer linked" message="Ask the customer for a new link code." />;
  }
  if (!gear) return <QueryFallback query={query} />;

  const product = [gear.year, gear.brand, gear.model].filter(Boolean).join(' ');
  return (
    <>
      <div className="spread gear-header">
        <div>
          <h2>{gear.name}</h2>
          <p className="secondary">{[gear.ownerName, product, gearKindLabel(gear)].filter(Boolean).join(' · ')}</p>
        </div>
        <Stat label="Total use" {...formatHours(gear.totalHours, 0)} />
      </div>
      <ErrorNotice error={error} />
      <div className="gear-columns">
        <div className="stack">
          <PartsSection parts={gear.parts} />
          <HistorySection services={gear.services} nowMs={nowMs} />
        </div>
        <div className="stack">
          <PublishSection gear={gear} currency={currency} />
          <EstimatesSection estimates={gear.estimates} nowMs={nowMs} />
        </div>
      </div>
    </>
  );
}
