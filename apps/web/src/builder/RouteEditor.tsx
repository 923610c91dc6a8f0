import { zodResolver } from '@hookform/resolvers/zod';
import type { Map as LeafletMap } from 'leaflet';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { routeInput } from '@bikeskilog/core/api';
import type { Formatter } from '@bikeskilog/core/format';
import { calculateRouteTotals, findRoutePointsError } from '@bikeskilog/core/route';
import { Form, SubmitButton, TextField } from '../common/Form';
import { Stat } from '../common/Layout';
import { useUnsavedChangesGuard } from '../common/unsavedChanges';
import type { RouteDraft } from './draft';
import { useRouteLayers } from './map/useRouteLayers';
import { MapToolbar } from './MapToolbar';
import { usePointEditor } from './usePointEditor';
import { useSaveRoute } from './useSaveRoute';

const resolver = zodResolver(routeInput.pick({ name: true }));

interface RouteEditorProps {
  map: LeafletMap;
  /** The draft as it was opened or last saved. */
  draft: RouteDraft;
  format: Formatter;
  onSaved(draft: RouteDraft): void;
}

export function RouteEditor({ map, draft, format, onSaved }: RouteEditorProps) {
  const editor = usePointEditor(draft.points);
  const { points, previewPoints } = editor;
  const { distanceM, climbM } = useMemo(() => calculateRouteTotals(previewPoints), [previewPoints]);
  const { hasHiddenHandles } = useRouteLayers(map, editor);

  const form = useForm({ resolver, defaultValues: { name: draft.name } });
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const isSaved = draft.isStored && points === draft.points && typedName === draft.name;
  useUnsavedChangesGuard(!isSaved && points.length > 0);
  const saveRoute = useSaveRoute();

  async function submitRoute({ name }: { name: string }) {
    const message = findRoutePointsError(points);
    if (message) return form.setError('root', { message });
    const { id } = await saveRoute({ ...draft, name, points });
    onSaved({ id, name, points, isStored: true });
  }

  return (
    <>
      <MapToolbar editor={editor} hasHiddenHandles={hasHiddenHandles} />
      <Form form={form} onSubmit={submitRoute} className="builder-panel stack">
        <div className="route-totals" aria-live="polite">
          <Stat label="Distance" {...format.distance(distanceM)} />
          <Stat label="Climb" {...(climbM === null ? { value: 'Unknown' } : format.height(climbM))} />
        </div>
        <TextField name="name" label="Name" placeholder="Sunday loop" />
        <SubmitButton>Save route</SubmitButton>
        <p role="status" className="detail">
          {isSaved ? 'Saved. Find it in the app under More, then Routes.' : 'Climb comes from a GPX file’s elevations.'}
        </p>
      </Form>
    </>
  );
}
