import { expect, test } from 'vitest';
import { selectAll } from '@bikeskilog/mobile/src/store/selectors';
import { seededRandom } from '../../support/random';
import {
  createRecordingPhone,
  RECORDING_START_MS,
  RIDE_WITHOUT_GEAR,
  splitIntoBatches,
} from '../../support/recordingPhone';
import { trackOfLegs } from '../../support/tracks';

const RIDE_COUNT = 1000;
const MAX_LOSS_PER_KILL_SEC = 5;

function createRandomPoints(random) {
  const legs = Array.from({ length: random.int(2, 4) }, () => ({
    sec: random.int(20, 90),
    ...(random.chance(0.2)
      ? { speedMps: 0 }
      : { speedMps: random.between(2, 9), ascentMps: random.between(-0.8, 0.5) }),
    turn: random.between(-2, 2),
  }));
  return trackOfLegs(RECORDING_START_MS, legs).points;
}

/** A phone whose process dies at random storage writes, either just before or just after the write takes effect. */
function createCrashingPhone(random) {
  const phone = createRecordingPhone();
  const simulation = {
    phone,
    app: null,
    isDead: false,
    killCount: 0,
    killProbability: 0,
    runInForeground,
    relaunchProcess,
  };

  function beforeWrite() {
    if (!simulation.isDead && random.chance(simulation.killProbability)) {
      simulation.isDead = true;
      simulation.killCount++;
      if (random.chance(0.5)) return;
    }
    if (simulation.isDead) throw new Error('The process was killed');
  }

  function relaunchProcess() {
    simulation.isDead = false;
    simulation.app = phone.launchProcess(beforeWrite);
  }

  /** Opens the app and runs `command`, again after each kill, as a rider would. */
  async function runInForeground(command) {
    simulation.killProbability = 0.2;
    for (;;) {
      await simulation.app.openApp();
      await command(simulation.app.recorder).catch((error) => {
        if (!simulation.isDead) throw error;
      });
      if (!simulation.isDead) break;
      relaunchProcess();
    }
    simulation.killProbability = 0.03;
  }

  relaunchProcess();
  return simulation;
}

async function simulateRide(seed) {
  const random = seededRandom(seed);
  const simulation = createCrashingPhone(random);
  const points = createRandomPoints(random);
  const batches = splitIntoBatches(points, random.int(2, 4));
  const barometerEndSec = random.pick(points).t + random.pick([-1000, 0, 1000]);
  const acknowledgedTimes = [];

  await simulation.runInForeground((recorder) => recorder.start(RIDE_WITHOUT_GEAR));
  const killCountAtStart = simulation.killCount;
  while (batches.length > 0) {
    const [batch] = batches.splice(batches.length > 1 && random.chance(0.05) ? 1 : 0, 1);
    await simulation.app.deliverBatch(batch, ({ t, ele }) => (t < barometerEndSec ? ele + 90 : null));
    if (simulation.isDead) {
      simulation.relaunchProcess();
      continue;
    }
    acknowledgedTimes.push(...batch.map(({ t }) => t));
    if (random.chance(0.03)) batches.unshift(batch);
    if (random.chance(0.2)) simulation.app.getProgress();
    if (random.chance(0.01)) {
      await simulation.runInForeground((recorder) => recorder.pause());
      await simulation.runInForeground((recorder) => recorder.resume());
    }
  }
  const rideKillCount = simulation.killCount - killCountAtStart;

  await simulation.runInForeground((recorder) => recorder.checkpoint());
  const { movingSec, distanceM, climbM, descentM, runs } = simulation.app.getProgress().totals;
  await simulation.runInForeground((recorder) => recorder.stop());
  await simulation.runInForeground((recorder) => recorder.save());

  const account = await simulation.phone.launchProcess().openApp();
  const activities = selectAll.activities(account.store.getState());
  const savedTimes = new Set((await account.tracks.load(activities[0].trackRef)).points.map(({ t }) => t));
  return {
    activities,
    liveTotals: { movingSec, distanceM, climbM, descentM, runs },
    lostStoredTimes: acknowledgedTimes.filter((t) => !savedTimes.has(t)),
    lostSec: points.length - savedTimes.size,
    rideKillCount,
    killCount: simulation.killCount,
    journalKeys: simulation.phone.listJournalKeys(),
  };
}

test('1,000 rides survive being killed at random storage writes', { timeout: 180_000 }, async () => {
  let killCount = 0;
  for (let seed = 1; seed <= RIDE_COUNT; seed++) {
    const ride = await simulateRide(seed);
    const message = `seed ${seed}`;
    expect(ride.lostStoredTimes, message).toEqual([]);
    expect(ride.lostSec, message).toBeLessThanOrEqual(MAX_LOSS_PER_KILL_SEC * ride.rideKillCount);
    expect(ride.activities, message).toMatchObject([ride.liveTotals]);
    expect(ride.journalKeys, message).toEqual([]);
    killCount += ride.killCount;
  }
  expect(killCount).toBeGreaterThan(3 * RIDE_COUNT);
});
