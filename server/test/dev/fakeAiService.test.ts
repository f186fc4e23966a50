import { afterAll, describe, expect, it } from 'vitest';

import { startFakeAiService } from '../../dev/fake-ai/fakeAiService.js';
import { readArt, readIcon } from '../../dev/fake-ai/images/art.js';
import { ACTION_ICONS, BACKDROPS } from '../../dev/fake-ai/images/keywordTables.js';
import { renderImage } from '../../dev/fake-ai/images/renderImage.js';
import { parseScene } from '../../dev/fake-ai/images/scene.js';
import { createSilentWav, renderSolidImage } from '../../dev/fake-ai/minimalRenderers.js';
import { renderSpeech } from '../../dev/fake-ai/speech/renderSpeech.js';
import { createAiClient } from '../../src/integrations/ai/ai.client.js';
import { aiEnvSchema } from '../../src/integrations/ai/ai.config.js';
import { buildObjectsOnlyPrompt, buildScenePrompt } from '../../src/integrations/ai/prompts/image.prompt.js';

const fakeAi = await startFakeAiService({ renderImage, renderSpeech });
const client = createAiClient(aiEnvSchema.parse({ ...fakeAi.env, AI_MAX_RETRIES: '0' }));

afterAll(() => fakeAi.close());

function createPrompt(overrides: Partial<Parameters<typeof buildScenePrompt>[0]> = {}) {
    return buildScenePrompt({
        sceneDescription: 'Leo waves in the park',
        name: 'Leo',
        age: 7,
        outfit: 'red hoodie',
        references: [],
        ...overrides,
    });
}

describe('fake pictures', () => {
    it('follows the scene, age and outfit of the prompt', async () => {
        const prompt = createPrompt({
            sceneDescription: 'Leo holds a book in class',
            age: 30,
            outfit: 'shorts',
        });

        expect(await parseScene(prompt, [])).toMatchObject({
            backdrop: 'classroom',
            icon: 'book-open',
            mainFigure: { isAdult: true, pose: 'hold', hasShorts: true },
        });
    });

    it('shows a pet that has no figure as an inset of its photo', async () => {
        const photo = await renderSolidImage();
        const prompt = createPrompt({ references: [{ kind: 'pet', label: 'Miso', relation: 'cat' }] });

        const scene = await parseScene(prompt, [photo]);

        expect(scene.insetPhotos).toEqual([photo]);
    });

    it('draws no person for personal care', async () => {
        const scene = await parseScene(buildObjectsOnlyPrompt(['a bathroom', 'toilet']), []);

        expect(scene).toMatchObject({ mainFigure: undefined, companions: [] });
    });

    it('draws a different picture for a repeated prompt', async () => {
        const firstImage = await client.generateImage(createPrompt(), []);

        const secondImage = await client.generateImage(createPrompt(), []);

        expect(secondImage.equals(firstImage)).toBe(false);
    });

    it('has artwork for every backdrop and icon in the keyword tables', () => {
        const shapes = [
            ...BACKDROPS.map(({ name }) => readArt(`backdrop-${name}`)),
            ...ACTION_ICONS.map(({ name }) => readIcon(name)),
        ];

        expect(shapes).not.toContain('');
    });
});

describe('fake speech', () => {
    it('speaks in six different stock voices', async () => {
        const files = await Promise.all(
            [0, 1, 2, 3, 4, 5].map((stockVoiceIndex) =>
                client.synthesizeSpeech('Hello', { kind: 'stock', stockVoiceIndex }),
            ),
        );

        expect(new Set(files.map(({ bytes }) => bytes.toString('base64'))).size).toBe(6);
    });

    it('rejects a voice sample longer than 30 seconds', async () => {
        const sample = { bytes: await createSilentWav(31), extension: 'wav', contentType: 'audio/wav' };

        const result = client.cloneVoice({ providerVoiceName: 'ana', sample, consentId: 'consent' });

        await expect(result).rejects.toThrow('status 400');
    });
});

describe('fault injection', () => {
    it('affects only the first `count` requests that contain `match`', async () => {
        fakeAi.addFault({ capability: 'image', fault: 'refusal', count: 1, match: 'pool' });

        await expect(client.generateImage('park', [])).resolves.toBeInstanceOf(Buffer);
        await expect(client.generateImage('pool', [])).rejects.toMatchObject({ reason: 'refusal' });
        await expect(client.generateImage('pool', [])).resolves.toBeInstanceOf(Buffer);
    });
});
