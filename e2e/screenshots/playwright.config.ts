import { createPlaywrightConfig } from '../support/createPlaywrightConfig';

export default createPlaywrightConfig(
    { testMatch: '*.screens.ts', timeout: 300_000 },
    { SEED_DEMO_DATA: 'true' },
);
