import { json, Router, type Request, type Response } from 'express';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import multer from 'multer';
import { z } from 'zod';

import { completeChat } from './chat/completeChat.js';
import { applyFault, consumeFault, sendError, type Capability, type Fault } from './faults.js';

const MAX_VOICE_SAMPLE_SECONDS = 30;

/** The fake has no speech recognition, so every recording has this transcript. */
export const FAKE_TRANSCRIPT = 'We are going to the dentist next week.';

export interface Renderers {
    renderImage: (prompt: string, referenceImages: Buffer[]) => Promise<Buffer>;
    /** Returns a WAV file. */
    renderSpeech: (text: string, voice: string) => Promise<Buffer>;
}

export interface RecordedRequest {
    capability: Capability;
    path: string;
    /** The user message, image prompt, speech input, uploaded file name or cloned voice name. */
    text: string;
    schemaName?: string;
    referenceImageCount?: number;
    voice?: string;
}

export interface FakeAiState {
    requests: RecordedRequest[];
    clonedVoices: Map<string, number>;
    faults: Fault[];
}

const chatBodySchema = z.object({
    messages: z.array(z.object({ role: z.string(), content: z.string() })),
    response_format: z.object({ json_schema: z.object({ name: z.string() }) }),
});
const imageBodySchema = z.object({ model: z.string(), prompt: z.string(), size: z.string() });
const speechBodySchema = z.object({ model: z.string(), input: z.string(), voice: z.string() });
const voiceBodySchema = z.object({ name: z.string(), consent: z.string() });
const fileSchema = z.object({ originalname: z.string(), buffer: z.instanceof(Buffer) });

/** The OpenAI-compatible routes that the production client calls, with vLLM-Omni's voice routes. */
export function createFakeAiRouter(state: FakeAiState, { renderImage, renderSpeech }: Renderers): Router {
    const router = Router().use(json({ limit: '5mb' }));
    const upload = multer();

    /** Records the request and applies a matching fault. Returns true when the fault sent the response. */
    async function interceptRequest(
        response: Response,
        request: Omit<RecordedRequest, 'path'>,
    ): Promise<boolean> {
        state.requests.push({ ...request, path: response.req.path });
        const fault = consumeFault(state.faults, request.capability, request.text);
        if (fault) {
            await applyFault(response, fault);
        }
        return response.headersSent;
    }

    async function sendImage(request: Request, response: Response): Promise<void> {
        const { prompt } = imageBodySchema.parse(request.body);
        const images = z
            .array(fileSchema)
            .parse(request.files ?? [])
            .map((file) => file.buffer);
        if (
            await interceptRequest(response, {
                capability: 'image',
                text: prompt,
                referenceImageCount: images.length,
            })
        ) {
            return;
        }
        const image = await renderImage(prompt, images);
        response.json({ data: [{ b64_json: image.toString('base64') }] });
    }

    router.post('/images/generations', sendImage);
    router.post('/images/edits', upload.array('image[]'), sendImage);

    router.post('/chat/completions', async (request, response) => {
        const body = chatBodySchema.parse(request.body);
        const schemaName = body.response_format.json_schema.name;
        const text = body.messages.find((message) => message.role === 'user')?.content ?? '';
        if (await interceptRequest(response, { capability: 'chat', text, schemaName })) {
            return;
        }
        const message = { role: 'assistant', content: JSON.stringify(completeChat(schemaName, text)) };
        response.json({ choices: [{ index: 0, finish_reason: 'stop', message }] });
    });

    router.post('/audio/speech', async (request, response) => {
        const { input, voice } = speechBodySchema.parse(request.body);
        if (await interceptRequest(response, { capability: 'speech', text: input, voice })) {
            return;
        }
        // Any voice name is accepted, because the database keeps a cloned voice when this service restarts.
        response.type('audio/wav').send(await renderSpeech(input, voice));
    });

    router.post('/audio/transcriptions', upload.single('file'), async (request, response) => {
        const { originalname } = fileSchema.parse(request.file);
        if (await interceptRequest(response, { capability: 'transcription', text: originalname })) {
            return;
        }
        response.json({ text: FAKE_TRANSCRIPT });
    });

    router.post('/audio/voices', upload.single('audio_sample'), async (request, response) => {
        const { name } = voiceBodySchema.parse(request.body);
        const source = new BufferSource(fileSchema.parse(request.file).buffer);
        if (await interceptRequest(response, { capability: 'cloning', text: name })) {
            return;
        }
        const durationSeconds = await new Input({ source, formats: ALL_FORMATS }).computeDuration();
        if (durationSeconds > MAX_VOICE_SAMPLE_SECONDS) {
            sendError(response, 400, 'invalid_audio', `audio_sample exceeds ${MAX_VOICE_SAMPLE_SECONDS} s.`);
            return;
        }
        state.clonedVoices.set(name, durationSeconds);
        response.json({ success: true, voice: { name } });
    });

    router.delete('/audio/voices/:name', async (request, response) => {
        const { name } = request.params;
        if (await interceptRequest(response, { capability: 'cloning', text: name })) {
            return;
        }
        if (!state.clonedVoices.delete(name)) {
            sendError(response, 404, 'not_found', `Voice ${name} does not exist.`);
            return;
        }
        response.json({ success: true });
    });

    return router;
}
