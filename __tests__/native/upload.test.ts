import axios from 'axios';

import {
    getLastRequest,
    interceptNativeRequests,
    type NativeRequest,
} from '@/__tests__/native/nativeNetwork';
import { flushPromises, launchServices, signIn } from '@/__tests__/support/launchServices';
import { API_BASE_URL, createTestPhone, createTestServer } from '@/__tests__/support/testPhone';
import { createMediaFileStorage } from '@/native/mediaFileStorage';
import { createServices, type Services } from '@/services/createServices';

/** Returns signed-in services that use the native file adapter and React Native's networking. */
async function createNativeServices(): Promise<{ services: Services; requests: NativeRequest[] }> {
    const phone = createTestPhone(createTestServer());
    const firstLaunch = await launchServices(phone);
    await signIn(phone, firstLaunch);
    firstLaunch.kill();

    const adapters = { ...phone.startProcess(), mediaFileStorage: createMediaFileStorage() };
    axios.defaults.adapter = 'xhr';
    return { services: await createServices(adapters, API_BASE_URL), requests: interceptNativeRequests() };
}

describe('multipart upload', () => {
    it('hands the platform the key and then a typed part that streams from the file URI', async () => {
        const { services, requests } = await createNativeServices();
        const key = await services.media.importMedia('file:///cache/picked.jpg');

        void services.media.uploadMedia(key, {});
        await flushPromises();

        const form = getLastRequest(requests).body as { getParts: () => unknown };
        expect(form.getParts()).toMatchObject([
            { fieldName: 'key', string: key },
            {
                uri: `file:///mock/document/media/${key}.jpg`,
                headers: {
                    'content-disposition': `form-data; name="file"; filename="${key}.jpg"`,
                    'content-type': 'application/octet-stream',
                },
            },
        ]);
    });

    it('leaves the content type to the platform, which adds the boundary', async () => {
        const { services, requests } = await createNativeServices();

        void services.fileTransfer.uploadFile('/transcriptions', 'file:///cache/recording.m4a');
        await flushPromises();

        expect(Object.keys(getLastRequest(requests).headers)).toEqual(['accept', 'authorization']);
    });

    it('times out after 30 seconds when someone waits for the result', async () => {
        const { services, requests } = await createNativeServices();

        void services.fileTransfer.uploadFile('/transcriptions', 'file:///cache/recording.m4a');
        await flushPromises();

        expect(getLastRequest(requests).timeout).toBe(30_000);
    });
});
