import { distanceM } from '../geo';
import { isValidPosition, type RawPoint } from '../track';
import { getNumber, getSeconds, getText, type FitMessage } from './fitMessages';

const AUTOMATIC_TIMER_TRIGGER = 1;
/** An auto-pause that ends within this distance of its start is an ordinary stop, and does not divide the track. */
const MAX_STOP_DISTANCE_M = 50;

interface TimerPause {
  resumeSec: number;
  isAutomatic: boolean;
}

function listTimerPauses(events: FitMessage[]): TimerPause[] {
  const pauses: TimerPause[] = [];
  let stopEvents: FitMessage[] = [];
  for (const event of events.filter(({ event }) => event === 'timer')) {
    if (getText(event.event_type).startsWith('stop')) stopEvents.push(event);
    if (event.event_type !== 'start' || stopEvents.length === 0) continue;
    const isAutomatic = stopEvents.every(({ data }) => data === AUTOMATIC_TIMER_TRIGGER);
    pauses.push({ resumeSec: getSeconds(event.timestamp), isAutomatic });
    stopEvents = [];
  }
  return pauses.filter(({ resumeSec }) => !Number.isNaN(resumeSec)).sort((a, b) => a.resumeSec - b.resumeSec);
}

/** Some devices divide one second's fields among several records. */
function mergeSimultaneousRecords(records: FitMessage[]): FitMessage[] {
  const merged: FitMessage[] = [];
  for (const record of records) {
    const previous = merged.at(-1);
    if (previous && getSeconds(previous.timestamp) === getSeconds(record.timestamp)) Object.assign(previous, record);
    else merged.push(record);
  }
  return merged;
}

export function convertRecord(record: FitMessage): RawPoint {
  return {
    t: getSeconds(record.timestamp),
    lat: getNumber(record.position_lat),
    lon: getNumber(record.position_long),
    ele: getNumber(record.enhanced_altitude ?? record.altitude),
    speed: getNumber(record.enhanced_speed ?? record.speed),
    cadence: getNumber(record.cadence),
  };
}

/** Converts the records that have a position, and starts a new group after each pause in the timer `events`. */
export function groupRecords(records: FitMessage[], events: FitMessage[]): RawPoint[][] {
  const pauses = listTimerPauses(events);
  const groups: RawPoint[][] = [];
  let pauseIdx = 0;
  let previous: RawPoint | undefined;
  for (const point of mergeSimultaneousRecords(records).map(convertRecord).filter(isValidPosition)) {
    let startsGroup = !previous;
    for (; pauseIdx < pauses.length && pauses[pauseIdx].resumeSec <= point.t; pauseIdx++) {
      startsGroup ||= !pauses[pauseIdx].isAutomatic || distanceM(previous ?? point, point) > MAX_STOP_DISTANCE_M;
    }
    if (startsGroup) groups.push([]);
    groups[groups.length - 1].push(point);
    previous = point;
  }
  return groups;
}
