import { describe, expect, it } from 'vitest';

import { spawnServerProcess } from './support/serverProcess.js';

describe('the production entry', () => {
    it('exits with a list of the missing settings', async () => {
        const { exitCode, output } = await spawnServerProcess({}).exit;

        expect(exitCode).toBe(1);
        expect(output).toMatch(/^Invalid configuration:\n( {2}\w+ is missing\n)+$/);
    });
});
