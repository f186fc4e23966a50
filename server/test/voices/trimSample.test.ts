import { expect, it } from 'vitest';

import { trimSample } from '../../src/modules/voices/trimSample.js';
import { readFixture } from '../support/readFixture.js';

it.each([
    ['m4a', 'audio/mp4'],
    ['webm', 'audio/webm'],
])('trims a 32-second %s recording to 29 seconds', async (extension, contentType) => {
    const bytes = await readFixture(`silence32Seconds.${extension}`);

    const sample = await trimSample(bytes, contentType);

    expect(sample).toMatchObject({ extension, contentType, durationSeconds: expect.closeTo(29, 0) });
});
