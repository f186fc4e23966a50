import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { billingStoreSchema, userSchema } from '../account/account.schemas.js';

// Both stores issue tokens in printable ASCII.
const storeTokenSchema = z.string().regex(/^[!-~]+$/);

export const recordPurchaseInput = {
    body: z
        .object({ billingStore: billingStoreSchema, purchaseToken: storeTokenSchema })
        .meta({ id: 'RecordPurchaseRequest' }),
};
export type RecordPurchaseRequest = z.infer<typeof recordPurchaseInput.body>;

export const receiveAppStoreNotificationInput = {
    body: z.object({ signedPayload: storeTokenSchema }).meta({ id: 'ReceiveAppStoreNotificationRequest' }),
};

export const billingPaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/billing/purchases',
        summary: 'Verify a purchase with its store and record it',
        description:
            'Fails with 409 `purchase_pending` or `purchase_owned_by_another_account`, or 422 `invalid_purchase`.',
        request: describeRequest(recordPurchaseInput),
        responses: {
            200: describeJsonResponse('The user, with the tier that the store confirmed.', userSchema),
        },
    },
    {
        method: 'post',
        path: '/billing/app-store-notifications',
        summary: 'Receive an App Store Server Notification V2',
        security: [],
        request: describeRequest(receiveAppStoreNotificationInput),
        responses: { 200: { description: 'The notification is processed.' } },
    },
];
