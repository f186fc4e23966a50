import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { statusByErrorCode } from '../src/errors.js';
import { describeJsonResponse } from '../src/http/openapi.js';
import { limits } from '../src/limits.js';
import { accountPaths } from '../src/modules/account/account.schemas.js';
import { authPaths } from '../src/modules/auth/auth.schemas.js';
import { billingPaths } from '../src/modules/billing/billing.schemas.js';
import { chatPaths } from '../src/modules/chat/chat.schemas.js';
import { creationPaths } from '../src/modules/creations/creations.schemas.js';
import { healthPaths } from '../src/modules/health/health.schemas.js';
import { imagePaths } from '../src/modules/images/images.schemas.js';
import { mediaPaths } from '../src/modules/media/media.schemas.js';
import { planPaths } from '../src/modules/plans/plans.schemas.js';
import { printPaths } from '../src/modules/print/print.schemas.js';
import { profilePaths } from '../src/modules/profiles/profiles.schemas.js';
import { reportPaths } from '../src/modules/reports/reports.schemas.js';
import { sharePaths } from '../src/modules/shares/shares.schemas.js';
import { syncPaths } from '../src/modules/sync/sync.schemas.js';
import { voicePaths } from '../src/modules/voices/voices.schemas.js';

const pathsByTag: Record<string, RouteConfig[]> = {
    health: healthPaths,
    auth: authPaths,
    account: accountPaths,
    media: mediaPaths,
    sync: syncPaths,
    profiles: profilePaths,
    chat: chatPaths,
    creations: creationPaths,
    images: imagePaths,
    voices: voicePaths,
    plans: planPaths,
    shares: sharePaths,
    print: printPaths,
    billing: billingPaths,
    reports: reportPaths,
};

const errorResponseSchema = z
    .object({
        code: z.enum(Object.keys(statusByErrorCode)).meta({ id: 'ErrorCode' }),
        message: z.string(),
        fieldErrors: z.record(z.string(), z.string()).optional().describe('Maps a field path to a message.'),
    })
    .meta({ id: 'ErrorResponse' });

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });

    const errorResponse = describeJsonResponse('The request failed.', errorResponseSchema);
    for (const [tag, paths] of Object.entries(pathsByTag)) {
        for (const path of paths) {
            registry.registerPath({
                ...path,
                tags: [tag],
                responses: { ...path.responses, default: errorResponse },
            });
        }
    }

    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: '3.1.0',
        info: {
            title: 'Dayleaf API',
            version: '1.0.0',
            description:
                'A write may carry an `Idempotency-Key` header; a repeat succeeds and changes nothing. ' +
                'It returns the first response, or an empty object once a record in that response is deleted. ' +
                'A record or media key of another account is a 404, in a path or in a body.',
            'x-limits': limits,
        },
        security: [{ accessToken: [] }],
    });
}
