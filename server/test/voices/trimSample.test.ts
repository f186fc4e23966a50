import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { trimSample } from '../../src/modules/voices/trimSample.js';

it.each([
    ['m4a', 'audio/mp4'],
    ['webm', 'audio/webm'],
])('trims a 32-second %s recording to 29 seconds', async (extension, contentType) => {
    const bytes = await readFile(new URL(`../fixtures/silence32Seconds.${extension}`, import.meta.url));

    const sample = await trimSample(bytes, contentType);

    expect(sample).toMatchObject({ extension, contentType, durationSeconds: expect.closeTo(29, 0) });
});
