import { readFile } from 'node:fs/promises';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { DAY_MS } from '@bikeskilog/core/api';
import { colors } from '@bikeskilog/core/look';
import { createStandInActivity } from '../standIns/providers';
import { announceActivity, createShortActivity, syncProvider } from '../support/connections';
import { trackOfLegs } from '../support/tracks';
import { chooseMenuItem, getFigure } from './support/activity';
import { connectProvider } from './support/connections';
import { devControl, expect, openTab, pick, press, screen, test } from './support/fixtures';
import { expectPartWear, openQuiver } from './support/gear';

const getActivityRows = (page) => screen(page).getByTestId('activity-row');

async function openActivities(page) {
  await openQuiver(page);
  await openTab(page, 'Activities');
}

test(
  'a 20-minute shuttle in a 90-minute import is grey and adds 1.17 h to the chain',
  { tag: '@check-3' },
  async ({ page, rider, server }) => {
    await rider.addGear();
    const track = trackOfLegs(Date.now() - DAY_MS, [
      { sec: 1800, speedMps: 4, cadence: 75 },
      { sec: 1200, speedMps: 9, ascentMps: 0.6, turn: 0.1, cadence: 0 },
      { sec: 2400, speedMps: 5, ascentMps: -0.3, turn: 0.05, cadence: 30 },
    ]);
    await connectProvider(page, 'Garmin', server.standIns.garmin.createAccount([createStandInActivity({ track })]));

    await openActivities(page);
    await getActivityRows(page).click();
    await pick(page, 'Trail conditions', 'Dry');
    await expect(screen(page).getByTestId('map-uplift').first()).toHaveAttribute('stroke', colors.uplift);
    await expect(screen(page)).toContainText('Edge 540');
    await expectPartWear(page, 'Enduro', 'Chain', '1.17 of 60 h');
  },
);

test(
  'an imported icy snow day of 4 h adds 6 h to the edges only once confirmed',
  { tag: '@check-4' },
  async ({ page, rider, server }) => {
    const skis = await rider.addGear({ type: 'skis' });
    const startMs = (Math.floor(Date.now() / DAY_MS) - 1) * DAY_MS + 9 * 3_600_000;
    const lap = [
      { sec: 600, speedMps: 4, ascentMps: 1, heading: 0 },
      { sec: 300, speedMps: 8, ascentMps: -2, heading: 90, turn: 0.3 },
    ];
    const track = trackOfLegs(startMs, Array(16).fill(lap).flat());
    const snowDay = createStandInActivity({ sport: 'ski', title: 'Icy groomers', track });
    await connectProvider(page, 'Garmin', server.standIns.garmin.createAccount([snowDay]));
    // Stats opens on the current week, so the phone's clock is set to the evening of the snow day.
    await devControl(page, 'setClock', startMs + 9 * 3_600_000);

    await expectPartWear(page, skis.name, 'Edges', '0 of 20 h');
    await openTab(page, 'Stats');
    await expect(screen(page)).toContainText('Nothing yet this week');

    await openTab(page, 'Activities');
    await getActivityRows(page).filter({ hasText: 'Unconfirmed' }).click();
    await expect(screen(page).getByRole('button', { name: 'Snow conditions: Ice' })).toBeVisible();
    await press(page, 'Confirm snow day');

    await expectPartWear(page, skis.name, 'Edges', '6 of 20 h');
    await openTab(page, 'Stats');
    await expect(getFigure(page, 'Snow days: 1')).toBeVisible();
  },
);

test(
  'an imported ride exports as GPX with the provider’s point count and timestamps',
  { tag: '@check-10' },
  async ({ page, rider, server }) => {
    await rider.addGear();
    const ride = createShortActivity(1);
    await connectProvider(page, 'Wahoo', server.standIns.wahoo.createAccount([ride]));

    await openActivities(page);
    await getActivityRows(page).click();
    const [download] = await Promise.all([page.waitForEvent('download'), chooseMenuItem(page, 'Export GPX')]);

    const [feature] = gpx(
      new DOMParser().parseFromString(await readFile(await download.path(), 'utf8'), 'text/xml'),
    ).features;
    const { points } = ride.getTrack();
    expect(feature.geometry.coordinates).toHaveLength(points.length);
    expect(feature.properties.coordinateProperties.times.map(Date.parse)).toEqual(points.map(({ t }) => t * 1000));
  },
);

for (const deliveryCount of [1, 20]) {
  test(
    `a ride that arrives twice, ${deliveryCount} at a time, is one activity`,
    { tag: '@check-12' },
    async ({ page, rider, server }) => {
      await rider.addGear();
      const { karoo } = server.standIns;
      const account = karoo.createAccount([]);
      await connectProvider(page, 'Karoo', account);

      const ride = createShortActivity(1);
      for (let round = 0; round < 2; round++) {
        await Promise.all(Array.from({ length: deliveryCount }, () => announceActivity(karoo, account, ride)));
        await expect.poll(() => rider.must('GET', '/activities')).not.toEqual([]);
      }
      await syncProvider(rider, 'karoo');

      await expectPartWear(page, 'Enduro', 'Chain', '0.17 of 60 h');
      await openTab(page, 'Activities');
      await expect(getActivityRows(page)).toHaveCount(1);
    },
  );
}
