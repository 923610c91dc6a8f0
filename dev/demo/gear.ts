import type { Rider } from '../../test/support/rider';

export async function seedGear(rider: Rider) {
  return {
    enduro: await rider.addGear({
      name: 'Enduro',
      brand: 'Talus',
      model: 'Ridge 160',
      suspension: 'full',
      startingHours: 85,
    }),
    hardtail: await rider.addGear({
      name: 'Trail bike',
      brand: 'Talus',
      model: 'Steel 130',
      suspension: 'hardtail',
      startingHours: 78,
    }),
    skis: await rider.addGear({
      type: 'skis',
      name: 'All-mountain 98',
      brand: 'Cornice',
      model: 'Drift 98',
      startingHours: 27,
    }),
  };
}
export type DemoGear = Awaited<ReturnType<typeof seedGear>>;
