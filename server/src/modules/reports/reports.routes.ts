import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { createReportInput } from './reports.schemas.js';
import { createReport } from './reports.service.js';

export function createReportRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post('/reports', authenticate, validate(createReportInput), async ({ body }, response) => {
        await createReport(dependencies, response.locals.actor, body);
        response.status(202).end();
    });

    return router;
}
