import { remembered } from '../standIns';

/** Playing a ride fast moves the app's clock ahead of the real one. */
export const clockShiftMs = remembered('clockShiftMs', 0);

export const devClock = { now: () => Date.now() + clockShiftMs.get() };

export const setDevClock = (nowMs: number): void => clockShiftMs.set(nowMs - Date.now());
