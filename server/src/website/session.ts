import { doubleCsrf } from 'csrf-csrf';
import type { CookieOptions, NextFunction, Request, RequestHandler, Response } from 'express';

import type { Config } from '../config.js';
import type { UserRow } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import {
    endWebsiteSession,
    findWebsiteSessionUser,
    startWebsiteSession,
} from '../modules/auth/websiteSessions.service.js';
import { readFormValues } from './forms.js';

declare module 'express-serve-static-core' {
    interface Locals {
        /** The account of the session cookie. API routes never read it. */
        websiteUser?: UserRow;
    }
}

/** Over HTTPS, the `__Host-` prefix stops a sibling subdomain from overwriting the cookie. */
function describeCookie(
    config: Config,
    purpose: 'session' | 'csrf',
): { name: string; options: CookieOptions } {
    const secure = config.PUBLIC_URL.startsWith('https:');
    return {
        name: `${secure ? '__Host-' : ''}dayleaf_${purpose}`,
        options: { httpOnly: true, sameSite: 'lax', secure },
    };
}

function getSessionToken(config: Config, request: Request): string {
    return readFormValues(request.cookies)[describeCookie(config, 'session').name] ?? '';
}

export function createSessionMiddleware(dependencies: Dependencies): RequestHandler {
    return async (request, response, next) => {
        const token = getSessionToken(dependencies.config, request);
        response.locals.websiteUser = token ? await findWebsiteSessionUser(dependencies, token) : undefined;
        next();
    };
}

export function createCsrfMiddleware(config: Config): RequestHandler {
    const { name, options } = describeCookie(config, 'csrf');
    return doubleCsrf({
        getSecret: () => `csrf:${config.TOKEN_SECRET}`,
        getSessionIdentifier: (request) => getSessionToken(config, request),
        getCsrfTokenFromRequest: (request) => readFormValues(request.body).csrfToken,
        cookieName: name,
        cookieOptions: options,
    }).doubleCsrfProtection;
}

export function isCsrfError(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === 'EBADCSRFTOKEN';
}

export function requireSignIn(request: Request, response: Response, next: NextFunction): void {
    const user = response.locals.websiteUser;
    if (!user) {
        const returnTo = request.method === 'GET' ? request.originalUrl : request.baseUrl;
        response.redirect(303, `/sign-in?returnTo=${encodeURIComponent(returnTo)}`);
        return;
    }
    response.locals.user = user;
    response.locals.actor = { userId: user.id };
    response.set('Cache-Control', 'no-store');
    next();
}

export async function signIn(dependencies: Dependencies, response: Response, userId: string): Promise<void> {
    const { name, options } = describeCookie(dependencies.config, 'session');
    const { token, expiresAt } = await startWebsiteSession(dependencies, userId);
    response.cookie(name, token, { ...options, expires: expiresAt });
}

export async function signOut(dependencies: Dependencies, response: Response): Promise<void> {
    const { name, options } = describeCookie(dependencies.config, 'session');
    await endWebsiteSession(dependencies, getSessionToken(dependencies.config, response.req));
    response.clearCookie(name, options);
}
