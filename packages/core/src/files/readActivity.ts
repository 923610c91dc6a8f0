import { completeTotals, MAX_ACTIVITY_SEC, type ActivityTotals, type Sport } from '../api/activity';
import { analyzeTrack, buildTrack, isValidPosition, type Track } from '../track';
import { FIELD_FORMATS } from '../track/point';
import { FileError } from './errors';
import { cleanName, parseFile } from './parseFile';
import { normalizeSportLabel, parseSetting, parseSport } from './sports';
import type { ActivityFile, ParsedSession, StatedTotals } from './types';

export interface ReadActivityOptions {
  /** The rider's answer for a file that names no sport. */
  sport?: Sport | null;
  /** Replaces the sport that the file names, even an unsupported one. */
  sportOverride?: Sport;
}

/** Earlier times are a planner's placeholders, or come from a device whose clock was not yet set. */
const MIN_RECORDED_TIME_SEC = Date.UTC(1995, 0) / 1000;
const MAX_DEVICE_NAME_LENGTH = 100;
const MAX_STATED_DISTANCE_M = 10_000_000;
const MAX_STATED_HEIGHT_M = 500_000;

const isRecordedTime = (timeSec: number) => timeSec >= MIN_RECORDED_TIME_SEC && timeSec <= FIELD_FORMATS.t.max;

/** Selects the sessions of the first supported sport, such as a triathlon's bike leg, or else those without a sport. */
function selectSessions(sessions: ParsedSession[], acceptsAnySport: boolean) {
  const sports = sessions.map(
    ({ sportLabel, isSportListed }) => parseSport(sportLabel) ?? (isSportListed ? 'other' : null),
  );
  const sport = sports.find((candidate) => candidate !== null && candidate !== 'other') ?? null;
  const selected = sessions.filter((_, i) => sports[i] === sport);
  if (selected.length > 0) return { sport, sessions: selected };
  if (acceptsAnySport || sessions.length === 0) return { sport, sessions };
  const label = cleanName(normalizeSportLabel(sessions[0].sportLabel), 40);
  throw new FileError('otherSport', `This is another sport (${label}), not a ride or a snow day`);
}

/** The sum of one stated total over `sessions`, as a whole number. It is 0 when absent or above `max`. */
function sumStated(sessions: ParsedSession[], field: keyof StatedTotals, max: number): number {
  const sum = sessions.reduce((total, { totals }) => total + (totals?.[field] || 0), 0);
  return sum > 0 && sum <= max ? Math.round(sum) : 0;
}

function getStatedTotals(sessions: ParsedSession[]): ActivityTotals | null {
  const startSec = sessions[0]?.totals?.startSec ?? NaN;
  const movingSec = sumStated(sessions, 'movingSec', MAX_ACTIVITY_SEC);
  if (!isRecordedTime(startSec) || movingSec === 0) return null;
  return completeTotals({
    startAt: new Date(Math.floor(startSec) * 1000).toISOString(),
    movingSec,
    elapsedSec: sumStated(sessions, 'elapsedSec', MAX_ACTIVITY_SEC),
    distanceM: sumStated(sessions, 'distanceM', MAX_STATED_DISTANCE_M),
    climbM: sumStated(sessions, 'climbM', MAX_STATED_HEIGHT_M),
    descentM: sumStated(sessions, 'descentM', MAX_STATED_HEIGHT_M),
  });
}

function buildSessionTrack(sessions: ParsedSession[], hasBarometer: boolean, stated: ActivityTotals | null) {
  const groups = sessions.flatMap(({ pointGroups }) => pointGroups);
  const timedGroups = groups.map((group) => group.filter(({ t }) => isRecordedTime(t)));
  const track = buildTrack(timedGroups, hasBarometer ? 'barometer' : 'gps');
  if (!track) return null;
  if (track.points[track.points.length - 1].t - track.points[0].t > MAX_ACTIVITY_SEC) {
    throw new FileError('tooLarge', `The file covers more than ${MAX_ACTIVITY_SEC / 86_400} days`);
  }
  if (hasBarometer && stated?.distanceM) track.deviceTotals = { distanceM: stated.distanceM };
  if (hasBarometer && stated?.climbM) track.deviceTotals = { ...track.deviceTotals, climbM: stated.climbM };
  return track;
}

/** Whether the sessions have a line of positions, but no times that advance along it. */
function isUntimedLine(sessions: ParsedSession[], track: Track | null): boolean {
  if (track && track.points.length > 1) return false;
  const points = sessions.flatMap(({ pointGroups }) => pointGroups.flat()).filter(isValidPosition);
  return points.length > 1 && new Set(points.map(({ t }) => t).filter(isRecordedTime)).size <= 1;
}

/** False for a receiver that lay beside a trainer, or had no fix for most of the time: its track would hide wear. */
function isRepresentative(measured: ActivityTotals, stated: ActivityTotals | null): boolean {
  return !stated?.distanceM || (measured.movingSec > 0 && measured.elapsedSec >= stated.movingSec / 2);
}

/** Reads a FIT, GPX or TCX recording, gzipped or not. Throws only `FileError`. */
export function readActivityFile(bytes: Uint8Array, options: ReadActivityOptions = {}): ActivityFile {
  const file = parseFile(bytes);
  if (file.isRoute) throw new FileError('route', 'This is a planned route, not a recording');
  const { sport: ownSport, sessions } = selectSessions(file.sessions, options.sportOverride !== undefined);
  const sport = options.sportOverride ?? ownSport ?? options.sport ?? null;
  const deviceName = cleanName(file.deviceName, MAX_DEVICE_NAME_LENGTH);
  const setting = parseSetting(sessions[0]?.sportLabel ?? '', deviceName ?? '');
  const description = { sport, setting, deviceName, utcOffsetMin: file.utcOffsetMin };

  const stated = getStatedTotals(sessions);
  const track = buildSessionTrack(sessions, file.hasBarometer, stated);
  if (!stated && isUntimedLine(sessions, track)) {
    throw new FileError('route', 'This is a route, not a recording: its points have no times');
  }
  const measured = track && analyzeTrack(track, { sport: sport ?? 'ride' }).totals;
  if (setting === 'outdoor' && measured && isRepresentative(measured, stated)) {
    return { ...description, track, totals: measured };
  }
  const totals = stated ?? measured;
  if (!totals) throw new FileError('unreadable', 'The file holds no recorded points or totals');
  // Simulated terrain has no lifts, so all of the time is pedaled.
  const allPedaled = { pedaledSec: totals.movingSec, pedaledClimbM: totals.climbM, uplift: null };
  return { ...description, track: null, totals: { ...totals, ...allPedaled } };
}
