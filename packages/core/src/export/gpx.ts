import type { Sport } from '../api';
import type { RoutePoint, Track, TrackPoint } from '../track';
import { splitAtPauses } from './sections';
import { APP_NAME, type ActivityDetails, type RouteDetails } from './types';

const GPX_SPORT_TYPES: Record<Sport, string> = { ride: 'cycling', ski: 'alpine_skiing', snowboard: 'snowboarding' };
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** XML 1.0 cannot represent the other characters, even as references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const escapeXml = (text: string) =>
  text.replace(NON_XML_CHARACTERS, '').replace(/[&<>"]/g, (character) => XML_ENTITIES[character]);

/** A multiple of 0.000001 never prints in exponent form, which the schema's decimals forbid. */
const roundDegrees = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function formatPoint({ lat, lon, ele }: RoutePoint, children = ''): string {
  // The schema excludes a longitude of +180.
  const longitude = roundDegrees(lon) === 180 ? -180 : roundDegrees(lon);
  const elevation = typeof ele === 'number' ? `<ele>${Math.round(ele * 10) / 10}</ele>` : '';
  return `<trkpt lat="${roundDegrees(lat)}" lon="${longitude}">${elevation}${children}</trkpt>`;
}

function formatTrackPoint(point: TrackPoint): string {
  const time = `<time>${new Date(point.t * 1000).toISOString().slice(0, 19)}Z</time>`;
  const cadence = point.cadence === undefined ? '' : `<gpxtpx:cad>${point.cadence}</gpxtpx:cad>`;
  const speed = point.speed === undefined ? '' : `<gpxtpx:speed>${point.speed}</gpxtpx:speed>`;
  if (!cadence && !speed) return formatPoint(point, time);
  const extension = `<gpxtpx:TrackPointExtension>${cadence}${speed}</gpxtpx:TrackPointExtension>`;
  return formatPoint(point, `${time}<extensions>${extension}</extensions>`);
}

function formatDocument(track: { creator: string; name?: string | null; type?: string; segments: string[][] }): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${track.creator}" xmlns="http://www.topografix.com/GPX/1/1"` +
      ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">',
    '<trk>',
    ...(track.name ? [`<name>${escapeXml(track.name)}</name>`] : []),
    ...(track.type ? [`<type>${track.type}</type>`] : []),
    ...track.segments.map((points) => `<trkseg>\n${points.join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Writes GPX 1.1 with every point of `track`, and one `trkseg` for each stretch between pauses. */
export function writeGpx(track: Track, { sport, name, setting = 'outdoor' }: ActivityDetails): string {
  return formatDocument({
    // Importers such as Strava keep a file's elevations only when its creator has this suffix.
    creator: track.altitudeSource === 'barometer' ? `${APP_NAME} with barometer` : APP_NAME,
    name,
    type: setting === 'outdoor' ? GPX_SPORT_TYPES[sport] : `${setting}_${GPX_SPORT_TYPES[sport]}`,
    segments: splitAtPauses(track).map(({ startIdx, endIdx }) =>
      track.points.slice(startIdx, endIdx + 1).map(formatTrackPoint),
    ),
  });
}

/** Writes a route as a `trk` without times. GPS units follow that exactly, whereas they recalculate a `rte`. */
export function writeRouteGpx({ name, points }: RouteDetails): string {
  return formatDocument({ creator: APP_NAME, name, segments: [points.map((point) => formatPoint(point))] });
}
