import {
  linkedGearDetailReply,
  linkedGearListReply,
  shopReply,
  type EstimateInput,
  type LinkedGearDetail,
  type LinkedGearList,
  type ShopReply,
  type ShopWorkInput,
} from '@bikeskilog/core/api';
import { api } from '../shell/api';

/** Query options that bring a customer's answer or revocation to an open page. */
export const POLLING_OPTIONS = {
  pollingInterval: 10_000,
  skipPollingIfUnfocused: true,
  refetchOnMountOrArgChange: true,
};

export const {
  useGetShopQuery,
  useListGearQuery,
  useGetGearQuery,
  useLinkGearMutation,
  usePublishWorkMutation,
  usePublishEstimateMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Gear'] }).injectEndpoints({
  endpoints: (build) => ({
    getShop: build.query<ShopReply, void>({ query: () => 'shop', responseSchema: shopReply }),
    listGear: build.query<LinkedGearList, string>({
      query: (search) => ({ url: 'shop/gear', params: { search } }),
      responseSchema: linkedGearListReply,
      providesTags: ['Gear'],
    }),
    getGear: build.query<LinkedGearDetail, string>({
      query: (gearId) => `shop/gear/${gearId}`,
      responseSchema: linkedGearDetailReply,
      providesTags: ['Gear'],
    }),
    linkGear: build.mutation<{ gearId: string }, { code: string }>({
      query: (body) => ({ method: 'POST', url: 'shop/links', body }),
      invalidatesTags: ['Gear'],
    }),
    publishWork: build.mutation<unknown, ShopWorkInput & { gearId: string }>({
      query: ({ gearId, ...body }) => ({ method: 'POST', url: `shop/gear/${gearId}/work`, body }),
      invalidatesTags: ['Gear'],
    }),
    publishEstimate: build.mutation<unknown, EstimateInput & { gearId: string }>({
      query: ({ gearId, ...body }) => ({ method: 'POST', url: `shop/gear/${gearId}/estimates`, body }),
      invalidatesTags: ['Gear'],
    }),
  }),
});
