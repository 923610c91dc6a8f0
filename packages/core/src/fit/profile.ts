import type { Setting, Sport } from '../api';
import type { FitField, FitValues } from './protocol';

/** FIT counts seconds from 1989-12-31T00:00:00Z. */
const FIT_EPOCH_SEC = 631_065_600;

const defineField =
  <Type extends FitField['type']>(type: Type, scale = 1, offset = 0) =>
  (number: number): FitField<Type> => ({ number, type, scale, offset });

const enumField = defineField('enum');
const byteField = defineField('uint8');
const wordField = defineField('uint16');
const stringField = defineField('string');
const timeField = defineField('uint32', 1, -FIT_EPOCH_SEC);
const durationField = defineField('uint32', 1000);
const distanceField = defineField('uint32', 100);
const degreesField = defineField('sint32', 2 ** 31 / 180);
const altitudeField = defineField('uint16', 5, 500);
const speedField = defineField('uint16', 1000);

const timestamp = timeField(253);
export const TIMESTAMP_FIELD = timestamp;

const SUMMARY_FIELDS = {
  timestamp,
  event: enumField(0),
  eventType: enumField(1),
  startTime: timeField(2),
  startLat: degreesField(3),
  startLon: degreesField(4),
  elapsedSec: durationField(7),
  timerSec: durationField(8),
  distanceM: distanceField(9),
};

/** The part of the FIT profile that the app uses. Values are in seconds since 1970, degrees and SI units. */
export const MESSAGES = {
  fileId: {
    number: 0,
    fields: {
      type: enumField(0),
      manufacturer: wordField(1),
      product: wordField(2),
      timeCreated: timeField(4),
      productName: stringField(8),
    },
  },
  sport: { number: 12, fields: { sport: enumField(0), subSport: enumField(1), name: stringField(3) } },
  session: {
    number: 18,
    fields: {
      ...SUMMARY_FIELDS,
      sport: enumField(5),
      subSport: enumField(6),
      climbM: wordField(22),
      descentM: wordField(23),
      firstLapIndex: wordField(25),
      lapCount: wordField(26),
      movingSec: durationField(59),
    },
  },
  lap: {
    number: 19,
    fields: {
      ...SUMMARY_FIELDS,
      endLat: degreesField(5),
      endLon: degreesField(6),
      climbM: wordField(21),
      descentM: wordField(22),
      sport: enumField(25),
      subSport: enumField(39),
      movingSec: durationField(52),
    },
  },
  record: {
    number: 20,
    fields: {
      timestamp,
      lat: degreesField(0),
      lon: degreesField(1),
      ele: altitudeField(2),
      cadence: byteField(4),
      distanceM: distanceField(5),
      speed: speedField(6),
      enhancedSpeed: { ...speedField(73), type: 'uint32' as const },
      enhancedEle: { ...altitudeField(78), type: 'uint32' as const },
    },
  },
  event: {
    number: 21,
    fields: { timestamp, event: enumField(0), eventType: enumField(1), data: defineField('uint32')(3) },
  },
  deviceInfo: {
    number: 23,
    fields: { timestamp, deviceIndex: byteField(0), deviceType: byteField(1), sourceType: enumField(25) },
  },
  course: { number: 31, fields: { sport: enumField(4), name: stringField(5) } },
  activity: {
    number: 34,
    fields: {
      timestamp,
      timerSec: durationField(0),
      sessionCount: wordField(1),
      event: enumField(3),
      eventType: enumField(4),
      localTimestamp: timeField(5),
    },
  },
};

export type FitMessageName = keyof typeof MESSAGES;
export type FitMessage<Name extends FitMessageName> = FitValues<(typeof MESSAGES)[Name]>;

export const FILE_TYPES = { activity: 4, course: 6 };
export const EVENTS = { timer: 0, session: 8, lap: 9, activity: 26 };
export const EVENT_TYPES = { start: 0, stop: 1, stopAll: 4, stopDisable: 8, stopDisableAll: 9 };
/** The `data` of a timer event that auto-pause caused. */
export const AUTOMATIC_TIMER_TRIGGER = 1;
export const SPORTS: Record<Sport, number> = { ride: 2, ski: 13, snowboard: 14 };
export const SUB_SPORTS: Record<Setting, number> = { outdoor: 0, indoor: 6, virtual: 58 };
export const DEVELOPMENT_MANUFACTURER = 255;
export const LOCAL_BAROMETER = { deviceIndex: 1, deviceType: 4, sourceType: 5 };
