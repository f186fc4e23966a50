import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { createTextSchema, idInput, idSchema, timestampSchema } from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest, describeUploadRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';

export const requestedTypeSchema = z.enum(['story', 'routine', 'auto']).meta({ id: 'RequestedType' });

export const chatMessageSchema = z
    .object({
        id: idSchema,
        creationId: idSchema,
        role: z.enum(['user', 'assistant']),
        kind: z.enum(['text', 'question', 'outline']),
        text: z.string(),
        suggestedAnswers: z.array(z.string()),
        createdAt: timestampSchema,
    })
    .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const sendChatMessageInput = {
    body: z
        .object({
            creationId: idSchema,
            messageId: idSchema,
            profileId: idSchema,
            type: requestedTypeSchema,
            text: createTextSchema(limits.chatMessageMaxLength).min(1),
            shouldSkipQuestions: z.boolean().optional(),
        })
        .meta({ id: 'SendChatMessageRequest' }),
};
export type SendChatMessageRequest = z.infer<typeof sendChatMessageInput.body>;

const transcriptionSchema = z.object({ text: z.string() }).meta({ id: 'Transcription' });

export const chatPaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/chat',
        summary: 'Send a message to the assistant',
        description:
            'The first message creates the creation. Fails with 403 `ai_consent_required`, ' +
            '409 `invalid_status` unless the creation is `drafting`, or 429 `daily_limit_exceeded`.',
        request: describeRequest(sendChatMessageInput),
        responses: { 202: { description: 'The reply arrives by sync.' } },
    },
    {
        method: 'post',
        path: '/creations/{id}/reply',
        summary: 'Retry a failed assistant reply',
        request: describeRequest(idInput),
        responses: { 202: { description: 'The reply arrives by sync.' } },
    },
    {
        method: 'post',
        path: '/transcriptions',
        summary: 'Transcribe a dictated message',
        request: describeUploadRequest(),
        responses: { 200: describeJsonResponse('The recognized text.', transcriptionSchema) },
    },
];
