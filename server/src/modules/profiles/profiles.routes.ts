import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { saveProfileInput, saveWorldItemInput } from './profiles.schemas.js';
import { deleteProfile, saveProfile } from './profiles.service.js';
import { deleteWorldItem, saveWorldItem } from './worldItems.service.js';

export function createProfileRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.put('/profiles/:id', authenticate, validate(saveProfileInput), async (request, response) => {
        response.json(
            await saveProfile(dependencies, response.locals.actor, request.params.id, request.body),
        );
    });

    router.delete('/profiles/:id', authenticate, validate(idInput), async (request, response) => {
        await deleteProfile(dependencies, response.locals.actor, request.params.id);
        response.status(204).end();
    });

    router.put('/world-items/:id', authenticate, validate(saveWorldItemInput), async (request, response) => {
        response.json(
            await saveWorldItem(dependencies, response.locals.actor, request.params.id, request.body),
        );
    });

    router.delete('/world-items/:id', authenticate, validate(idInput), async (request, response) => {
        await deleteWorldItem(dependencies, response.locals.actor, request.params.id);
        response.status(204).end();
    });

    return router;
}
