import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exportActivity, type ExportFormat } from '@bikeskilog/core/export';
import { readActivityFile, type ActivityFile } from '@bikeskilog/core/files';
import { analyzeTrack, createLiveTrack, encodeTrack, type AltitudeSource } from '@bikeskilog/core/track';

const USAGE =
  'Usage: npm run -s inspect -- [--sport ride|ski|snowboard] [--as-recorded gps|barometer] [--export gpx|fit] FILE...';

const getMessage = (error: unknown) => (error instanceof Error ? error.message : String(error));

function parseChoice<Choice extends string>(option: string, value: string | undefined, choices: Choice[]) {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== undefined && !choice)
    throw new Error(`--${option} must be one of ${choices.join(', ')}; got "${value}"`);
  return choice;
}

function parseOptions() {
  try {
    const { values, positionals: paths } = parseArgs({
      allowPositionals: true,
      options: { sport: { type: 'string' }, 'as-recorded': { type: 'string' }, export: { type: 'string' } },
    });
    if (paths.length === 0) throw new Error('Expected at least one FILE');
    if (values.export && paths.length > 1) throw new Error(`--export takes one FILE; got ${paths.length}`);
    return {
      paths,
      sport: parseChoice('sport', values.sport, ['ride', 'ski', 'snowboard']),
      altitudeSource: parseChoice('as-recorded', values['as-recorded'], ['gps', 'barometer']),
      exportFormat: parseChoice('export', values.export, ['gpx', 'fit']),
    };
  } catch (error) {
    console.error(`${getMessage(error)}\n${USAGE}`);
    process.exit(2);
  }
}

/** Passes only the time, position and altitude of each point through the recorder's calculation. */
function replayAsRecorded(activity: ActivityFile, altitudeSource: AltitudeSource): ActivityFile {
  if (!activity.track) throw new Error('--as-recorded needs a file with a track');
  const liveTrack = createLiveTrack({ sport: activity.sport ?? 'ride', altitudeSource });
  for (const { t, lat, lon, ele } of activity.track.points) liveTrack.addPoint({ t, lat, lon, ele });
  return { ...activity, track: liveTrack.getTrack() };
}

function describeActivity({ sport, setting, track, totals }: ActivityFile) {
  if (!track) return { sport, setting, points: 0, ...totals, trackBytes: 0, segments: [] };
  const analysis = analyzeTrack(track, { sport: sport ?? 'ride' });
  const formatTime = (index: number) => new Date(track.points[index].t * 1000).toISOString();
  return {
    sport,
    setting,
    points: track.points.length,
    ...analysis.totals,
    trackBytes: encodeTrack(track).length,
    segments: analysis.segments.map(({ kind, startIdx, endIdx }) => ({
      kind,
      startAt: formatTime(startIdx),
      endAt: formatTime(endIdx),
    })),
  };
}

function exportContent({ sport, setting, utcOffsetMin, track, totals }: ActivityFile, format: ExportFormat) {
  if (!track) throw new Error('--export needs a file with a track');
  const activity = { sport: sport ?? 'ride', setting, startAt: totals.startAt, utcOffsetMin: utcOffsetMin ?? 0 };
  return exportActivity(activity, track, null, format).content;
}

const { paths, sport, altitudeSource, exportFormat } = parseOptions();
for (const file of paths) {
  try {
    // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
    const imported = readActivityFile(readFileSync(resolve(process.env.INIT_CWD ?? '', file)), {
      sportOverride: sport,
    });
    const activity = altitudeSource ? replayAsRecorded(imported, altitudeSource) : imported;
    if (exportFormat) process.stdout.write(exportContent(activity, exportFormat));
    else console.log(JSON.stringify({ file, ...describeActivity(activity) }));
  } catch (error) {
    const output = exportFormat ? process.stderr : process.stdout;
    output.write(`${JSON.stringify({ file, error: getMessage(error) })}\n`);
    process.exitCode = 1;
  }
}
