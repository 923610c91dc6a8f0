import type { StoredFix } from './chunk';

/** The constants of the standard atmosphere's barometric formula. */
export const SEA_LEVEL_HPA = 1013.25;
export const ALTITUDE_SCALE_M = 44_330;
export const PRESSURE_EXPONENT = 5.255;

/** From above the highest summit to below the lowest shore. */
const MIN_PRESSURE_HPA = 300;
const MAX_PRESSURE_HPA = 1100;
const MAX_READING_AGE_MS = 3000;
/** Two minutes of readings, so that a late batch still finds its own. */
const MAX_READING_COUNT = 120;

/** Faster than a downhill racer loses height. */
const MAX_VERTICAL_SPEED_MPS = 20;
/** A sensor that repeats one value this often, while GPS altitude changes by this much, is stuck. */
const STUCK_FIX_COUNT = 30;
const STUCK_GPS_CHANGE_M = 50;

/** Recent pressure readings, looked up by the time of a fix. */
export function createPressureBuffer() {
  const readings: { timeMs: number; pressureHpa: number }[] = [];

  return {
    addReading(timeMs: number, pressureHpa: number): void {
      if (!(pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA)) return;
      readings.push({ timeMs, pressureHpa });
      if (readings.length > MAX_READING_COUNT) readings.shift();
    },

    /** The pressure altitude of the reading nearest to `timeMs`, or null if none is within `MAX_READING_AGE_MS`. */
    getAltitudeM(timeMs: number): number | null {
      const getAgeMs = (index: number) => Math.abs(readings[index].timeMs - timeMs);
      let index = readings.length - 1;
      while (index > 0 && readings[index].timeMs > timeMs && getAgeMs(index - 1) <= getAgeMs(index)) index--;
      if (index < 0 || getAgeMs(index) > MAX_READING_AGE_MS) return null;
      return ALTITUDE_SCALE_M * (1 - (readings[index].pressureHpa / SEA_LEVEL_HPA) ** (1 / PRESSURE_EXPONENT));
    },
  };
}

/** The returned function takes fixes in time order, and gives each one's pressure altitude, or null if implausible. */
export function createPressureValidator() {
  let previous: { t: number; altitudeM: number } | null = null;
  let repeatCount = 0;
  let gpsAltitudeAtChangeM: number | null = null;

  return function validatePressure({ t, pressureAltitudeM: altitudeM, gpsAltitudeM }: StoredFix): number | null {
    if (altitudeM === null) return null;
    if (previous && Math.abs(altitudeM - previous.altitudeM) > MAX_VERTICAL_SPEED_MPS * (t - previous.t)) return null;

    repeatCount = altitudeM === previous?.altitudeM ? repeatCount + 1 : 0;
    if (repeatCount === 0 || gpsAltitudeAtChangeM === null) gpsAltitudeAtChangeM = gpsAltitudeM;
    previous = { t, altitudeM };

    if (repeatCount < STUCK_FIX_COUNT || gpsAltitudeM === null || gpsAltitudeAtChangeM === null) return altitudeM;
    return Math.abs(gpsAltitudeM - gpsAltitudeAtChangeM) > STUCK_GPS_CHANGE_M ? null : altitudeM;
  };
}
