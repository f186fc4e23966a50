import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/**/*.test.{ts,tsx}'],
        globalSetup: 'test/support/globalSetup.ts',
        // Each file starts its own server and database, so files can share the loaded modules.
        isolate: false,
        // Each worker opens up to 12 of the 100 connections that PostgreSQL allows by default.
        maxWorkers: Math.min(availableParallelism(), 4),
        restoreMocks: true,
        testTimeout: 30_000,
        hookTimeout: 60_000,
    },
});
