import { METERS_PER_DEGREE, RADIANS, type LatLon } from '@bikeskilog/core/geo';

/** Meters east and north of `DEMO_ORIGIN`. */
export type Position = [x: number, y: number];

/** The mountain is generated. It does not resemble the real terrain at these coordinates. */
export const DEMO_ORIGIN: LatLon = { lat: 45.55, lon: -114.85 };

export const toLatLon = ([x, y]: Position): LatLon => ({
  lat: DEMO_ORIGIN.lat + y / METERS_PER_DEGREE,
  lon: DEMO_ORIGIN.lon + x / (METERS_PER_DEGREE * Math.cos(DEMO_ORIGIN.lat * RADIANS)),
});

export const PEAKS: { name: string; position: Position; heightM: number; radiusM: number }[] = [
  { name: 'Demo Mountain', position: [0, 1500], heightM: 860, radiusM: 2000 },
  { name: 'Raven Peak', position: [-3100, 1300], heightM: 600, radiusM: 1500 },
  { name: 'Larch Knob', position: [2700, 700], heightM: 400, radiusM: 1400 },
  { name: 'South Dome', position: [-900, -5200], heightM: 820, radiusM: 1700 },
  { name: 'Elk Point', position: [3600, -4900], heightM: 640, radiusM: 1500 },
  { name: 'North Tooth', position: [3300, 4900], heightM: 900, radiusM: 1800 },
];

/** Smooth deterministic noise in the range -1 to 1, with features about `wavelengthM` apart. */
export function sampleNoise(x: number, y: number, wavelengthM: number): number {
  const u = (2 * Math.PI * x) / wavelengthM;
  const v = (2 * Math.PI * y) / wavelengthM;
  return (
    (Math.sin(0.94 * u + 0.31 * v + 1.3 * Math.sin(0.43 * v + 0.7)) +
      Math.sin(0.77 * v - 0.52 * u + 1.1 * Math.sin(0.37 * u + 2.1)) +
      Math.sin(0.61 * u + 0.83 * v + 4.2)) /
    3
  );
}

/** The northing of the river at easting `x`. */
export const getRiverY = (x: number): number => -2250 + 170 * Math.sin(x / 760) + 55 * Math.sin(x / 230 + 1);

export const STREAMS = [
  { name: 'Raven Creek', mouthX: -1250, sourceY: 700 },
  { name: 'Cold Creek', mouthX: 1150, sourceY: 900 },
  { name: 'Mill Creek', mouthX: -3900, sourceY: 300 },
  { name: 'Elk Creek', mouthX: 3700, sourceY: 200 },
];

/** The easting, at northing `y`, of the stream that joins the river near `mouthX`. */
export const getStreamX = (mouthX: number, y: number): number =>
  mouthX + 150 * Math.sin(y / 540 + mouthX) + 35 * Math.sin(y / 150);

export function getElevationM(x: number, y: number): number {
  let reliefM = 0;
  for (const { position, heightM, radiusM } of PEAKS) {
    reliefM += heightM * Math.exp(-((Math.hypot(x - position[0], y - position[1]) / radiusM) ** 1.6));
  }
  const riverDistanceM = Math.abs(y - getRiverY(x));
  reliefM += 0.035 * riverDistanceM + 46 * sampleNoise(x, y, 1900) + 13 * sampleNoise(y, x, 690);
  for (const { mouthX, sourceY } of STREAMS) {
    const gullyDepthM = 42 / (1 + Math.exp((y - sourceY) / 250));
    reliefM -= gullyDepthM / (1 + ((x - getStreamX(mouthX, y)) / 190) ** 2);
  }
  return 1150 - 0.008 * x + reliefM * (1 - Math.exp(-((riverDistanceM / 650) ** 2)));
}
