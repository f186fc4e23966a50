import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { storeNarration, uploadMedia, uploadPhoto } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const user = await server.createUser();

describe('GET /media/:key', () => {
    it('lets only the device cache the file', async () => {
        const response = await user.api.get(`/media/${await uploadPhoto(user)}`);

        expect(response.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
    });

    it('names the file with the extension of its type', async () => {
        const response = await user.api.get(`/media/${await uploadPhoto(user)}`);

        expect(response.get('Content-Disposition')).toBe('inline; filename="media.jpeg"');
    });

    it('returns a 384-pixel thumbnail', async () => {
        const photo = sharp({ create: { width: 800, height: 800, channels: 3, background: 'teal' } });
        const key = await uploadMedia(user, await photo.jpeg().toBuffer());

        const { body } = await user.api.get(`/media/${key}?size=thumbnail`);

        expect((await sharp(body).metadata()).width).toBe(384);
    });

    it('returns the requested range', async () => {
        const path = `/media/${await uploadPhoto(user)}`;
        const { body: fileBytes } = await user.api.get(path);

        const response = await user.api.get(path).set('Range', 'bytes=10-19');

        expect(response.status).toBe(206);
        expect(response.body).toEqual(fileBytes.subarray(10, 20));
    });

    it('rejects a range outside the file', async () => {
        const response = await user.api
            .get(`/media/${await uploadPhoto(user)}`)
            .set('Range', 'bytes=999999-');

        expect(response.status).toBe(416);
        expect(response.body.code).toBe('range_not_satisfiable');
    });

    it.each([
        ['standard', 'free', 403],
        ['standard', 'standard', 200],
        ['voice', 'standard', 403],
        ['voice', 'voice', 200],
    ] as const)(
        'answers %s-tier narration on the %s tier with %i',
        async (requiredTier, tier, expectedStatus) => {
            const owner = await server.createUser({ tier });

            await owner.api.get(`/media/${await storeNarration(owner, requiredTier)}`).expect(expectedStatus);
        },
    );
});
