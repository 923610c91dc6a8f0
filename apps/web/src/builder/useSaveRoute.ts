import type { Route } from '@bikeskilog/core/api';
import { encodeRoutePoints } from '@bikeskilog/core/route';
import { createId } from '../common/createId';
import { useCreateRouteMutation, useUpdateRouteMutation } from './api';
import type { RouteDraft } from './draft';

/** Returns a function that stores a draft and resolves with the stored route. */
export function useSaveRoute() {
  const [createRoute] = useCreateRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();

  return async function saveRoute(draft: RouteDraft): Promise<Route> {
    const input = { id: draft.id, name: draft.name, ...encodeRoutePoints(draft.points) };
    const reply = await (draft.isStored ? updateRoute(input) : createRoute(input)).unwrap();

    // A deleted id cannot be reused, so work on a route that was deleted in the app becomes a new route.
    if ('deleted' in reply) return saveRoute({ ...draft, id: createId(), isStored: false });

    // A create that is repeated after a lost response returns the first attempt's content.
    const isOutdated = reply.name !== input.name || reply.polyline !== input.polyline;
    return isOutdated && !draft.isStored ? saveRoute({ ...draft, isStored: true }) : reply;
  };
}
