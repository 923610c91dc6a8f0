import type { RawPoint } from '../track';
import { isBarometricDevice } from './devices';
import type { ParsedFile, ParsedSession } from './types';
import { parseNumber, parseTime, type XmlReader } from './xml';

function createSession(sportLabel: string) {
  const pointGroups: RawPoint[][] = [[]];
  return { sportLabel, pointGroups, totals: { startSec: NaN, movingSec: 0, distanceM: 0 } };
}

function setPointField(point: RawPoint, name: string, text: string): void {
  if (name === 'time') point.t = parseTime(text);
  else if (name === 'latitudedegrees') point.lat = parseNumber(text);
  else if (name === 'longitudedegrees') point.lon = parseNumber(text);
  else if (name === 'altitudemeters') point.ele = parseNumber(text);
  else if (name === 'cadence') point.cadence = parseFloat(text);
  else if (name === 'speed') point.speed = parseFloat(text);
}

/** Reads TCX. Each `Activity` is a session. A further `Track` within a lap follows a pause; a new lap does not. */
export function createTcxReader(): XmlReader {
  const activities: ParsedSession[] = [];
  const courses: ParsedSession[] = [];
  let session = createSession('');
  let lapTrackCount = 0;
  let point: RawPoint | null = null;
  let courseName: string | null = null;
  let deviceName: string | null = null;

  const openElement: XmlReader['openElement'] = (name, attributes) => {
    if (name === 'trackpoint') {
      point = { t: NaN, lat: NaN, lon: NaN, ele: null };
      session.pointGroups.at(-1)?.push(point);
    } else if (name === 'track') {
      if (++lapTrackCount > 1) session.pointGroups.push([]);
    } else if (name === 'lap') {
      lapTrackCount = 0;
      session.totals.startSec ||= parseTime(attributes.StartTime);
    } else if (name === 'activity' || name === 'course') {
      session = createSession(attributes.Sport ?? '');
      (name === 'activity' ? activities : courses).push(session);
    }
  };

  const closeElement: XmlReader['closeElement'] = (name, text, parentName) => {
    if (name === 'trackpoint') point = null;
    else if (point) setPointField(point, name, text);
    else if (parentName === 'lap' && name === 'totaltimeseconds') session.totals.movingSec += parseNumber(text) || 0;
    else if (parentName === 'lap' && name === 'distancemeters') session.totals.distanceM += parseNumber(text) || 0;
    else if (parentName === 'creator' && name === 'name') deviceName ??= text;
    else if (parentName === 'course' && name === 'name') courseName ??= text;
  };

  function getResult(): ParsedFile {
    const isRoute = activities.length === 0 && courses.length > 0;
    return {
      isRoute,
      name: courseName,
      deviceName,
      hasBarometer: isBarometricDevice(deviceName ?? ''),
      utcOffsetMin: null,
      sessions: isRoute ? courses : activities,
    };
  }

  return { limitedElements: ['trackpoint', 'track', 'activity', 'course'], openElement, closeElement, getResult };
}
