import type { RawPoint } from '../track';
import { isBarometricDevice } from './devices';
import { parseSport } from './sports';
import type { ParsedFile, ParsedSession } from './types';
import { parseNumber, parseTime, type XmlReader } from './xml';

const MAX_LABEL_LENGTH = 200;

/** Older Strava exports give the sport as a number. */
const STRAVA_SPORT_LABELS = new Map([
  ['1', 'ride'],
  ['4', 'hike'],
  ['9', 'run'],
  ['10', 'walk'],
]);

/** Reads GPX 1.0 and 1.1. Each `trk` is a session, and a pause separates its `trkseg` elements. */
export function createGpxReader(): XmlReader {
  const tracks: ParsedSession[] = [];
  const routePoints: RawPoint[] = [];
  const namesByParent = new Map<string | undefined, string>();
  let creator = '';
  let point: RawPoint | null = null;

  function addTrackPoint(trackPoint: RawPoint): void {
    const pointGroups = tracks.at(-1)?.pointGroups;
    pointGroups?.at(-1)?.push(trackPoint);
  }

  function setSportLabel(text: string): void {
    const track = tracks.at(-1);
    const stravaLabel = /strava/i.test(creator) ? STRAVA_SPORT_LABELS.get(text.trim()) : undefined;
    if (track && parseSport(track.sportLabel) === null)
      track.sportLabel = stravaLabel ?? text.trim().slice(0, MAX_LABEL_LENGTH);
  }

  const openElement: XmlReader['openElement'] = (name, attributes) => {
    if (name === 'trkpt' || name === 'rtept') {
      point = { t: NaN, lat: parseNumber(attributes.lat), lon: parseNumber(attributes.lon), ele: null };
      if (name === 'trkpt') addTrackPoint(point);
      else routePoints.push(point);
    } else if (name === 'trkseg') tracks.at(-1)?.pointGroups.push([]);
    else if (name === 'trk') tracks.push({ sportLabel: '', pointGroups: [[]] });
    else if (name === 'gpx') creator = (attributes.creator ?? '').slice(0, MAX_LABEL_LENGTH);
  };

  const closeElement: XmlReader['closeElement'] = (name, text, parentName) => {
    if (point) {
      if (name === 'trkpt' || name === 'rtept') point = null;
      else if (name === 'ele') point.ele = parseNumber(text);
      else if (name === 'time' && parentName === 'trkpt') point.t = parseTime(text);
      // Extensions have no common schema, so an unexpected value in one is ignored.
      else if (name === 'speed') point.speed = parseFloat(text);
      else if (name === 'cad' || name === 'cadence') point.cadence = parseFloat(text);
    } else if (name === 'name' && !namesByParent.get(parentName)) namesByParent.set(parentName, text.trim());
    else if ((name === 'type' && parentName === 'trk') || name === 'activity') setSportLabel(text);
  };

  function getResult(): ParsedFile {
    const sessions = tracks.filter(({ pointGroups }) => pointGroups.some((group) => group.length > 0));
    const isRoute = sessions.length === 0 && routePoints.length > 0;
    return {
      isRoute,
      name: ['trk', 'rte', 'metadata', 'gpx'].map((parentName) => namesByParent.get(parentName)).find(Boolean) ?? null,
      deviceName: null,
      hasBarometer: isBarometricDevice(creator),
      utcOffsetMin: null,
      sessions: isRoute ? [{ sportLabel: '', pointGroups: [routePoints] }] : sessions,
    };
  }

  return { limitedElements: ['trkpt', 'rtept', 'trkseg', 'trk'], openElement, closeElement, getResult };
}
