import type { BillingStore, Tier } from '../../modules/account/account.schemas.js';

export type PaidTier = Exclude<Tier, 'free'>;

/** The state of one subscription, as its store confirmed it. */
export interface VerifiedPurchase {
    billingStore: BillingStore;
    /** Stable across renewals: the App Store's `originalTransactionId` or the Google Play purchase token. */
    storePurchaseId: string;
    /** The account id that the app attached at checkout. Null for a purchase made outside the app. */
    userId: string | null;
    tier: PaidTier;
    periodStartedAt: Date;
    /** The end of the entitlement, including any grace period. */
    expiresAt: Date;
    isInGracePeriod: boolean;
    isRevoked: boolean;
    /** The time at which the store reported this state. */
    signedAt: Date;
    /** The `storePurchaseId` of the purchase that this one supersedes after a tier change. */
    replacedPurchaseId: string | null;
    requiresAcknowledgement: boolean;
}

/** Every method rejects with a `PurchaseVerificationError`. */
export interface PurchaseVerifier {
    verifyPurchase(billingStore: BillingStore, purchaseToken: string): Promise<VerifiedPurchase>;
    /** Resolves to null for an authentic notification that concerns no subscription, such as `TEST`. */
    verifyAppStoreNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
    /** Google Play refunds a purchase that is not acknowledged within three days. */
    acknowledgePurchase(purchase: VerifiedPurchase): Promise<void>;
}

export class PurchaseVerificationError extends Error {
    override readonly name = 'PurchaseVerificationError';
    readonly reason: 'invalid' | 'pending' | 'unavailable';

    constructor(reason: PurchaseVerificationError['reason'], message: string, options?: ErrorOptions) {
        super(message, options);
        this.reason = reason;
    }
}
