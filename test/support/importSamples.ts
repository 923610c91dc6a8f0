import { strToU8 } from 'fflate';
import type { Sport } from '@bikeskilog/core/api';
import { exportActivity, type ExportFormat } from '@bikeskilog/core/export';
import { trackOfLegs } from './tracks';

/** A FIT or GPX file of a steady 10-minute activity. */
export function createActivityFile(format: ExportFormat, startAt: string, sport: Sport = 'ride'): Uint8Array {
  const track = trackOfLegs(startAt, [{ sec: 600, speedMps: 5 }]);
  return exportActivity({ sport, setting: 'outdoor', startAt, utcOffsetMin: 0 }, track, null, format).content;
}

/** A three-point GPX file. It has no sport without `type`, and no times without `startAt`. */
export function createMinimalGpx({ type, startAt }: { type?: string; startAt?: string }): Uint8Array {
  const points = [0, 1, 2].map((index) => {
    const time = startAt ? `<time>${new Date(Date.parse(startAt) + index * 30_000).toISOString()}</time>` : '';
    return `<trkpt lat="${46.2 + index / 1000}" lon="7.3">${time}</trkpt>`;
  });
  const typeElement = type ? `<type>${type}</type>` : '';
  return strToU8(
    `<gpx version="1.1" creator="test"><trk>${typeElement}<trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );
}
