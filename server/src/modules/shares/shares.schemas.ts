import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idInput, idSchema, timestampSchema } from '../../commonSchemas.js';
import { describeBinaryResponse, describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { approvedPageSchema, creationTypeSchema } from '../creations/creations.schemas.js';
import { mediaQuerySchema } from '../media/media.schemas.js';

export const shareSchema = z
    .object({
        id: idSchema,
        creationId: idSchema,
        token: z.string(),
        url: z.url(),
        revoked: z.boolean(),
        createdAt: timestampSchema,
    })
    .meta({ id: 'Share' });
export type Share = z.infer<typeof shareSchema>;

const sharedContentSchema = z
    .object({ type: creationTypeSchema, title: z.string(), pages: z.array(approvedPageSchema) })
    .meta({ id: 'SharedContent' });
export type SharedContent = z.infer<typeof sharedContentSchema>;

export const shareTokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,128}$/) });

export const createShareInput = {
    body: z.object({ id: idSchema, creationId: idSchema }).meta({ id: 'CreateShareRequest' }),
};
export type CreateShareRequest = z.infer<typeof createShareInput.body>;

export const getSharedContentInput = { params: shareTokenParamsSchema };

export const getSharedMediaInput = {
    params: shareTokenParamsSchema.extend({ key: idSchema }),
    query: mediaQuerySchema,
};

export const sharePaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/shares',
        summary: 'Create a read-only link to approved content',
        description: 'Fails with 409 `not_approved`.',
        request: describeRequest(createShareInput),
        responses: { 201: describeJsonResponse('The share.', shareSchema) },
    },
    {
        method: 'delete',
        path: '/shares/{id}',
        summary: 'Revoke a share',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The share is revoked.' } },
    },
    {
        method: 'get',
        path: '/shared/{token}',
        summary: 'Read shared content',
        description: 'Fails with 410 `share_revoked`.',
        security: [],
        request: describeRequest(getSharedContentInput),
        responses: { 200: describeJsonResponse('The approved content.', sharedContentSchema) },
    },
    {
        method: 'get',
        path: '/shared/{token}/media/{key}',
        summary: 'Download media of shared content',
        description: 'Fails with 410 `share_revoked`.',
        security: [],
        request: describeRequest(getSharedMediaInput),
        responses: {
            200: describeBinaryResponse('The file.', '*/*'),
            206: describeBinaryResponse('The bytes named by the Range header.', '*/*'),
        },
    },
];
