import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type { Fault } from './faults.js';
import { renderSilence, renderSolidImage } from './minimalRenderers.js';
import { createFakeAiRouter, type FakeAiState, type RecordedRequest, type Renderers } from './routes.js';
import { STOCK_VOICES } from './speech/voices.js';

export interface FakeAiService {
    url: string;
    /** The `AI_*` settings that point the production client at this service. */
    env: Record<string, string>;
    /** Every request received, oldest first, including those that a fault answered. */
    requests: RecordedRequest[];
    /** Sample duration in seconds, by voice name. */
    clonedVoices: Map<string, number>;
    addFault: (fault: Fault) => void;
    clearFaults: () => void;
    close: () => Promise<void>;
}

/** Listens on a free loopback port. The default renderers are fast enough for tests. */
export async function startFakeAiService({
    renderImage = renderSolidImage,
    renderSpeech = renderSilence,
}: Partial<Renderers> = {}): Promise<FakeAiService> {
    const state: FakeAiState = { requests: [], clonedVoices: new Map(), faults: [] };
    const server = express()
        .use('/v1', createFakeAiRouter(state, { renderImage, renderSpeech }))
        .listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

    return {
        url,
        env: {
            AI_PROVIDER_NAME: 'Dayleaf Demo AI',
            AI_BASE_URL: url,
            AI_CHAT_MODEL: 'fake-chat',
            AI_IMAGE_MODEL: 'fake-image',
            AI_SPEECH_MODEL: 'fake-speech',
            AI_SPEECH_FORMAT: 'wav',
            AI_STOCK_VOICES: [...STOCK_VOICES.keys()].join(','),
            AI_TRANSCRIPTION_MODEL: 'fake-transcription',
        },
        requests: state.requests,
        clonedVoices: state.clonedVoices,
        addFault(fault) {
            state.faults.push({ ...fault });
        },
        clearFaults() {
            state.faults = [];
        },
        async close() {
            server.close();
            server.closeAllConnections();
            await once(server, 'close');
        },
    };
}
