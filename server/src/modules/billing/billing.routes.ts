import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { receiveAppStoreNotificationInput, recordPurchaseInput } from './billing.schemas.js';
import { receiveAppStoreNotification, recordPurchase } from './billing.service.js';

export function createBillingRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post(
        '/billing/purchases',
        authenticate,
        validate(recordPurchaseInput),
        async (request, response) => {
            response.json(await recordPurchase(dependencies, response.locals.user.id, request.body));
        },
    );

    router.post(
        '/billing/app-store-notifications',
        validate(receiveAppStoreNotificationInput),
        async (request, response) => {
            await receiveAppStoreNotification(dependencies, request.body.signedPayload);
            response.status(200).end();
        },
    );

    return router;
}
