import express, { type Express, type RequestHandler } from 'express';
import helmet, { xContentTypeOptions } from 'helmet';

import type { Dependencies } from './dependencies.js';
import { handleError, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { setShareHeaders } from './http/shareHeaders.js';
import { limits } from './limits.js';
import { createAccountRouter } from './modules/account/account.routes.js';
import { createAuthRouter } from './modules/auth/auth.routes.js';
import { createBillingRouter } from './modules/billing/billing.routes.js';
import { createChatRouter } from './modules/chat/chat.routes.js';
import { createCreationRouter } from './modules/creations/creations.routes.js';
import { createHealthRouter } from './modules/health/health.routes.js';
import { createImageRouter } from './modules/images/images.routes.js';
import { createMediaRouter } from './modules/media/media.routes.js';
import { createPlanRouter } from './modules/plans/plans.routes.js';
import { createPrintRouter } from './modules/print/print.routes.js';
import { createProfileRouter } from './modules/profiles/profiles.routes.js';
import { createReportRouter } from './modules/reports/reports.routes.js';
import { createAppLinkRouter } from './modules/shares/appLinks.routes.js';
import { createShareRouter } from './modules/shares/shares.routes.js';
import { createSyncRouter } from './modules/sync/sync.routes.js';
import { createVoiceRouter } from './modules/voices/voices.routes.js';
import { createWebsiteRouter } from './website/website.routes.js';

export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
    const app = express();
    app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
    app.disable('x-powered-by');
    // No client revalidates a route's response: each is `no-store` or `immutable`.
    app.disable('etag');

    app.use(createRequestLogger(dependencies.logger), xContentTypeOptions(), ...middleware);
    app.use(['/s', '/shared'], setShareHeaders);
    app.use(express.json({ limit: limits.jsonBodyMaxBytes }));

    app.use(createSyncRouter(dependencies));
    app.use(createHealthRouter(dependencies));
    app.use(createAuthRouter(dependencies));
    app.use(createAccountRouter(dependencies));
    app.use(createMediaRouter(dependencies));
    app.use(createProfileRouter(dependencies));
    app.use(createChatRouter(dependencies));
    app.use(createCreationRouter(dependencies));
    app.use(createImageRouter(dependencies));
    app.use(createVoiceRouter(dependencies));
    app.use(createReportRouter(dependencies));
    app.use(createPlanRouter(dependencies));
    app.use(createShareRouter(dependencies));
    app.use(createAppLinkRouter(dependencies));
    app.use(createPrintRouter(dependencies));
    app.use(createBillingRouter(dependencies));
    // The other security headers apply to HTML documents only.
    app.use(helmet(), createWebsiteRouter(dependencies));

    app.use(rejectUnknownRoute);
    app.use(handleError);
    return app;
}
