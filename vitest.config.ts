import { defineConfig } from 'vitest/config';
import { DATABASE_URL } from './dev/databaseUrl.ts';

/** `npm run check:corpus` sets `CORPUS_DIR`, and then only the checks that need it run. */
const corpus = Boolean(process.env.CORPUS_DIR);

export default defineConfig({
  test: {
    include: corpus ? ['test/corpus/**/*.test.ts'] : ['{apps,packages,dev,test}/**/*.test.ts'],
    exclude: corpus ? [] : ['**/node_modules/**', 'test/corpus/**'],
    setupFiles: ['test/support/seedProperties.ts'],
    env: { DATABASE_URL },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
