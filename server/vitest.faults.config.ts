import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

export default defineConfig({
    test: { ...baseConfig.test, include: ['test/**/*.slow.ts'], testTimeout: 120_000, reporters: 'verbose' },
});
