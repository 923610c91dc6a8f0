import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENV, projectPath } from '../support/expo';

/** Exports the production phone bundles, and proves from their source maps that they hold no dev or test code. */
const PLATFORMS = ['ios', 'android'];
const NOT_SHIPPED = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\.test\.ts$/;

const flags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The bytecode compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
execFileSync(process.execPath, [EXPO_CLI, 'export', '--source-maps', ...flags], {
  cwd: projectPath('apps/mobile'),
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const platform of PLATFORMS) {
  const folder = projectPath(`apps/mobile/dist/_expo/static/js/${platform}`);
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
  const sources = maps.flatMap(
    (name) => (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.includes('/apps/mobile/index.ts'))
    throw new Error(`The ${platform} source map does not name the entry file`);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
}
