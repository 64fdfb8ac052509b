import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Keeps the workers' pools within PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    globalSetup: ['test/support/global-setup.ts'],
    // Importing the server anew for each file would take a third of the run.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/faults/**', 'test/native/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          globalSetup: ['test/faults/support/build-server.ts'],
          include: ['test/faults/**/*.test.ts'],
          testTimeout: 180_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
