import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idInput, idSchema, nameSchema } from '../../commonSchemas.js';
import { describeBinaryResponse, describeRequest } from '../../http/openapi.js';

export const voiceSchema = z
    .object({
        id: idSchema,
        kind: z.enum(['stock', 'cloned']),
        name: z.string(),
        ownerId: idSchema.nullable(),
        state: z.enum(['recording', 'processing', 'ready', 'failed']),
    })
    .meta({ id: 'Voice' });
export type Voice = z.infer<typeof voiceSchema>;

export const createVoiceInput = {
    body: z
        .object({ id: idSchema, name: nameSchema, sampleKey: idSchema, hasCloningConsent: z.literal(true) })
        .meta({ id: 'CreateVoiceRequest' }),
};
export type CreateVoiceRequest = z.infer<typeof createVoiceInput.body>;

export const voicePaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/voices',
        summary: 'Clone a voice from an uploaded recording',
        description:
            'The voice replaces the previous cloned voice when it is ready. ' +
            'Fails with 403 `tier_required` or 422 `invalid_sample_duration`.',
        request: describeRequest(createVoiceInput),
        responses: { 202: { description: 'The voice is `processing`; `voice.ready` follows.' } },
    },
    {
        method: 'delete',
        path: '/voices/{id}',
        summary: 'Delete a cloned voice',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The voice is deleted.' } },
    },
    {
        method: 'post',
        path: '/voices/{id}/apply',
        summary: 'Use a voice for every creation',
        description:
            'Sets the default voice of the account and clears the voice of every profile and creation.',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The voice is applied.' } },
    },
    {
        method: 'get',
        path: '/voices/{id}/sample',
        summary: 'Download one sentence spoken in a voice',
        request: describeRequest(idInput),
        responses: { 200: describeBinaryResponse('The audio.', 'audio/*') },
    },
];
