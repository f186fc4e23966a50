import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

export default defineConfig({
    test: {
        ...baseConfig.test,
        include: ['benchmarks/*.benchmark.ts'],
        maxWorkers: 1,
        testTimeout: 300_000,
        reporters: 'verbose',
    },
});
