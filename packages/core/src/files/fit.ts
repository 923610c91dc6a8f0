import { getFitGarminProductDisplayName } from 'fit-file-parser/profile';
import { isBarometricDevice } from './devices';
import { FileError } from './errors';
import { decodeFitMessages, getNumber, getSeconds, getText, type FitMessage, type FitMessages } from './fitMessages';
import { convertRecord, groupRecords } from './fitPoints';
import type { ParsedFile, ParsedSession, StatedTotals } from './types';

const MAX_SESSION_COUNT = 100;
/** Without a session message, a longer interval between records is taken as a stopped timer. */
const MAX_RECORD_INTERVAL_SEC = 30;
const UNSPECIFIED_SPORTS = ['', 'generic', 'all', 'multisport', 'winter_sport'];
const UTC_OFFSET_STEP_MIN = 15;

function getDeviceName(fileId: FitMessage): string | null {
  const manufacturer = getText(fileId.manufacturer).split('_')[0];
  const garminModel = manufacturer === 'garmin' ? getFitGarminProductDisplayName(getNumber(fileId.product)) : null;
  const model = garminModel ?? getText(fileId.product_name);
  if (manufacturer === 'development' || model.toLowerCase().startsWith(manufacturer)) return model || null;
  return `${manufacturer[0].toUpperCase()}${manufacturer.slice(1)} ${model}`.trim();
}

/** Some devices copy UTC into the local time, so an offset of 0 counts as unknown. */
function getUtcOffsetMin(activity: FitMessage = {}): number | null {
  const exactMin = (getSeconds(activity.local_timestamp) - getSeconds(activity.timestamp)) / 60;
  const offsetMin = Math.round(exactMin / UTC_OFFSET_STEP_MIN) * UTC_OFFSET_STEP_MIN;
  return offsetMin !== 0 && offsetMin >= -720 && offsetMin <= 840 ? offsetMin : null;
}

/** The totals in `session`. Those that it lacks, as in a file that is cut short, come from its `records`. */
function getStatedTotals(session: FitMessage, records: FitMessage[]): StatedTotals {
  const times = records.map(({ timestamp }) => getSeconds(timestamp));
  const intervals = times.slice(1).map((time, i) => time - times[i]);
  const timerSec = intervals.reduce((sum, sec) => sum + (sec > 0 && sec <= MAX_RECORD_INTERVAL_SEC ? sec : 0), 0);
  return {
    startSec: getSeconds(session.start_time ?? records[0]?.timestamp),
    elapsedSec: getNumber(session.total_elapsed_time) || times[times.length - 1] - times[0],
    movingSec:
      getNumber(session.total_moving_time) ||
      getNumber(session.total_timer_time) ||
      timerSec ||
      getNumber(session.total_elapsed_time),
    distanceM: getNumber(session.total_distance ?? records.findLast(({ distance }) => distance)?.distance),
    climbM: getNumber(session.total_ascent),
    descentM: getNumber(session.total_descent),
  };
}

function listSessions(messages: FitMessages): ParsedSession[] {
  const { record: records = [], event: events = [], session: sessions = [{}] } = messages;
  if (sessions.length > MAX_SESSION_COUNT) {
    throw new FileError('tooLarge', `The file holds more than ${MAX_SESSION_COUNT} activities`);
  }
  return sessions.map((session, sessionIdx) => {
    const startSec = sessionIdx > 0 ? getSeconds(session.start_time) : -Infinity;
    const endSec = getSeconds(sessions[sessionIdx + 1]?.start_time) || Infinity;
    const ownRecords = records.filter(
      ({ timestamp }) => getSeconds(timestamp) >= startSec && getSeconds(timestamp) < endSec,
    );
    const sportMessage = [session, messages.sport?.[0], messages.lap?.[0]].find((message) => message?.sport);
    return {
      sportLabel: `${getText(sportMessage?.sport)} ${getText(sportMessage?.sub_sport)}`.replaceAll('generic', ''),
      isSportListed: !UNSPECIFIED_SPORTS.includes(getText(sportMessage?.sport)),
      pointGroups: groupRecords(ownRecords, events),
      totals: getStatedTotals(session, ownRecords),
    };
  });
}

export function parseFit(bytes: Uint8Array): ParsedFile {
  const messages = decodeFitMessages(bytes);
  const fileId = messages.file_id?.[0] ?? {};
  const isRoute = fileId.type === 'course';
  if (fileId.type !== undefined && fileId.type !== 'activity' && !isRoute && !messages.session) {
    throw new FileError('otherSport', 'This FIT file holds health data or settings, not an activity');
  }
  const deviceName = getDeviceName(fileId);
  const listsBarometer = messages.device_info?.some(({ device_type }) => device_type === 'barometer');
  return {
    isRoute,
    name: getText(messages.course?.[0].name) || null,
    deviceName,
    hasBarometer: listsBarometer || isBarometricDevice(deviceName ?? ''),
    utcOffsetMin: getUtcOffsetMin(messages.activity?.[0]),
    sessions: isRoute
      ? [{ sportLabel: '', pointGroups: [(messages.record ?? []).map(convertRecord)] }]
      : listSessions(messages),
  };
}
