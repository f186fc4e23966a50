import cookieParser from 'cookie-parser';
import express, { type NextFunction, type Request, type Response, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

import type { Dependencies } from '../dependencies.js';
import { convertToApiError } from '../http/errorHandler.js';
import { validate } from '../http/validate.js';
import { limits } from '../limits.js';
import { getSharedContentInput } from '../modules/shares/shares.schemas.js';
import { getSharedContent } from '../modules/shares/shares.service.js';
import { createAccountPageRouter } from './account.routes.js';
import { createAssetRouter } from './assets.routes.js';
import { createAuthPageRouter } from './auth.routes.js';
import { createEditorPageRouter } from './editor.routes.js';
import { createLibraryPageRouter } from './library.routes.js';
import { ErrorPage } from './pages/ErrorPage.js';
import { HomePage } from './pages/HomePage.js';
import { PrivacyPage } from './pages/PrivacyPage.js';
import { SharePage } from './pages/SharePage.js';
import { TermsPage } from './pages/TermsPage.js';
import { createSaveEditRouter, resendExpiredEditForm } from './saveEdit.routes.js';
import { sendPage } from './sendPage.js';
import { createCsrfMiddleware, createSessionMiddleware, isCsrfError, requireSignIn } from './session.js';

/** The paths that use cookies. Share pages and unknown API routes must not be among them. */
const SESSION_PATHS = [
    '/',
    '/privacy',
    '/terms',
    '/sign-in',
    '/sign-out',
    '/register',
    '/password-reset{/*rest}',
    '/delete-account{/*rest}',
    '/library{/*rest}',
];

// Percent-encoding takes up to three bytes for each byte of text.
const FORM_BODY_MAX_BYTES = 3 * limits.jsonBodyMaxBytes;

const setContentSecurityPolicy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        mediaSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
    },
});

/** Leaves requests that do not prefer HTML to the API's JSON error. */
function sendNotFoundPage(request: Request, response: Response, next: NextFunction): void {
    if (request.accepts(['json', 'html']) === 'html') {
        sendPage(response, <ErrorPage status={404} />, 404);
    } else {
        next();
    }
}

function sendErrorPage(error: unknown, _request: Request, response: Response, next: NextFunction): void {
    if (response.headersSent) {
        next(error);
        return;
    }
    const status = isCsrfError(error) ? 403 : convertToApiError(error).status;
    if (status >= 500 && error instanceof Error) {
        // The request logger reads this property.
        response.err = error;
    }
    sendPage(response, <ErrorPage status={status} />, status);
}

export function createWebsiteRouter(dependencies: Dependencies): Router {
    const { config } = dependencies;
    const router = Router();

    router.use(setContentSecurityPolicy, createAssetRouter());
    router.all(
        SESSION_PATHS,
        cookieParser(),
        express.urlencoded({ limit: FORM_BODY_MAX_BYTES }),
        createSessionMiddleware(dependencies),
        createCsrfMiddleware(config),
    );

    router.get('/', (_request, response) => {
        sendPage(response, <HomePage />);
    });
    router.get('/privacy', (_request, response) => {
        sendPage(response, <PrivacyPage config={config} />);
    });
    router.get('/terms', (_request, response) => {
        sendPage(response, <TermsPage config={config} />);
    });
    router.get('/s/:token', validate(getSharedContentInput), async ({ params }, response) => {
        const content = await getSharedContent(dependencies, params.token);
        sendPage(response, <SharePage token={params.token} content={content} />);
    });
    router.use(createAuthPageRouter(dependencies), createAccountPageRouter(dependencies));

    router.use(createSaveEditRouter(dependencies));
    router.use('/library', requireSignIn);
    router.use(createLibraryPageRouter(dependencies), createEditorPageRouter(dependencies));

    router.use('/library/:id/edit', resendExpiredEditForm);
    router.use(sendNotFoundPage, sendErrorPage);
    return router;
}
