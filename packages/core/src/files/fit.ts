import {
  getFitGarminProductDisplayName,
  getFitManufacturerName,
  getFitSportName,
  getFitSubSportName,
} from 'fit-file-parser/profile';
import { decodeFitFile, FILE_TYPES, LOCAL_BAROMETER, type FitMessage, type FitMessages } from '../fit';
import { MAX_TRACK_POINTS } from '../track';
import { isBarometricDevice } from './devices';
import { createPointLimitError, FileError } from './errors';
import { convertRecord, groupRecords, listTimerPauses } from './fitPoints';
import type { ParsedFile, ParsedSession, StatedTotals } from './types';

const MAX_SESSION_COUNT = 100;
/** Without a session message, a longer interval between records is taken as a stopped timer. */
const MAX_RECORD_INTERVAL_SEC = 30;
const UNSPECIFIED_SPORTS = ['generic', 'all', 'multisport', 'winter_sport'];
const BRAND_SPELLINGS = ['COROS', 'iGPSPORT', 'Sigma', 'SRM', 'TomTom'];
const UTC_OFFSET_STEP_MIN = 15;

function getDeviceName(fileId: FitMessage<'fileId'>): string | null {
  const manufacturer = getFitManufacturerName(fileId.manufacturer)?.replace(/^the_/, '').split('_')[0] ?? '';
  const garminModel = manufacturer === 'garmin' ? getFitGarminProductDisplayName(fileId.product) : null;
  const model = garminModel ?? fileId.productName ?? '';
  if (manufacturer === 'development' || model.toLowerCase().startsWith(manufacturer)) return model || null;
  const brand = BRAND_SPELLINGS.find((spelling) => manufacturer.startsWith(spelling.toLowerCase()));
  return `${brand ?? manufacturer[0].toUpperCase() + manufacturer.slice(1)} ${model}`.trim();
}

/** Some devices copy UTC into the local time, so an offset of 0 counts as unknown. */
function getUtcOffsetMin({ localTimestamp = NaN, timestamp = NaN }: FitMessage<'activity'> = {}): number | null {
  const offsetMin = Math.round((localTimestamp - timestamp) / 60 / UTC_OFFSET_STEP_MIN) * UTC_OFFSET_STEP_MIN;
  return offsetMin !== 0 && offsetMin >= -720 && offsetMin <= 840 ? offsetMin : null;
}

function sumRecordIntervals(times: number[]): number {
  const intervals = times.slice(1).map((time, i) => time - times[i]);
  return intervals.reduce((sum, sec) => sum + (sec > 0 && sec <= MAX_RECORD_INTERVAL_SEC ? sec : 0), 0);
}

/** The totals in `session`. Those that it lacks, as in a file that is cut short, come from its `records`. */
function getStatedTotals(session: FitMessage<'session'>, records: FitMessage<'record'>[]): StatedTotals {
  const times = records.map(({ timestamp = NaN }) => timestamp);
  return {
    startSec: session.startTime ?? times[0],
    elapsedSec: session.elapsedSec || times[times.length - 1] - times[0],
    movingSec: session.movingSec || session.timerSec || sumRecordIntervals(times) || session.elapsedSec,
    distanceM: session.distanceM ?? records.findLast(({ distanceM }) => distanceM)?.distanceM,
    climbM: session.climbM,
    descentM: session.descentM,
  };
}

function listSessions(messages: FitMessages): ParsedSession[] {
  const sessions = messages.session.length > 0 ? messages.session : [{}];
  if (sessions.length > MAX_SESSION_COUNT) {
    throw new FileError('tooLarge', `The file holds more than ${MAX_SESSION_COUNT} activities`);
  }
  const pauses = listTimerPauses(messages.event);
  const getStartSec = (sessionIdx: number) => (sessionIdx === 0 ? 0 : (sessions[sessionIdx]?.startTime ?? Infinity));
  return sessions.map((session, sessionIdx) => {
    const [startSec, endSec] = [getStartSec(sessionIdx), getStartSec(sessionIdx + 1)];
    const records = messages.record.filter(({ timestamp = NaN }) => timestamp >= startSec && timestamp < endSec);
    // A `sport` message names only the profile at the start, so a file that ends before its session has no sport.
    const subSport = session.subSport ?? messages.sport[sessionIdx]?.subSport;
    const sportName = getFitSportName(session.sport) ?? 'generic';
    return {
      sportLabel: `${sportName} ${getFitSubSportName(subSport) ?? ''}`.replaceAll('generic', ''),
      isSportListed: !UNSPECIFIED_SPORTS.includes(sportName),
      pointGroups: groupRecords(records, pauses),
      totals: getStatedTotals(session, records),
    };
  });
}

const isLocalBarometer = ({ deviceType, sourceType }: FitMessage<'deviceInfo'>) =>
  deviceType === LOCAL_BAROMETER.deviceType && sourceType === LOCAL_BAROMETER.sourceType;

export function parseFit(bytes: Uint8Array): ParsedFile {
  const messages = decodeFitFile(bytes, MAX_TRACK_POINTS);
  if (!messages) throw createPointLimitError();
  const { type = FILE_TYPES.activity, ...fileId } = messages.fileId[0] ?? {};
  const isRoute = type === FILE_TYPES.course;
  if (type !== FILE_TYPES.activity && !isRoute && messages.session.length === 0) {
    throw new FileError('otherSport', 'This FIT file holds health data or settings, not an activity');
  }
  const deviceName = getDeviceName(fileId);
  return {
    isRoute,
    name: messages.course[0]?.name ?? null,
    deviceName,
    hasBarometer: messages.deviceInfo.some(isLocalBarometer) || isBarometricDevice(deviceName ?? ''),
    utcOffsetMin: getUtcOffsetMin(messages.activity[0]),
    sessions: isRoute
      ? [{ sportLabel: '', pointGroups: [messages.record.map(convertRecord)] }]
      : listSessions(messages),
  };
}
