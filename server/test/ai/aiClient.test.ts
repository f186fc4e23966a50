import { once } from 'node:events';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { startFakeAiService } from '../../dev/fake-ai/fakeAiService.js';
import { createAiClient } from '../../src/integrations/ai/ai.client.js';
import { aiEnvSchema } from '../../src/integrations/ai/ai.config.js';
import { buildAssistantPrompt } from '../../src/integrations/ai/prompts/assistant.prompt.js';
import { checkAiCapabilities } from '../../src/modules/health/aiChecks.js';
import { ASSISTANT_INPUT } from '../chat/assistantFixtures.js';

const fakeAi = await startFakeAiService();
const prompt = buildAssistantPrompt(ASSISTANT_INPUT);

beforeEach(() => {
    fakeAi.clearFaults();
    fakeAi.requests.length = 0;
});

afterAll(() => fakeAi.close());

function createClient(env = {}) {
    return createAiClient(aiEnvSchema.parse({ ...fakeAi.env, ...env }));
}

describe('createAiClient', () => {
    it('retries a 429 after Retry-After', async () => {
        fakeAi.addFault({ capability: 'image', fault: 'rate_limit', count: 1 });
        const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');

        await createClient().generateImage('Scene: a cup', [Buffer.from('photo')]);

        expect(fakeAi.requests).toMatchObject([{ referenceImageCount: 1 }, { referenceImageCount: 1 }]);
        expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 1000);
    });

    it('reports a service that does not respond within AI_TIMEOUT_MS as unavailable', async () => {
        vi.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => {
            await once(signal, 'abort');
            throw signal.reason;
        });
        const client = createClient({ AI_TIMEOUT_MS: '1', AI_MAX_RETRIES: '0' });

        await expect(client.generateImage('Scene: a cup', [])).rejects.toMatchObject({
            reason: 'unavailable',
            message: expect.stringContaining('AI_TIMEOUT_MS'),
        });
    });

    it('does not retry a refusal', async () => {
        fakeAi.addFault({ capability: 'image', fault: 'refusal' });

        await expect(createClient().generateImage('Scene: a cup', [])).rejects.toMatchObject({
            reason: 'refusal',
        });
        expect(fakeAi.requests).toHaveLength(1);
    });

    it.each([
        ['refusal', 422, { error: { code: 'content_policy_violation' } }],
        ['refusal', 200, { choices: [{ finish_reason: 'content_filter', message: {} }] }],
        ['unavailable', 400, { error: 'Invalid prompt for Sam' }],
        ['unavailable', 401, { error: { code: 401, message: 'Invalid prompt for Sam' } }],
        ['invalid_response', 200, { choices: [{ finish_reason: 'length', message: { content: 'Sam' } }] }],
        ['invalid_response', 200, { choices: [] }],
    ])('reports %s, without user text, for status %i and body %j', async (reason, status, body) => {
        vi.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body, { status }));

        await expect(createClient().completeChat(prompt)).rejects.toMatchObject({
            reason,
            message: expect.not.stringContaining('Sam'),
        });
    });

    it('sends a strict JSON schema without references or unions', async () => {
        const fetchSpy = vi.spyOn(globalThis, 'fetch');

        await createClient().completeChat(prompt);

        const format = JSON.parse(fetchSpy.mock.lastCall[1].body).response_format.json_schema;
        expect(format).toMatchObject({ strict: true, schema: { additionalProperties: false } });
        expect(JSON.stringify(format)).not.toMatch(/\$ref|anyOf|oneOf/);
    });

    it.each([
        ['no key', {}, null],
        ['the shared key', { AI_API_KEY: 'shared' }, 'Bearer shared'],
        ['the capability key', { AI_API_KEY: 'shared', AI_CHAT_API_KEY: 'chat' }, 'Bearer chat'],
        ['no shared key at a capability URL', { AI_API_KEY: 'shared', AI_CHAT_BASE_URL: fakeAi.url }, null],
    ])('authenticates with %s', async (_description, env, expectedHeader) => {
        const fetchSpy = vi.spyOn(globalThis, 'fetch');

        await createClient(env).completeChat(prompt);

        expect(fetchSpy.mock.lastCall[1].headers.get('Authorization')).toBe(expectedHeader);
    });

    it('treats the deletion of an unknown voice as success', async () => {
        await expect(createClient().deleteVoice('unknown')).resolves.toBeUndefined();
    });
});

describe('checkAiCapabilities', () => {
    it('reports only the capability that fails', async () => {
        fakeAi.addFault({ capability: 'transcription', fault: 'malformed' });

        const results = [];
        for await (const result of checkAiCapabilities(createClient())) {
            results.push(result);
        }

        expect(results.filter(({ errorMessage }) => errorMessage !== null)).toMatchObject([
            { capability: 'transcription', errorMessage: expect.stringContaining('/audio/transcriptions') },
        ]);
    });
});
