import OpenAI, { NotFoundError } from 'openai';
import { z } from 'zod';

import type { AiConfig } from './ai.config.js';
import { convertToAiError } from './ai.errors.js';
import {
    chatResponseSchema,
    imageResponseSchema,
    readAudio,
    readChatContent,
    readImage,
    transcriptionResponseSchema,
} from './ai.responses.js';
import type { AiClient, AudioFile, SpeechVoice } from './ai.types.js';

type Capability = 'CHAT' | 'IMAGE' | 'SPEECH' | 'TRANSCRIPTION' | 'CLONING';

/** For requests that the job queue retries, so that each request has one retry layer. */
const NO_RETRIES = { maxRetries: 0 };

/** The `openai` package retries timeouts, 408, 409, 429 and 5xx, and honors Retry-After. */
function createProtocolClient(config: AiConfig, capability: Capability): OpenAI {
    const baseUrlOverride = config[`AI_${capability}_BASE_URL`];
    // AI_API_KEY belongs to AI_BASE_URL and is never sent to another host.
    const apiKey = config[`AI_${capability}_API_KEY`] ?? (baseUrlOverride ? undefined : config.AI_API_KEY);
    return new OpenAI({
        baseURL: baseUrlOverride ?? config.AI_BASE_URL,
        // The constructor requires a key. A null header omits it for services without authentication.
        apiKey: apiKey ?? 'unused',
        defaultHeaders: apiKey ? {} : { Authorization: null },
        organization: null,
        project: null,
        timeout: config.AI_TIMEOUT_MS,
        maxRetries: config.AI_MAX_RETRIES,
        logLevel: 'off',
    });
}

async function sendRequest<Result>(path: string, request: () => Promise<Result>): Promise<Result> {
    try {
        return await request();
    } catch (error) {
        throw convertToAiError(error, path);
    }
}

function createUpload(bytes: Buffer, fileName: string, contentType: string): File {
    return new File([new Uint8Array(bytes)], fileName, { type: contentType });
}

function createAudioUpload(audio: AudioFile): File {
    return createUpload(audio.bytes, `audio.${audio.extension}`, audio.contentType);
}

function getProviderVoiceName(config: AiConfig, voice: SpeechVoice): string {
    if (voice.kind === 'cloned') {
        return voice.providerVoiceName;
    }
    const name = config.AI_STOCK_VOICES[voice.stockVoiceIndex];
    if (name === undefined) {
        throw new RangeError(`AI_STOCK_VOICES has no entry at index ${voice.stockVoiceIndex}`);
    }
    return name;
}

export function createAiClient(config: AiConfig): AiClient {
    const chatClient = createProtocolClient(config, 'CHAT');
    const imageClient = createProtocolClient(config, 'IMAGE');
    const speechClient = createProtocolClient(config, 'SPEECH');
    const transcriptionClient = createProtocolClient(config, 'TRANSCRIPTION');
    const cloningClient = createProtocolClient(config, 'CLONING');

    return {
        async completeChat({ instructions, data, schemaName, schema }) {
            const jsonSchema = { ...z.toJSONSchema(schema), $schema: undefined };
            const response = await sendRequest('/chat/completions', async () => {
                const body = await chatClient.chat.completions.create({
                    model: config.AI_CHAT_MODEL,
                    messages: [
                        { role: 'system', content: instructions },
                        { role: 'user', content: JSON.stringify(data) },
                    ],
                    response_format: {
                        type: 'json_schema',
                        json_schema: { name: schemaName, strict: true, schema: jsonSchema },
                    },
                });
                return chatResponseSchema.parse(body);
            });
            return readChatContent(response);
        },

        async generateImage(prompt, referenceImages) {
            const parameters = {
                model: config.AI_IMAGE_MODEL,
                prompt,
                size: config.AI_IMAGE_SIZE,
                response_format: config.AI_IMAGE_RESPONSE_FORMAT,
            };
            const image = referenceImages.map((bytes, index) =>
                createUpload(bytes, `reference-${index + 1}.jpg`, 'image/jpeg'),
            );
            const response =
                image.length > 0
                    ? await sendRequest('/images/edits', async () =>
                          imageResponseSchema.parse(await imageClient.images.edit({ ...parameters, image })),
                      )
                    : await sendRequest('/images/generations', async () =>
                          imageResponseSchema.parse(await imageClient.images.generate(parameters)),
                      );
            return readImage(response);
        },

        async synthesizeSpeech(text, voice) {
            // A cloned voice exists only on the service that cloned it.
            const isCloned = voice.kind === 'cloned';
            const client = isCloned ? cloningClient : speechClient;
            const parameters = {
                model: (isCloned ? config.AI_CLONING_MODEL : undefined) ?? config.AI_SPEECH_MODEL,
                input: text,
                voice: getProviderVoiceName(config, voice),
                response_format: config.AI_SPEECH_FORMAT,
            };
            const body = await sendRequest('/audio/speech', async () => {
                const response = await client.audio.speech.create(parameters, NO_RETRIES);
                return response.arrayBuffer();
            });
            return readAudio(body);
        },

        transcribeAudio(audio) {
            return sendRequest('/audio/transcriptions', async () => {
                const body = await transcriptionClient.audio.transcriptions.create({
                    model: config.AI_TRANSCRIPTION_MODEL,
                    file: createAudioUpload(audio),
                });
                return transcriptionResponseSchema.parse(body).text.trim();
            });
        },

        async cloneVoice({ providerVoiceName, sample, consentId }) {
            const body = new FormData();
            body.set('name', providerVoiceName);
            body.set('consent', consentId);
            body.set('audio_sample', createAudioUpload(sample));
            await sendRequest('/audio/voices', () => cloningClient.post('/audio/voices', { body }));
        },

        async deleteVoice(providerVoiceName) {
            try {
                await cloningClient.delete(
                    `/audio/voices/${encodeURIComponent(providerVoiceName)}`,
                    NO_RETRIES,
                );
            } catch (error) {
                if (!(error instanceof NotFoundError)) {
                    throw convertToAiError(error, '/audio/voices/:name');
                }
            }
        },
    };
}
