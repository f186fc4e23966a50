import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { Capability } from '../../dev/fake-ai/faults.js';
import type { AiClient } from '../../src/integrations/ai/ai.types.js';
import type { TestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/** Returns a function that lists the requests that the fake AI service receives from now on. */
export function recordAiRequests(server: TestServer, capability?: Capability) {
    const startIndex = server.fakeAi.requests.length;
    return () =>
        server.fakeAi.requests
            .slice(startIndex)
            .filter((request) => !capability || request.capability === capability);
}

/** Blocks every call of `methodName` until `resume`, so that a test can act while a job is running. */
export function pauseAiCalls(server: TestServer, methodName: keyof AiClient) {
    const { ai } = server.dependencies;
    const callService = ai[methodName];
    const controller = new AbortController();
    const resumption = once(controller.signal, 'abort');
    const spy = vi.spyOn(ai, methodName).mockImplementation(async (...args) => {
        await resumption;
        return callService(...args);
    });
    onTestFinished(async () => {
        controller.abort();
        await server.waitForJobs();
    });
    return {
        waitForCalls: (callCount = 1) => waitUntil(() => spy.mock.calls.length >= callCount),
        resume: () => controller.abort(),
    };
}
