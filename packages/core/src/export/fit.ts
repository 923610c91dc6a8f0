import { distanceM } from '../geo';
import { measureRoute, type RoutePoint, type Track, type TrackPoint } from '../track';
import { getDeviceScale } from '../track/deviceTotals';
import { createMeasurement, getMeasuredTotals } from '../track/measure';
import {
  DEVELOPMENT_MANUFACTURER,
  encodeFitFile,
  encodeMessages,
  EVENT_TYPES,
  EVENTS,
  FILE_TYPES,
  LOCAL_BAROMETER,
  MESSAGES,
  SPORTS,
  SUB_SPORTS,
} from '../fit';
import { splitAtPauses } from './sections';
import { APP_NAME, type ActivityDetails, type RouteDetails } from './types';

/** A course needs times, which a GPS unit uses to pace its virtual partner. */
const COURSE_SPEED_MPS = 5;
const DEFAULT_COURSE_TIME = '2020-01-01T00:00:00Z';

function createRecord(point: RoutePoint & Pick<TrackPoint, 'speed' | 'cadence'>, timestamp: number, distanceM: number) {
  const { lat, lon, ele, speed, cadence } = point;
  // A longitude of +180 overflows the field.
  return { timestamp, lat, lon: lon === 180 ? -180 : lon, ele: ele ?? undefined, speed, cadence, distanceM };
}
type FitRecord = ReturnType<typeof createRecord>;

const encodeFileId = (type: number, timeCreated: number) =>
  encodeMessages(MESSAGES.fileId, [
    { type, manufacturer: DEVELOPMENT_MANUFACTURER, product: 0, timeCreated, productName: APP_NAME },
  ]);

/** Encodes `records` between a timer start and a timer stop. */
function encodeTimedRecords(records: FitRecord[]): Uint8Array[] {
  const encodeTimerEvent = ({ timestamp }: FitRecord, eventType: number) =>
    encodeMessages(MESSAGES.event, [{ timestamp, event: EVENTS.timer, eventType }]);
  return [
    encodeTimerEvent(records[0], EVENT_TYPES.start),
    encodeMessages(MESSAGES.record, records),
    encodeTimerEvent(records[records.length - 1], EVENT_TYPES.stopAll),
  ];
}

function createLap(records: FitRecord[]) {
  const first = records[0];
  const last = records[records.length - 1];
  return {
    timestamp: last.timestamp,
    event: EVENTS.lap,
    eventType: EVENT_TYPES.stop,
    startTime: first.timestamp,
    startLat: first.lat,
    startLon: first.lon,
    endLat: last.lat,
    endLon: last.lon,
    elapsedSec: last.timestamp - first.timestamp,
  };
}

/** Writes a FIT activity with every point of `track`, and timer events at its pauses. FIT keeps elevation to 0.2 m. */
export function writeFit(track: Track, details: ActivityDetails): Uint8Array<ArrayBuffer> {
  const { points, pauses, altitudeSource } = track;
  const measurement = createMeasurement(track, details.sport);
  const scale = getDeviceScale(measurement);
  const records = points.map((point, i) =>
    createRecord(point, point.t, measurement.movement.distanceM[i] * scale.distance),
  );

  const { movingSec, distanceM, climbM, descentM } = details.totals ?? getMeasuredTotals(measurement, scale);
  const sport = { sport: SPORTS[details.sport], subSport: SUB_SPORTS[details.setting ?? 'outdoor'] };
  const pausedSec = pauses.reduce((sum, i) => sum + points[i].t - points[i - 1].t, 0);
  const lap = createLap(records);
  const { startTime, timestamp, eventType } = lap;
  const timerSec = lap.elapsedSec - pausedSec;
  const summary = { ...lap, ...sport, timerSec, movingSec, distanceM, climbM, descentM };
  const localTimestamp = details.utcOffsetMin === undefined ? undefined : timestamp + details.utcOffsetMin * 60;

  return encodeFitFile([
    encodeFileId(FILE_TYPES.activity, startTime),
    ...(altitudeSource === 'barometer'
      ? [encodeMessages(MESSAGES.deviceInfo, [{ timestamp: startTime, ...LOCAL_BAROMETER }])]
      : []),
    encodeMessages(MESSAGES.sport, [{ ...sport, name: details.name ?? undefined }]),
    ...splitAtPauses(track).flatMap(({ startIdx, endIdx }) => encodeTimedRecords(records.slice(startIdx, endIdx + 1))),
    encodeMessages(MESSAGES.lap, [summary]),
    encodeMessages(MESSAGES.session, [{ ...summary, event: EVENTS.session, firstLapIndex: 0, lapCount: 1 }]),
    encodeMessages(MESSAGES.activity, [
      { timestamp, timerSec, sessionCount: 1, event: EVENTS.activity, eventType, localTimestamp },
    ]),
  ]);
}

/** Writes a route as a FIT course. */
export function writeRouteFit({
  name,
  points,
  updatedAt = DEFAULT_COURSE_TIME,
}: RouteDetails): Uint8Array<ArrayBuffer> {
  const records = [createRecord(points[0], Math.floor(Date.parse(updatedAt) / 1000), 0)];
  for (let i = 1; i < points.length; i++) {
    const stepM = distanceM(points[i - 1], points[i]);
    const stepSec = Math.max(1, Math.round(stepM / COURSE_SPEED_MPS));
    records.push(createRecord(points[i], records[i - 1].timestamp + stepSec, records[i - 1].distanceM + stepM));
  }
  const lap = createLap(records);
  const { distanceM: lengthM, climbM } = measureRoute(points);
  return encodeFitFile([
    encodeFileId(FILE_TYPES.course, lap.startTime),
    encodeMessages(MESSAGES.course, [{ sport: SPORTS.ride, name }]),
    encodeMessages(MESSAGES.lap, [
      { ...lap, timerSec: lap.elapsedSec, distanceM: lengthM, climbM: climbM ?? undefined },
    ]),
    ...encodeTimedRecords(records),
  ]);
}
