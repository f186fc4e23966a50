import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { describeJsonResponse } from '../../http/openapi.js';

export const healthPaths: RouteConfig[] = [
    {
        method: 'get',
        path: '/health',
        summary: 'Check that the database answers',
        description: 'Fails with 503 `service_unavailable`.',
        security: [],
        responses: {
            200: describeJsonResponse('The server is ready.', z.object({ status: z.literal('ok') })),
        },
    },
];
