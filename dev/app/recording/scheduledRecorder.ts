import type { Recorder } from '@bikeskilog/mobile/src/lib/recording/recorder';
import type { Account } from '@bikeskilog/mobile/src/store/account';
import { selectAll } from '@bikeskilog/mobile/src/store/selectors';
import { clockShiftMs, devClock, setDevClock } from '../base/clock';
import { remembered } from '../standIns';
import { findFreeStartMs, MAX_START_SHIFT_MS } from './freeTime';

const shiftBeforeStartMs = remembered('shiftBeforeStartMs', 0);

let account: Account | null = null;

/** Whether the first sync has brought the gear that Start preselects. */
export const hasSyncedAccount = (): boolean => account?.store.getState().records.complete ?? false;

/** Returns from a recording in the past, and keeps the clock within what the server accepts. */
function restoreClock() {
  clockShiftMs.set(Math.min(Math.max(clockShiftMs.get(), shiftBeforeStartMs.get()), MAX_START_SHIFT_MS));
}

/** Moves the dev clock to free time for each recording, so that any number of fast plays can be saved. */
export function scheduleRecordings(recorder: Recorder): Recorder {
  return {
    ...recorder,
    attachAccount(signedIn) {
      account = signedIn;
      return recorder.attachAccount(signedIn);
    },
    start(options) {
      const activities = account ? selectAll.activities(account.store.getState()) : [];
      shiftBeforeStartMs.set(clockShiftMs.get());
      setDevClock(findFreeStartMs(activities, devClock.now(), Date.now()));
      return recorder.start(options);
    },
    async save() {
      const activity = await recorder.save();
      restoreClock();
      return activity;
    },
    discard: () => recorder.discard().then(restoreClock),
  };
}
