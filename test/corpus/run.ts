import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const folder = process.argv.at(2);
if (!folder || !existsSync(join(folder, 'corpus/score.mjs'))) {
  console.error(
    'Usage: npm run check:corpus -- DIR [FILTER]\nDIR holds the reference recordings in corpus/ and map data in map/.',
  );
  process.exit(2);
}

const filters = process.argv.slice(3);
const options = { stdio: 'inherit', env: { ...process.env, CORPUS_DIR: resolve(folder) } } as const;
const runs = [spawnSync('npx', ['vitest', 'run', '--mode', 'corpus', ...filters], options)];
if (filters.length === 0) runs.push(spawnSync(process.execPath, [join(folder, 'corpus/score.mjs')], options));
process.exitCode = runs.every(({ status }) => status === 0) ? 0 : 1;
