import { randomUUID } from 'node:crypto';
import type { EstimateInput, LinkCodeReply, LinkedGearDetail, ShopWorkInput } from '@bikeskilog/core/api';
import { admitShop } from '@bikeskilog/server/shops/registry';
import type { Rider } from './rider';
import type { TestServer } from './server';

/** A work order for the current UTC day, unless `fields` say otherwise. */
export const buildWorkInput = (fields: Partial<ShopWorkInput> = {}): ShopWorkInput => ({
  id: randomUUID(),
  kind: 'service',
  partIds: [],
  note: 'Trued the rear wheel',
  date: new Date().toISOString().slice(0, 10),
  utcOffsetMin: 0,
  ...fields,
});

export const buildEstimateInput = (items = [{ desc: 'New chain', price: 4250 }]): EstimateInput => ({
  id: randomUUID(),
  items,
});

export const requestLinkCode = async (owner: Rider, gearId: string): Promise<string> =>
  (await owner.must<LinkCodeReply>('POST', `/gear/${gearId}/link-code`)).code;

/** Admits a shop and signs in its one member of staff. The default name and address are unique. */
export async function createShop(
  server: Pick<TestServer, 'context' | 'signUp'>,
  options: { name?: string; currency?: string; staffEmail?: string } = {},
) {
  const suffix = randomUUID().slice(0, 8);
  const { name = `Cycles ${suffix}`, currency = 'EUR', staffEmail = `staff-${suffix}@example.com` } = options;
  const shop = await admitShop(server.context.db, { name, currency }, [staffEmail]);
  const staff = await server.signUp(staffEmail);

  return {
    ...shop,
    staff,
    async linkGear(owner: Rider, gearId: string): Promise<void> {
      await staff.must('POST', '/shop/links', { code: await requestLinkCode(owner, gearId) });
    },
    readGear: (gearId: string) => staff.must<LinkedGearDetail>('GET', `/shop/gear/${gearId}`),
    publishWork: (gearId: string, fields?: Partial<ShopWorkInput>) =>
      staff.must<{ id: string }>('POST', `/shop/gear/${gearId}/work`, buildWorkInput(fields)),
    publishEstimate: (gearId: string, items?: EstimateInput['items']) =>
      staff.must<{ id: string }>('POST', `/shop/gear/${gearId}/estimates`, buildEstimateInput(items)),
  };
}
export type TestShop = Awaited<ReturnType<typeof createShop>>;
