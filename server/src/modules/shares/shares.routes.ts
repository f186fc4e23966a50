import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { sendMediaFile } from '../../http/sendMediaFile.js';
import { validate } from '../../http/validate.js';
import { createShareInput, getSharedContentInput, getSharedMediaInput } from './shares.schemas.js';
import { createShare, getSharedContent, getSharedMediaFile, revokeShare } from './shares.service.js';

export function createShareRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post('/shares', authenticate, validate(createShareInput), async (request, response) => {
        response.status(201).json(await createShare(dependencies, response.locals.actor, request.body));
    });

    router.delete('/shares/:id', authenticate, validate(idInput), async (request, response) => {
        await revokeShare(dependencies, response.locals.actor, request.params.id);
        response.status(204).end();
    });

    router.get('/shared/:token', validate(getSharedContentInput), async (request, response) => {
        response.json(await getSharedContent(dependencies, request.params.token));
    });

    router.get(
        '/shared/:token/media/:key',
        validate(getSharedMediaInput),
        async ({ params, query }, response) => {
            const file = await getSharedMediaFile(dependencies, params.token, params.key, query.size);
            sendMediaFile(response, file, 'no-store');
        },
    );

    return router;
}
