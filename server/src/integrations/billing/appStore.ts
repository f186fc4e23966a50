import { z } from 'zod';

import { verifySignedData } from './appStoreSignature.js';
import { APPLICATION_ID, getProductTier } from './products.js';
import { PurchaseVerificationError, type VerifiedPurchase } from './purchaseVerifier.js';

export interface AppStoreOptions {
    /** Accepted values of a transaction's `environment`. */
    environments: string[];
    /** SHA-256 of the only trusted root certificate, in lowercase hexadecimal. */
    rootFingerprint: string;
}

const timestampSchema = z.number().transform((milliseconds) => new Date(milliseconds));

const transactionSchema = z.object({
    bundleId: z.literal(APPLICATION_ID),
    environment: z.string(),
    productId: z.string(),
    originalTransactionId: z.string(),
    appAccountToken: z.guid().toLowerCase().optional(),
    purchaseDate: timestampSchema,
    expiresDate: timestampSchema,
    revocationDate: timestampSchema.optional(),
    signedDate: timestampSchema,
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: timestampSchema.optional() });

const notificationSchema = z.object({
    notificationType: z.string(),
    data: z
        .object({ signedTransactionInfo: z.string().optional(), signedRenewalInfo: z.string().optional() })
        .optional(),
});

export async function verifyAppStoreTransaction(
    options: AppStoreOptions,
    signedTransaction: string,
): Promise<VerifiedPurchase> {
    const transaction = await verifySignedData(signedTransaction, transactionSchema, options.rootFingerprint);
    if (!options.environments.includes(transaction.environment)) {
        throw new PurchaseVerificationError(
            'invalid',
            `environment "${transaction.environment}" is not in APP_STORE_ENVIRONMENTS.`,
        );
    }
    return {
        billingStore: 'app_store',
        storePurchaseId: transaction.originalTransactionId,
        userId: transaction.appAccountToken ?? null,
        tier: getProductTier(transaction.productId),
        periodStartedAt: transaction.purchaseDate,
        expiresAt: transaction.expiresDate,
        isInGracePeriod: false,
        isRevoked: transaction.revocationDate !== undefined,
        signedAt: transaction.signedDate,
        replacedPurchaseId: null,
        requiresAcknowledgement: false,
    };
}

/** The signed transaction and renewal info describe the whole state, so `notificationType` is not read. */
export async function verifyAppStoreNotification(
    options: AppStoreOptions,
    signedPayload: string,
): Promise<VerifiedPurchase | null> {
    const { data } = await verifySignedData(signedPayload, notificationSchema, options.rootFingerprint);
    if (data?.signedTransactionInfo === undefined) {
        return null;
    }
    const purchase = await verifyAppStoreTransaction(options, data.signedTransactionInfo);
    if (data.signedRenewalInfo === undefined) {
        return purchase;
    }
    const { gracePeriodExpiresDate } = await verifySignedData(
        data.signedRenewalInfo,
        renewalInfoSchema,
        options.rootFingerprint,
    );
    return gracePeriodExpiresDate && gracePeriodExpiresDate > purchase.expiresAt
        ? { ...purchase, expiresAt: gracePeriodExpiresDate, isInGracePeriod: true }
        : purchase;
}
