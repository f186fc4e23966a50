import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { sendPdfFile } from '../../http/sendPdfFile.js';
import { validate } from '../../http/validate.js';
import { printCreationInput, printPlanDayInput, printSharedContentInput } from './print.schemas.js';
import { printCreation, printPlanDay, printSharedContent } from './print.service.js';

export function createPrintRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.get(
        '/creations/:id/pdf',
        authenticate,
        validate(printCreationInput),
        async ({ params, query }, response) => {
            const file = await printCreation(
                dependencies,
                response.locals.user.id,
                params.id,
                query.paperSize,
            );
            sendPdfFile(response, file);
        },
    );

    router.get(
        '/profiles/:id/plan-days/:date/pdf',
        authenticate,
        validate(printPlanDayInput),
        async ({ params, query }, response) => {
            const day = { profileId: params.id, date: params.date };
            const file = await printPlanDay(dependencies, response.locals.user.id, day, query.paperSize);
            sendPdfFile(response, file);
        },
    );

    router.get(
        '/shared/:token/pdf',
        validate(printSharedContentInput),
        async ({ params, query, ip }, response) => {
            sendPdfFile(response, await printSharedContent(dependencies, params.token, query.paperSize, ip));
        },
    );

    return router;
}
