import { createPlaywrightConfig } from './e2e/support/createPlaywrightConfig';

export default createPlaywrightConfig({ testDir: 'e2e', testMatch: '*.spec.ts' });
