import { mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useRef, useState, type ChangeEvent } from 'react';
import type { RouteSummary } from '@bikeskilog/core/api';
import { FileError } from '@bikeskilog/core/files';
import type { Formatter } from '@bikeskilog/core/format';
import { formatRouteTotals } from '@bikeskilog/core/route';
import { Button } from '../common/Button';
import { Section, SelectableRow } from '../common/Layout';
import { ErrorNotice } from '../common/Status';
import { useLazyGetRouteQuery } from './api';
import { createDraftFromFile, createDraftFromRoute, createEmptyDraft, type RouteDraft } from './draft';

interface RouteLibraryProps {
  routes: RouteSummary[];
  openRouteId: string;
  format: Formatter;
  onOpen(draft: RouteDraft): void;
}

/** The three sources of a draft: an empty route, a GPX file or a saved route. */
export function RouteLibrary({ routes, openRouteId, format, onOpen }: RouteLibraryProps) {
  const [getRoute] = useLazyGetRouteQuery();
  const [error, setError] = useState<unknown>(null);
  const fileInput = useRef<HTMLInputElement>(null);

  async function openDraft(pendingDraft: RouteDraft | Promise<RouteDraft>) {
    setError(null);
    try {
      onOpen(await pendingDraft);
    } catch (cause) {
      setError(cause instanceof FileError ? cause.message : cause);
    }
  }

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) void openDraft(createDraftFromFile(file));
    // Otherwise choosing the same file again fires no event.
    target.value = '';
  }

  return (
    <div className="builder-panel route-library stack">
      <div className="button-row">
        <Button kind="secondary" icon={mdiPlus} onClick={() => openDraft(createEmptyDraft())}>
          New route
        </Button>
        <Button kind="secondary" icon={mdiTrayArrowUp} onClick={() => fileInput.current?.click()}>
          Upload GPX
        </Button>
      </div>
      {/* No `accept`: iOS has no built-in type for GPX and would disable every file. */}
      <input ref={fileInput} type="file" hidden onChange={handleFileChange} />
      <ErrorNotice error={error} />
      <Section title="Your routes">
        {routes.length === 0 && <p className="secondary">Routes that you save are listed here.</p>}
        <ul className="group" hidden={routes.length === 0}>
          {routes.map((route) => (
            <SelectableRow
              key={route.id}
              title={route.name}
              detail={formatRouteTotals(route, format)}
              isSelected={route.id === openRouteId}
              onSelect={() => openDraft(getRoute(route.id).unwrap().then(createDraftFromRoute))}
            />
          ))}
        </ul>
      </Section>
    </div>
  );
}
