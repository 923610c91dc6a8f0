import type { AltitudeSource } from '@bikeskilog/core/track';

/** The gap between these shares keeps changes of source, each of which rebuilds the track, logarithmic in number. */
const BAROMETER_ENTRY_SHARE = 0.75;
const BAROMETER_EXIT_SHARE = 0.5;

/** The filter that GPS altitude passes before it enters a barometric track. */
const GPS_TIME_CONSTANT_SEC = 20;
const GPS_DEAD_BAND_M = 5;

/** The offset that prevents a step fades with this time constant once the track's own source is active again. */
const OFFSET_TIME_CONSTANT_SEC = 120;
/** How long the barometer waits for a GPS altitude to calibrate against before the standard atmosphere is assumed. */
const CALIBRATION_TIMEOUT_SEC = 60;

/** A track has one altitude source, which selects the climb filter. A mixed track takes the dominant one. */
export function chooseAltitudeSource(current: AltitudeSource, barometerShare: number): AltitudeSource {
  if (barometerShare >= BAROMETER_ENTRY_SHARE) return 'barometer';
  return barometerShare < BAROMETER_EXIT_SHARE ? 'gps' : current;
}

/** A low-pass filter and a dead band, so that the barometric climb filter finds no rise in GPS noise. */
function createGpsFilter() {
  let state: { t: number; meanM: number; outputM: number } | null = null;

  return function filterGpsAltitude(t: number, altitudeM: number): number {
    state ??= { t, meanM: altitudeM, outputM: altitudeM };
    state.meanM += (altitudeM - state.meanM) * (1 - Math.exp((state.t - t) / GPS_TIME_CONSTANT_SEC));
    state.outputM = Math.min(Math.max(state.outputM, state.meanM - GPS_DEAD_BAND_M), state.meanM + GPS_DEAD_BAND_M);
    state.t = t;
    return state.outputM;
  };
}

/** Weather shifts pressure altitude by up to hundreds of meters, so its level is taken from the first GPS altitude. */
function createPressureCalibrator() {
  let firstSec: number | null = null;
  let correctionM: number | null = null;

  return function calibratePressure(t: number, pressureAltitudeM: number, gpsAltitudeM: number | null): number | null {
    firstSec ??= t;
    if (gpsAltitudeM !== null) correctionM ??= gpsAltitudeM - pressureAltitudeM;
    if (t - firstSec >= CALIBRATION_TIMEOUT_SEC) correctionM ??= 0;
    return correctionM === null ? null : pressureAltitudeM + correctionM;
  };
}

/**
 * The returned function takes each fix's altitudes in time order and gives its elevation: from the barometer when it
 * has a value, otherwise from GPS. Each sensor carries an offset that continues the other's level at a handover.
 */
export function createAltitudeMerger(trackSource: AltitudeSource) {
  const filterGpsAltitude = createGpsFilter();
  const calibratePressure = createPressureCalibrator();
  const offsetM = { barometer: 0, gps: 0 };
  let previous: { t: number; sensor: AltitudeSource; elevationM: number } | null = null;

  return function mergeAltitudes(t: number, pressureAltitudeM: number | null, gpsAltitudeM: number | null) {
    const barometerM = pressureAltitudeM === null ? null : calibratePressure(t, pressureAltitudeM, gpsAltitudeM);
    const gpsM =
      gpsAltitudeM !== null && trackSource === 'barometer' ? filterGpsAltitude(t, gpsAltitudeM) : gpsAltitudeM;
    const sensor: AltitudeSource = barometerM === null ? 'gps' : 'barometer';
    const measuredM = barometerM ?? gpsM;
    if (measuredM === null) return null;

    if (sensor === 'barometer' && previous?.sensor === 'gps') {
      offsetM.barometer = (gpsM === null ? previous.elevationM : gpsM + offsetM.gps) - measuredM;
    } else if (sensor === trackSource && previous) {
      offsetM[sensor] *= Math.exp((previous.t - t) / OFFSET_TIME_CONSTANT_SEC);
    }
    const elevationM = measuredM + offsetM[sensor];
    // The barometer stops without notice, so the GPS offset is kept current while both have values.
    if (sensor === 'barometer' && gpsM !== null) offsetM.gps = elevationM - gpsM;
    previous = { t, sensor, elevationM };
    return elevationM;
  };
}
