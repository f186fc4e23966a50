import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/**/*.test.{ts,tsx}'],
        globalSetup: 'test/support/globalSetup.ts',
        // Each file starts its own server and database, so files can share the loaded modules.
        isolate: false,
        restoreMocks: true,
        testTimeout: 30_000,
        hookTimeout: 60_000,
    },
});
