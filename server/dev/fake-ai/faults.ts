import { setTimeout } from 'node:timers/promises';

import type { Response } from 'express';
import { z } from 'zod';

export const faultSchema = z.object({
    capability: z.enum(['chat', 'image', 'speech', 'transcription', 'cloning']),
    fault: z.enum(['refusal', 'rate_limit', 'server_error', 'malformed', 'latency']),
    /** Delay before the response, for every kind of fault. */
    delayMs: z.number().int().min(0).max(600_000).optional(),
    /** Number of HTTP requests to affect, retries included. Unlimited when absent. */
    count: z.number().int().positive().optional(),
    /** Restricts the fault to requests whose text contains this string. */
    match: z.string().optional(),
    /** The Retry-After header of a `rate_limit` fault. 1 when absent. */
    retryAfterSeconds: z.number().int().min(0).optional(),
});

export type Fault = z.infer<typeof faultSchema>;

export type Capability = Fault['capability'];

/** Returns the first fault that applies to the request and decrements its `count`. */
export function consumeFault(faults: Fault[], capability: Capability, text: string): Fault | undefined {
    const fault = faults.find(
        (candidate) =>
            candidate.capability === capability &&
            candidate.count !== 0 &&
            text.includes(candidate.match ?? ''),
    );
    if (fault?.count !== undefined) {
        fault.count -= 1;
    }
    return fault;
}

export function sendError(response: Response, status: number, code: string, message: string): void {
    response.status(status).json({ error: { code, message } });
}

/** Sends the faulty response. A `latency` fault only waits, and leaves the response to the caller. */
export async function applyFault(
    response: Response,
    { capability, fault, delayMs = 0, retryAfterSeconds = 1 }: Fault,
): Promise<void> {
    await setTimeout(delayMs, undefined, { ref: false });
    if (fault === 'refusal' && capability === 'chat') {
        const message = { role: 'assistant', content: null, refusal: 'I cannot help with that.' };
        response.json({ choices: [{ index: 0, finish_reason: 'stop', message }] });
    } else if (fault === 'refusal') {
        sendError(response, 400, 'moderation_blocked', 'The safety system rejected the request.');
    } else if (fault === 'rate_limit') {
        response.set('Retry-After', String(retryAfterSeconds));
        sendError(response, 429, 'rate_limit_exceeded', 'Rate limit exceeded.');
    } else if (fault === 'server_error') {
        sendError(response, 500, 'server_error', 'Internal server error.');
    } else if (fault === 'malformed' && capability === 'chat') {
        const message = { role: 'assistant', content: '{"kind": "outl' };
        response.json({ choices: [{ index: 0, finish_reason: 'stop', message }] });
    } else if (fault === 'malformed') {
        response.json({ data: [{ b64_json: btoa('not media') }] });
    }
}
