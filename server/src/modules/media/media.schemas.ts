import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idSchema } from '../../commonSchemas.js';
import {
    describeBinaryResponse,
    describeJsonResponse,
    describeRequest,
    describeUploadRequest,
} from '../../http/openapi.js';

export const mediaQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

const uploadMediaResponseSchema = z.object({ key: idSchema }).meta({ id: 'UploadMediaResponse' });

export const uploadMediaInput = { body: z.object({ key: idSchema.optional() }) };

export const getMediaInput = { params: z.object({ key: idSchema }), query: mediaQuerySchema };

export const mediaPaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/media',
        summary: 'Upload a photo, a recording or a video',
        description: 'The type is detected from the bytes. Uploading an existing key again changes nothing.',
        request: describeUploadRequest(uploadMediaInput.body),
        responses: { 201: describeJsonResponse('The media key.', uploadMediaResponseSchema) },
    },
    {
        method: 'get',
        path: '/media/{key}',
        summary: 'Download media',
        description: 'Narration audio fails with 403 `tier_required` when the tier does not include it.',
        request: describeRequest(getMediaInput),
        responses: {
            200: describeBinaryResponse('The file.', '*/*'),
            206: describeBinaryResponse('The bytes named by the Range header.', '*/*'),
        },
    },
];
