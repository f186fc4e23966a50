import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { streamAccountEvents } from '../../http/eventStream.js';
import { validate } from '../../http/validate.js';
import { syncInput } from './sync.schemas.js';
import { readSyncPage } from './sync.service.js';

export function createSyncRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.get('/sync', authenticate, validate(syncInput), async (request, response) => {
        response.json(await readSyncPage(dependencies, response.locals.user, request.query.since));
    });

    router.get('/events', authenticate, (_request, response) => {
        streamAccountEvents(response, dependencies.eventListener);
    });

    return router;
}
