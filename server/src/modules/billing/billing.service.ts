import { runAccountWrite } from '../../db/accountWrite.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, isAccountDeletedError } from '../../errors.js';
import { PurchaseVerificationError } from '../../integrations/billing/purchaseVerifier.js';
import { serializeUser } from '../account/account.records.js';
import type { User } from '../account/account.schemas.js';
import type { RecordPurchaseRequest } from './billing.schemas.js';
import {
    enqueueSubscriptionRefresh,
    findPurchaseOwnerId,
    isEntitled,
    savePurchase,
    updateTier,
} from './purchaseWrites.js';

const ERROR_CODES_BY_REASON = {
    invalid: 'invalid_purchase',
    pending: 'purchase_pending',
    unavailable: 'billing_unavailable',
} as const;

function rethrowAsApiError(error: unknown): never {
    throw error instanceof PurchaseVerificationError
        ? new ApiError(ERROR_CODES_BY_REASON[error.reason], error.message)
        : error;
}

/** Recording a purchase again is harmless and must return the current tier, so it takes no idempotency key. */
export async function recordPurchase(
    { db, config, purchaseVerifier }: Dependencies,
    userId: string,
    { billingStore, purchaseToken }: RecordPurchaseRequest,
): Promise<User> {
    const purchase = await purchaseVerifier
        .verifyPurchase(billingStore, purchaseToken)
        .catch(rethrowAsApiError);
    if ((await findPurchaseOwnerId(db, purchase)) !== userId) {
        throw new ApiError(
            'purchase_owned_by_another_account',
            'The purchase was not made for this account.',
        );
    }

    return runAccountWrite(db, { userId }, async (write) => {
        const storedPurchase = await savePurchase(write, purchase);
        if (!isEntitled(storedPurchase)) {
            // The rollback keeps a stored grace period, which a transaction sent by the app does not show.
            throw new ApiError('invalid_purchase', 'The purchase has expired or was refunded.');
        }
        if (purchase.requiresAcknowledgement) {
            await enqueueSubscriptionRefresh(write.tx, userId);
        }
        return serializeUser(await updateTier(write), config);
    });
}

export async function receiveAppStoreNotification(
    { db, purchaseVerifier }: Dependencies,
    signedPayload: string,
): Promise<void> {
    const purchase = await purchaseVerifier
        .verifyAppStoreNotification(signedPayload)
        .catch(rethrowAsApiError);
    const userId = purchase && (await findPurchaseOwnerId(db, purchase));
    if (!userId) {
        return;
    }
    try {
        await runAccountWrite(db, { userId }, async (write) => {
            await savePurchase(write, purchase);
            await updateTier(write);
        });
    } catch (error) {
        // A subscription can outlive its account, and the App Store retries until it gets a 200.
        if (!isAccountDeletedError(error)) {
            throw error;
        }
    }
}
