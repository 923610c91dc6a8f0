import { readFile } from 'node:fs/promises';
import type { OperatorCommand } from '../operator/command';
import { parseTrailGeoJson, type SharedTrailInput } from './geojson';
import { loadSharedTrails, removeSharedTrails } from './sharedTrails';

async function readTrailFile(args: string[]): Promise<SharedTrailInput[]> {
  if (args.length !== 1) throw new Error(`Expected 1 argument, the path of a GeoJSON file, got ${args.length}`);
  const [path] = args;
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return parseTrailGeoJson(JSON.parse(text));
  } catch (cause) {
    throw new Error(`Cannot read ${path} as GeoJSON. No trail was changed.\n${(cause as Error).message}`, { cause });
  }
}

export const trailCommands: OperatorCommand[] = [
  {
    name: 'load-trails',
    usage: 'FILE  Adds or updates shared trails from GeoJSON: named lines that run from start to finish',
    async run(db, args) {
      const { addedCount, updatedCount, unchangedCount } = await loadSharedTrails(db, await readTrailFile(args));
      return `Shared trails: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged`;
    },
  },
  {
    name: 'remove-trails',
    usage: 'FILE  Deletes the shared trails in a GeoJSON file, and all times on them',
    async run(db, args) {
      const inputs = await readTrailFile(args);
      const removedCount = await removeSharedTrails(db, inputs);
      return `Shared trails: ${removedCount} removed, ${inputs.length - removedCount} not found`;
    },
  },
];
