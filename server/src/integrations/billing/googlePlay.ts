import { compareDesc, min } from 'date-fns';
import { z } from 'zod';

import { requestPurchasesApi, type GooglePlayOptions } from './googlePlayApi.js';
import { getProductTier, PRODUCT_IDS } from './products.js';
import { PurchaseVerificationError, type VerifiedPurchase } from './purchaseVerifier.js';

/** A canceled subscription stays entitled until its `expiryTime`. */
const ENTITLED_STATES = [
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
];

/** The token becomes a URL path segment, so it must not be a dot segment or contain a separator. */
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;

const subscriptionSchema = z.object({
    subscriptionState: z.string(),
    acknowledgementState: z.string().optional(),
    startTime: z.coerce.date().optional(),
    linkedPurchaseToken: z.string().optional(),
    externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
    // After a deferred downgrade, the item that has not started yet has no `expiryTime`.
    lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().default(new Date(0)) })),
});

export async function verifyGooglePlayPurchase(
    options: GooglePlayOptions,
    purchaseToken: string,
): Promise<VerifiedPurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw new PurchaseVerificationError('invalid', 'purchaseToken is not a Google Play token.');
    }
    const requestedAt = new Date();
    const response = await requestPurchasesApi(options, 'GET', `subscriptionsv2/tokens/${purchaseToken}`);
    const subscription = subscriptionSchema.parse(await response.json());
    if (subscription.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
        throw new PurchaseVerificationError('pending', 'The subscription is awaiting its first payment.');
    }
    const [lineItem] = subscription.lineItems.toSorted((first, second) =>
        compareDesc(first.expiryTime, second.expiryTime),
    );
    if (!lineItem || !subscription.startTime) {
        throw new PurchaseVerificationError('invalid', 'The subscription was never granted.');
    }
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    return {
        billingStore: 'google_play',
        storePurchaseId: purchaseToken,
        userId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        tier: getProductTier(lineItem.productId),
        periodStartedAt: subscription.startTime,
        expiresAt: isEntitled ? lineItem.expiryTime : min([lineItem.expiryTime, requestedAt]),
        isInGracePeriod: subscription.subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
        // Google Play reports a revoked subscription as expired.
        isRevoked: false,
        signedAt: requestedAt,
        replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
        requiresAcknowledgement:
            isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
}

export async function acknowledgeGooglePlayPurchase(
    options: GooglePlayOptions,
    purchase: VerifiedPurchase,
): Promise<void> {
    await requestPurchasesApi(
        options,
        'POST',
        `subscriptions/${PRODUCT_IDS[purchase.tier]}/tokens/${purchase.storePurchaseId}:acknowledge`,
    );
}
