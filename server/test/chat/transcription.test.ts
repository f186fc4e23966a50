import { describe, expect, it } from 'vitest';
import { createSilentWav, renderSolidImage } from '../../dev/fake-ai/minimalRenderers.js';
import { FAKE_TRANSCRIPT } from '../../dev/fake-ai/routes.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('POST /transcriptions', () => {
    async function postRecording(bytes: Buffer, userOverrides = {}) {
        const user = await server.createUser(userOverrides);
        return user.api.post('/transcriptions').attach('file', bytes, 'recording');
    }

    it('returns the recognized text', async () => {
        const response = await postRecording(await createSilentWav(1));

        expect(response.body).toEqual({ text: FAKE_TRANSCRIPT });
    });

    it('requires AI consent', async () => {
        const response = await postRecording(await createSilentWav(1), { hasAiConsent: false });

        expect(response.body.code).toBe('ai_consent_required');
    });

    it('rejects a photo', async () => {
        const response = await postRecording(await renderSolidImage());

        expect(response.body.code).toBe('unsupported_media');
    });

    it.each(['server_error', 'malformed'] as const)('reports ai_unavailable after %s', async (fault) => {
        server.fakeAi.addFault({ capability: 'transcription', fault });

        const response = await postRecording(await createSilentWav(1));

        expect(response.body.code).toBe('ai_unavailable');
    });
});
