import { AUTOMATIC_TIMER_TRIGGER, EVENT_TYPES, EVENTS, type FitMessage } from '../fit';
import { distanceM } from '../geo';
import { isValidPosition, type RawPoint } from '../track';

const STOP_EVENT_TYPES = [EVENT_TYPES.stop, EVENT_TYPES.stopAll, EVENT_TYPES.stopDisable, EVENT_TYPES.stopDisableAll];
/** An auto-pause that ends within this distance of its start is an ordinary stop, and does not divide the track. */
const MAX_STOP_DISTANCE_M = 50;

export interface TimerPause {
  resumeSec: number;
  isManual: boolean;
}

export function listTimerPauses(events: FitMessage<'event'>[]): TimerPause[] {
  const pauses: TimerPause[] = [];
  let isStopped = false;
  let isManual = false;
  for (const { timestamp, event, eventType, data } of events) {
    if (event !== EVENTS.timer || eventType === undefined || timestamp === undefined) continue;
    if (STOP_EVENT_TYPES.includes(eventType)) {
      isStopped = true;
      isManual ||= data !== AUTOMATIC_TIMER_TRIGGER;
    } else if (eventType === EVENT_TYPES.start && isStopped) {
      pauses.push({ resumeSec: timestamp, isManual });
      isStopped = isManual = false;
    }
  }
  return pauses.sort((a, b) => a.resumeSec - b.resumeSec);
}

/** Some devices divide one second's fields among several records. */
function mergeSimultaneousRecords(records: FitMessage<'record'>[]): FitMessage<'record'>[] {
  const merged: FitMessage<'record'>[] = [];
  for (const record of records) {
    const previous = merged.at(-1);
    if (previous && previous.timestamp === record.timestamp) Object.assign(previous, record);
    else merged.push(record);
  }
  return merged;
}

export function convertRecord(record: FitMessage<'record'>): RawPoint {
  return {
    t: record.timestamp ?? NaN,
    lat: record.lat ?? NaN,
    lon: record.lon ?? NaN,
    ele: record.enhancedEle ?? record.ele ?? null,
    speed: record.enhancedSpeed ?? record.speed,
    cadence: record.cadence,
  };
}

/** Converts the records that have a position, and starts a new group after each of `pauses`. */
export function groupRecords(records: FitMessage<'record'>[], pauses: TimerPause[]): RawPoint[][] {
  const groups: RawPoint[][] = [];
  let pauseIdx = 0;
  let previous: RawPoint | undefined;
  for (const point of mergeSimultaneousRecords(records).map(convertRecord).filter(isValidPosition)) {
    let startsGroup = !previous;
    for (; pauseIdx < pauses.length && pauses[pauseIdx].resumeSec <= point.t; pauseIdx++) {
      startsGroup ||= pauses[pauseIdx].isManual || distanceM(previous ?? point, point) > MAX_STOP_DISTANCE_M;
    }
    if (startsGroup) groups.push([]);
    groups[groups.length - 1].push(point);
    previous = point;
  }
  return groups;
}
