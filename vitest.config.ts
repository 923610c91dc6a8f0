import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { DATABASE_URL } from './dev/databaseUrl.ts';

/** Directories under test/ that need more than `npm test` does. `--mode NAME` runs only that directory. */
const SEPARATE_SUITES = ['corpus', 'operations'];

export default defineConfig(({ mode }) => ({
  test: {
    include: [SEPARATE_SUITES.includes(mode) ? `test/${mode}/**/*.test.ts` : '{apps,packages,dev,test}/**/*.test.ts'],
    exclude: [
      '**/node_modules/**',
      ...SEPARATE_SUITES.filter((suite) => suite !== mode).map((suite) => `test/${suite}/**`),
    ],
    setupFiles: ['test/support/seedProperties.ts'],
    env: { DATABASE_URL },
    // Each worker's server opens up to 20 connections, and PostgreSQL's default max_connections is 100.
    maxWorkers: Math.min(4, Math.max(1, availableParallelism() - 1)),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
}));
