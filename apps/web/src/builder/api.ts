import { z } from 'zod';
import {
  routeRecord,
  routesOverviewReply,
  type Route,
  type RouteInput,
  type RoutesOverview,
} from '@bikeskilog/core/api';
import { api } from '../shell/api';

/** A write to a route that was deleted elsewhere succeeds without storing anything. */
const writeReply = z.union([routeRecord, z.object({ deleted: z.literal(true) })]);
type WriteReply = z.infer<typeof writeReply>;

/** The largest route is about 600 kB. */
const TRANSFER_TIMEOUT_MS = 60_000;

export const { useGetOverviewQuery, useLazyGetRouteQuery, useCreateRouteMutation, useUpdateRouteMutation } = api
  .enhanceEndpoints({ addTagTypes: ['Overview'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getOverview: build.query<RoutesOverview, void>({
        query: () => 'routes/overview',
        responseSchema: routesOverviewReply,
        providesTags: ['Overview'],
      }),
      getRoute: build.query<Route, string>({
        query: (id) => ({ url: `routes/${id}`, timeout: TRANSFER_TIMEOUT_MS }),
        responseSchema: routeRecord,
      }),
      createRoute: build.mutation<WriteReply, Required<RouteInput>>({
        query: (body) => ({ method: 'POST', url: 'routes', body, timeout: TRANSFER_TIMEOUT_MS }),
        responseSchema: writeReply,
        invalidatesTags: ['Overview'],
      }),
      updateRoute: build.mutation<WriteReply, Required<RouteInput>>({
        query: ({ id, ...body }) => ({ method: 'PATCH', url: `routes/${id}`, body, timeout: TRANSFER_TIMEOUT_MS }),
        responseSchema: writeReply,
        invalidatesTags: ['Overview'],
      }),
    }),
  });
