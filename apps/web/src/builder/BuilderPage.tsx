import { useState } from 'react';
import type { RoutesOverview } from '@bikeskilog/core/api';
import { createFormatter } from '@bikeskilog/core/format';
import { QueryFallback } from '../common/Status';
import { useConfirmDiscard } from '../common/unsavedChanges';
import { useGetOverviewQuery } from './api';
import { createEmptyDraft, type RouteDraft } from './draft';
import { fitMapToPoints } from './map/coordinates';
import { useLeafletMap } from './map/useLeafletMap';
import { RouteEditor } from './RouteEditor';
import { RouteLibrary } from './RouteLibrary';

export function BuilderPage() {
  const query = useGetOverviewQuery();
  if (query.data) return <Builder overview={query.data} />;
  return (
    <main className="builder-panel">
      <QueryFallback query={query} />
    </main>
  );
}

function Builder({ overview }: { overview: RoutesOverview }) {
  const { map, attachMap } = useLeafletMap(overview);
  const [draft, setDraft] = useState(createEmptyDraft);
  // Opening a draft mounts a new editor. Saving does not, so that the undo history survives it.
  const [editorKey, setEditorKey] = useState(0);
  const confirmDiscard = useConfirmDiscard();
  const format = createFormatter(overview.units);

  async function openDraft(nextDraft: RouteDraft) {
    if (!(await confirmDiscard())) return;
    setDraft(nextDraft);
    setEditorKey((key) => key + 1);
    if (map) fitMapToPoints(map, nextDraft.points);
    window.scrollTo(0, 0);
  }

  return (
    <main className="builder">
      <div
        ref={attachMap}
        className="builder-map"
        role="application"
        aria-label="Route map. Arrow keys move it, and Enter adds a point at its center."
      />
      {map && <RouteEditor key={editorKey} map={map} draft={draft} format={format} onSaved={setDraft} />}
      <RouteLibrary routes={overview.routes} openRouteId={draft.id} format={format} onOpen={openDraft} />
    </main>
  );
}
