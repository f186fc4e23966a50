import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { approveCreation } from './approval.service.js';
import { approveCreationInput, duplicateCreationInput, saveCreationInput } from './creations.schemas.js';
import { deleteCreation, duplicateCreation, saveCreation } from './creations.service.js';

export function createCreationRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.put(
        '/creations/:id',
        authenticate,
        validate(saveCreationInput),
        async ({ params, body }, response) => {
            response.json(await saveCreation(dependencies, response.locals.actor, params.id, body));
        },
    );

    router.delete('/creations/:id', authenticate, validate(idInput), async ({ params }, response) => {
        await deleteCreation(dependencies, response.locals.actor, params.id);
        response.status(204).end();
    });

    router.post(
        '/creations/:id/approve',
        authenticate,
        validate(approveCreationInput),
        async ({ params, body }, response) => {
            response.json(await approveCreation(dependencies, response.locals.actor, params.id, body));
        },
    );

    router.post(
        '/creations/:id/duplicate',
        authenticate,
        validate(duplicateCreationInput),
        async ({ params, body }, response) => {
            const copy = await duplicateCreation(dependencies, response.locals.actor, params.id, body.id);
            response.status(201).json(copy);
        },
    );

    return router;
}
