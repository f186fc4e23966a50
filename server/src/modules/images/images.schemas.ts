import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idInput, idParamsSchema, idSchema } from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { creationSchema } from '../creations/creations.schemas.js';

export const setPagePhotoInput = {
    params: idParamsSchema,
    body: z.object({ imageKey: idSchema }).meta({ id: 'SetPagePhotoRequest' }),
};

export const setPageVideoInput = {
    params: idParamsSchema,
    body: z.object({ videoKey: idSchema.nullable() }).meta({ id: 'SetPageVideoRequest' }),
};

const creationResponse = describeJsonResponse('The creation that contains the page.', creationSchema);

export const imagePaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/creations/{id}/generate',
        summary: 'Generate the images of a draft',
        description: 'Fails with 402 `quota_exceeded` or 422 `safety`. A rejected request is not counted.',
        request: describeRequest(idInput),
        responses: { 202: { description: 'The images arrive by sync.' } },
    },
    {
        method: 'post',
        path: '/pages/{id}/image',
        summary: 'Generate the image of one page',
        description: 'Fails with 409 `invalid_status` while the creation is `drafting`, or 422 `safety`.',
        request: describeRequest(idInput),
        responses: { 202: { description: 'The image arrives by sync.' } },
    },
    {
        method: 'post',
        path: '/pages/{id}/image/undo',
        summary: 'Restore the previous image of a page',
        request: describeRequest(idInput),
        responses: { 200: creationResponse },
    },
    {
        method: 'put',
        path: '/pages/{id}/photo',
        summary: 'Use an uploaded photo as the image of a page',
        request: describeRequest(setPagePhotoInput),
        responses: { 200: creationResponse },
    },
    {
        method: 'put',
        path: '/pages/{id}/video',
        summary: 'Set or remove the video of a page',
        request: describeRequest(setPageVideoInput),
        responses: { 200: creationResponse },
    },
];
