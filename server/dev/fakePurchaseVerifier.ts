import { addMonths } from 'date-fns';
import { z } from 'zod';

import {
    PurchaseVerificationError,
    type PurchaseVerifier,
} from '../src/integrations/billing/purchaseVerifier.js';

const tokenPartsSchema = z.tuple([z.literal('fake'), z.enum(['standard', 'voice']), z.guid(), z.guid()]);

/**
 * Accepts tokens of the form `fake:<tier>:<userId>:<uuid>`. A user has one subscription, and each purchase
 * sets its tier for a month from now.
 */
export function createFakePurchaseVerifier(): PurchaseVerifier {
    return {
        verifyPurchase(billingStore, purchaseToken) {
            const tokenParts = tokenPartsSchema.safeParse(purchaseToken.split(':'));
            if (!tokenParts.success) {
                return Promise.reject(
                    new PurchaseVerificationError(
                        'invalid',
                        'purchaseToken must have the form fake:<tier>:<userId>:<uuid>.',
                    ),
                );
            }
            const [, tier, userId] = tokenParts.data;
            const now = new Date();
            return Promise.resolve({
                billingStore,
                storePurchaseId: `fake:${userId}`,
                userId,
                tier,
                periodStartedAt: now,
                expiresAt: addMonths(now, 1),
                isInGracePeriod: false,
                isRevoked: false,
                signedAt: now,
                replacedPurchaseId: null,
                requiresAcknowledgement: false,
            });
        },
        verifyAppStoreNotification: () =>
            Promise.reject(
                new PurchaseVerificationError('invalid', 'The fake store sends no notifications.'),
            ),
        acknowledgePurchase: () => Promise.resolve(),
    };
}
