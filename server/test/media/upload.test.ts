import { randomUUID } from 'node:crypto';

import { BufferSource, Input, MP4, WEBM } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { limits } from '../../src/limits.js';
import { uploadMedia } from '../support/factories.js';
import { readFixture } from '../support/readFixture.js';
import { setUpTestServer } from '../support/testServer.js';

const ROTATED_VIDEOS = ['videoWithRotatedHevc.mov', 'videoWithRotatedAvc.mp4'];

const server = await setUpTestServer();
const user = await server.createUser();

function createImage(width: number, height: number) {
    return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function postMedia(bytes: Buffer) {
    return user.api
        .post('/media')
        .attach('file', bytes, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

async function uploadAndDownload(bytes: Buffer) {
    return user.api.get(`/media/${await uploadMedia(user, bytes)}`).responseType('blob');
}

async function readStoredTracks(fixtureName: string) {
    const { body } = await uploadAndDownload(await readFixture(fixtureName));
    return new Input({ source: new BufferSource(body), formats: [MP4, WEBM] }).getTracks();
}

const jpegBytes = await createImage(400, 400).jpeg().toBuffer();
const wavBytes = await createSilentWav(1);

describe('POST /media with a photo', () => {
    it.each(['jpeg', 'png', 'webp'] as const)(
        'stores a %s as a JPEG of at most 1024 pixels',
        async (format) => {
            const { body } = await uploadAndDownload(
                await createImage(2048, 1024).toFormat(format).toBuffer(),
            );

            expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1024, height: 512 });
        },
    );

    it('rotates it upright', async () => {
        const { body } = await uploadAndDownload(
            await createImage(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
        );

        expect(await sharp(body).metadata()).toMatchObject({ width: 100, height: 200 });
    });

    it('removes its location', async () => {
        const photo = createImage(100, 100).withExif({
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' },
        });

        const { body } = await uploadAndDownload(await photo.jpeg().toBuffer());

        expect((await sharp(body).metadata()).exif).toBeUndefined();
    });

    it('names the pixel limit', async () => {
        const response = await postMedia(
            await createImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
        );

        expect(response.status).toBe(413);
        expect(response.body.message).toBe('The photo exceeds 64 megapixels.');
    });
});

describe('POST /media with a video', () => {
    it.each(['videoWithLocation.mov', ...ROTATED_VIDEOS])(
        'removes the location of %s',
        async (fixtureName) => {
            const video = await readFixture(fixtureName);
            expect(video.includes('+48.8577')).toBe(true);

            const { body } = await uploadAndDownload(video);

            expect(body.includes('+48.8577')).toBe(false);
        },
    );

    it.each([...ROTATED_VIDEOS, 'videoWithOpus.webm', 'videoWithAlacAndAac.mov'])(
        'keeps the sound of %s',
        async (fixtureName) => {
            const tracks = await readStoredTracks(fixtureName);

            expect(tracks.map((track) => track.type)).toEqual(['video', 'audio']);
        },
    );

    it.each(ROTATED_VIDEOS)('keeps the rotation of %s', async (fixtureName) => {
        const [videoTrack] = await readStoredTracks(fixtureName);

        expect(await videoTrack.getRotation()).toBe(90);
    });

    it('rejects one whose only audio track has an unsupported codec', async () => {
        const response = await postMedia(await readFixture('videoWithAlac.mov'));

        expect(response.body.code).toBe('unsupported_media');
    });

    it('rejects more than 60 seconds', async () => {
        const response = await postMedia(await readFixture('video61Seconds.mp4'));

        expect(response.status).toBe(413);
        expect(response.body.code).toBe('video_too_long');
    });
});

describe('POST /media', () => {
    it('takes the type from the bytes and not from the part headers', async () => {
        const { body } = await postMedia(wavBytes);

        await user.api.get(`/media/${body.key}`).expect('Content-Type', 'audio/wav');
    });

    it.each([
        ['an empty file', Buffer.alloc(0)],
        ['HTML', Buffer.from('<!doctype html><p>Hello</p>')],
        ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
        ['a truncated JPEG', jpegBytes.subarray(0, jpegBytes.length / 2)],
    ])('rejects %s', async (_description, bytes) => {
        const response = await postMedia(bytes);

        expect(response.status).toBe(415);
        expect(response.body.code).toBe('unsupported_media');
    });

    it.each([
        ['The photo exceeds 25 MB.', jpegBytes, limits.photoMaxBytes],
        ['The audio exceeds 10 MB.', wavBytes, limits.audioMaxBytes],
        ['The file exceeds 50 MB.', jpegBytes, limits.videoMaxBytes],
    ])('answers an oversized file with "%s"', async (expectedMessage, bytes, maxBytes) => {
        const response = await postMedia(Buffer.concat([bytes], maxBytes + 1));

        expect(response.status).toBe(413);
        expect(response.body.message).toBe(expectedMessage);
    });

    it('rejects a request without a file', async () => {
        const response = await user.api.post('/media').field('key', randomUUID());

        expect(response.body.fieldErrors).toEqual({ file: 'Required' });
    });

    it('rejects a key that is not a UUID', async () => {
        await postMedia(jpegBytes).field('key', 'file:///photos/max.jpg').expect(400);
    });

    it('keeps the first file when a key is uploaded again', async () => {
        const key = randomUUID();
        await postMedia(jpegBytes).field('key', key);

        await postMedia(wavBytes).field('key', key).expect(201, { key });

        await user.api.get(`/media/${key}`).expect('Content-Type', 'image/jpeg');
    });
});
