import { describe, expect } from 'vitest';
import { MAX_ESTIMATE_ITEMS, MAX_ITEM_PRICE } from '@bikeskilog/core/api';
import { buildEstimateInput } from '../../support/shop';
import { revokeAllLinks, test } from './fixtures';

const getEstimate = (owner, { id }) => owner.must('GET', `/estimates/${id}`);

describe('publishing', () => {
  test('the server totals the items in the shop’s currency', async ({ owner, shop, bike }) => {
    const items = [
      { desc: 'Chain', price: 4250 },
      { desc: 'Labor', price: 1999 },
    ];
    const estimate = await shop.publishEstimate(bike.id, items);
    expect(await getEstimate(owner, estimate)).toMatchObject({ items, total: 6249, currency: 'EUR', state: 'pending' });
  });

  test('the largest estimate has an exact total', async ({ owner, shop, bike }) => {
    const estimate = await shop.publishEstimate(
      bike.id,
      Array(MAX_ESTIMATE_ITEMS).fill({ desc: 'Frame', price: MAX_ITEM_PRICE }),
    );
    expect((await getEstimate(owner, estimate)).total).toBe(5_000_000_000_000);
  });

  test('a double submit publishes once', async ({ owner, shop, bike }) => {
    const input = buildEstimateInput();
    await Promise.all([input, input].map((body) => shop.staff.must('POST', `/shop/gear/${bike.id}/estimates`, body)));
    expect(await owner.must('GET', '/estimates')).toHaveLength(1);
  });

  test('a published estimate cannot be replaced', async ({ owner, shop, bike }) => {
    const estimate = await shop.publishEstimate(bike.id, [{ desc: 'Chain', price: 100 }]);
    const reply = await shop.staff.post(`/shop/gear/${bike.id}/estimates`, {
      id: estimate.id,
      items: [{ desc: 'Chain', price: 900 }],
    });
    expect(reply.status).toBe(409);
    expect((await getEstimate(owner, estimate)).total).toBe(100);
  });

  test.for([
    ['no items', { items: [] }, 'items'],
    ['a blank description', { items: [{ desc: ' ', price: 1 }] }, 'items.0.desc'],
    ['a fraction of a minor unit', { items: [{ desc: 'Chain', price: 42.5 }] }, 'items.0.price'],
    ['a negative price', { items: [{ desc: 'Chain', price: -1 }] }, 'items.0.price'],
    ['a total from the client', { total: 1 }, 'total'],
  ])('an estimate with %s is rejected', async ([, fields, expectedField], { shop, bike }) => {
    const reply = await shop.staff.post(`/shop/gear/${bike.id}/estimates`, { ...buildEstimateInput(), ...fields });
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [expectedField]]);
  });
});

describe('answering', () => {
  test.for([
    ['approve', 'approved'],
    ['decline', 'declined'],
  ])('after %s, the shop reads the estimate as %s', async ([answer, state], { owner, shop, bike }) => {
    const { id } = await shop.publishEstimate(bike.id);
    await owner.must('POST', `/estimates/${id}/${answer}`);
    expect((await shop.readGear(bike.id)).estimates).toMatchObject([{ id, state, respondedAt: expect.any(String) }]);
  });

  test('of 20 answers sent at once, exactly one wins', async ({ owner, shop, bike }) => {
    const estimate = await shop.publishEstimate(bike.id);
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        owner.post(`/estimates/${estimate.id}/${index % 2 ? 'approve' : 'decline'}`),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await getEstimate(owner, estimate)).toEqual(replies.find(({ status }) => status === 200).body);
  });

  test('an approval resets no wear', async ({ owner, shop, bike }) => {
    await owner.addActivity({ gearId: bike.id });
    const { id } = await shop.publishEstimate(bike.id);
    await owner.must('POST', `/estimates/${id}/approve`);
    expect((await owner.part(bike.id, 'chain')).wearHours).toBe(1);
  });

  test('the shop cannot approve its own estimate', async ({ shop, bike }) => {
    const { id } = await shop.publishEstimate(bike.id);
    expect((await shop.staff.post(`/estimates/${id}/approve`)).status).toBe(404);
  });

  test('revoking the link declines only pending estimates', async ({ owner, shop, bike }) => {
    const [approved, pending] = await Promise.all([shop.publishEstimate(bike.id), shop.publishEstimate(bike.id)]);
    await owner.must('POST', `/estimates/${approved.id}/approve`);
    await revokeAllLinks(owner);
    expect((await getEstimate(owner, approved)).state).toBe('approved');
    expect((await getEstimate(owner, pending)).state).toBe('declined');
  });
});
