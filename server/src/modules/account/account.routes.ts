import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { verifyPassword } from '../auth/auth.service.js';
import { deleteAccountInput, updateAccountInput, verifyPasswordInput } from './account.schemas.js';
import { requestAccountDeletion, updateAccount } from './account.service.js';

export function createAccountRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.patch('/account', authenticate, validate(updateAccountInput), async (request, response) => {
        response.json(await updateAccount(dependencies, response.locals.actor, request.body));
    });

    router.post(
        '/account/password-verification',
        authenticate,
        validate(verifyPasswordInput),
        async (request, response) => {
            await verifyPassword(dependencies, response.locals.user, request.body.password);
            response.status(204).end();
        },
    );

    router.delete('/account', authenticate, validate(deleteAccountInput), async (request, response) => {
        await requestAccountDeletion(dependencies, response.locals.user, request.body.password);
        response.status(202).end();
    });

    return router;
}
