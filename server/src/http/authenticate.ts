import type { WeakRequestHandler } from 'express-zod-safe';

import type { Actor } from '../db/accountWrite.js';
import type { UserRow } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { hashText } from '../hashText.js';
import { createAccessTokenVerifier } from '../modules/auth/sessions.service.js';

declare module 'express-serve-static-core' {
    /** Set by the authentication middleware, and absent on public routes. */
    interface Locals {
        user: UserRow;
        actor: Actor;
        accessTokenExpiresAt: Date;
    }
}

export function createAuthMiddleware(dependencies: Dependencies): WeakRequestHandler {
    const verifyAccessToken = createAccessTokenVerifier(dependencies);

    return async (request, response, next) => {
        const accessToken = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
        const { user, expiresAt } = await verifyAccessToken(accessToken);

        // The key is scoped to the route, so a stored result always has that route's shape.
        const keyHeader = request.get('Idempotency-Key');
        const idempotencyKey = keyHeader
            ? hashText(`${request.method} ${request.path} ${keyHeader}`)
            : undefined;

        response.locals.user = user;
        response.locals.actor = { userId: user.id, idempotencyKey };
        response.locals.accessTokenExpiresAt = expiresAt;
        response.set('Cache-Control', 'no-store');
        next();
    };
}
