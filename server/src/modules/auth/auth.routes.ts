import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { validate } from '../../http/validate.js';
import {
    confirmPasswordResetInput,
    loginInput,
    logoutInput,
    refreshSessionInput,
    registerInput,
    startPasswordResetInput,
} from './auth.schemas.js';
import { registerUser, verifyCredentials } from './auth.service.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.service.js';
import { endSession, refreshSession, startSession } from './sessions.service.js';

export function createAuthRouter(dependencies: Dependencies): Router {
    const router = Router();

    // iOS writes even the response to a POST to its disk cache, where the tokens would outlive a sign-out.
    router.use('/auth', (_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
    });

    router.post('/auth/register', validate(registerInput), async (request, response) => {
        const user = await registerUser(dependencies, request.body, request.ip);
        response.status(201).json(await startSession(dependencies, user));
    });

    router.post('/auth/login', validate(loginInput), async (request, response) => {
        const user = await verifyCredentials(dependencies, request.body, request.ip);
        response.json(await startSession(dependencies, user));
    });

    router.post('/auth/refresh', validate(refreshSessionInput), async (request, response) => {
        response.json(await refreshSession(dependencies, request.body.refreshToken));
    });

    router.post('/auth/logout', validate(logoutInput), async (request, response) => {
        await endSession(dependencies, request.body.refreshToken);
        response.status(204).end();
    });

    router.post('/auth/password-reset', validate(startPasswordResetInput), async (request, response) => {
        await requestPasswordReset(dependencies, request.body.email, request.ip);
        response.status(202).end();
    });

    router.post(
        '/auth/password-reset/confirm',
        validate(confirmPasswordResetInput),
        async (request, response) => {
            await confirmPasswordReset(dependencies, request.body, request.ip);
            response.status(204).end();
        },
    );

    return router;
}
