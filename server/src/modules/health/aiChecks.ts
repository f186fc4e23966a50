import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { STOCK_VOICES } from '../../db/stockVoices.js';
import { AiError } from '../../integrations/ai/ai.errors.js';
import type { AiClient, AudioFile } from '../../integrations/ai/ai.types.js';
import { buildObjectsOnlyPrompt } from '../../integrations/ai/prompts/image.prompt.js';
import { classifyByModel } from '../images/modelScreening.js';
import { createProviderVoiceName } from '../voices/voices.service.js';

const SPOKEN_TEXT = 'This is a test of the speech service. It reads two short sentences aloud.';
const IMAGE_PROMPT = buildObjectsOnlyPrompt(['a kitchen table', 'a green cup']);

interface CheckResult {
    capability: string;
    durationMs: number;
    errorMessage: string | null;
}

async function checkScreening(ai: AiClient): Promise<void> {
    const { category } = await classifyByModel(ai, {
        sceneDescription: 'Alex takes a shower.',
        outfit: '',
        names: ['Alex'],
        isKnownPersonalCare: false,
    });
    if (category !== 'personal_care') {
        throw new AiError('invalid_response', `Expected category personal_care, received ${category}`);
    }
}

async function checkImageEdit(ai: AiClient): Promise<void> {
    const reference = sharp({ create: { width: 512, height: 512, channels: 3, background: 'green' } });
    await ai.generateImage(IMAGE_PROMPT, [await reference.jpeg().toBuffer()]);
}

function synthesizeTestSpeech(ai: AiClient, stockVoiceIndex = 0): Promise<AudioFile> {
    return ai.synthesizeSpeech(SPOKEN_TEXT, { kind: 'stock', stockVoiceIndex });
}

async function checkCloning(ai: AiClient): Promise<void> {
    const providerVoiceName = createProviderVoiceName();
    await ai.cloneVoice({
        providerVoiceName,
        sample: await synthesizeTestSpeech(ai),
        consentId: randomUUID(),
    });
    try {
        await ai.synthesizeSpeech(SPOKEN_TEXT, { kind: 'cloned', providerVoiceName });
    } finally {
        await ai.deleteVoice(providerVoiceName);
    }
}

/** Tries each capability with synthetic input. Transcription and cloning use synthesized speech as theirs. */
export async function* checkAiCapabilities(ai: AiClient): AsyncGenerator<CheckResult> {
    const checks: Record<string, () => Promise<unknown>> = {
        chat: () => checkScreening(ai),
        'image generation': () => ai.generateImage(IMAGE_PROMPT, []),
        'image edit': () => checkImageEdit(ai),
        ...Object.fromEntries(
            STOCK_VOICES.map(({ name }, index) => [
                `speech (${name})`,
                () => synthesizeTestSpeech(ai, index),
            ]),
        ),
        transcription: async () => ai.transcribeAudio(await synthesizeTestSpeech(ai)),
        cloning: () => checkCloning(ai),
    };
    for (const [capability, runCheck] of Object.entries(checks)) {
        const startTime = Date.now();
        const errorMessage = await runCheck().then(() => null, String);
        yield { capability, durationMs: Date.now() - startTime, errorMessage };
    }
}
