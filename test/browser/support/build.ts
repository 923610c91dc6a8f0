import { execFileSync, execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENV, projectPath } from '../../support/expo';

export const APP_BUILD = projectPath('dev/app/dist');
const SOURCES = ['apps/mobile', 'packages/core', 'packages/tiles', 'dev/app', 'test/standIns', 'test/support'];

function fingerprint(): string {
  const hash = createHash('sha256').update(readFileSync(projectPath('package-lock.json')));
  for (const folder of SOURCES.map(projectPath)) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
      const path = join(folder, name);
      if (!/^(node_modules|dist|\.expo)|\.test\.ts$/.test(name) && statSync(path).isFile())
        hash.update(name).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}

/** Builds the web pages, and the dev entry for the browser unless its sources are unchanged. */
export default function build(): void {
  execSync('npm run -s build:web', { cwd: projectPath('') });
  const stamp = join(APP_BUILD, fingerprint());
  if (existsSync(stamp)) return;
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: projectPath('dev/app'),
    env: EXPO_ENV,
  });
  writeFileSync(stamp, '');
}
