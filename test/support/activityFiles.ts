import type { TrackPoint } from '@bikeskilog/core/track';

const formatTime = (timeSec: number) => new Date(timeSec * 1000).toISOString();

export interface TcxOptions {
  /** For each lap, the points of each of its `Track` elements. */
  laps: TrackPoint[][][];
  sport?: string;
  creator?: string;
  lapDistanceM?: number;
}

function formatTcxPoint({ t, lat, lon, ele, cadence }: TrackPoint): string {
  return `<Trackpoint>
  <Time>${formatTime(t)}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  ${ele === null ? '' : `<AltitudeMeters>${ele}</AltitudeMeters>`}
  ${cadence === undefined ? '' : `<Cadence>${cadence}</Cadence>`}
</Trackpoint>`;
}

function formatTcxLap(tracks: TrackPoint[][], distanceM: number): string {
  const points = tracks.flat();
  return `<Lap StartTime="${formatTime(points[0].t)}">
<TotalTimeSeconds>${points[points.length - 1].t - points[0].t}</TotalTimeSeconds>
<DistanceMeters>${distanceM}</DistanceMeters>
${tracks.map((track) => `<Track>${track.map(formatTcxPoint).join('\n')}</Track>`).join('\n')}
</Lap>`;
}

/** The app writes no TCX, so tests and benchmarks generate their own. */
export function createTcx({ laps, sport = 'Biking', creator, lapDistanceM = 0 }: TcxOptions): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${sport}">
${laps.map((tracks) => formatTcxLap(tracks, lapDistanceM)).join('\n')}
${creator ? `<Creator><Name>${creator}</Name></Creator>` : ''}
</Activity></Activities>
</TrainingCenterDatabase>
`;
}
