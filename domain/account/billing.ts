import type { ApiSchemas, Tier, User } from '@/domain/records';

export type PaidTier = Exclude<Tier, 'free'>;
export type BillingStore = ApiSchemas['BillingStore'];

/** Lowest first. Each tier includes the ones before it. */
export const TIERS: Tier[] = ['free', 'standard', 'voice'];

export interface Offer {
    tier: PaidTier;
    billingStore: BillingStore;
    /** The monthly price, formatted by the store in the buyer's currency. */
    price: string;
}

/** A paid subscription as the phone's store knows it. It grants nothing until the server has verified it. */
export interface Entitlement {
    tier: PaidTier;
    billingStore: BillingStore;
    purchaseToken: string;
    /** The id of the user who was signed in at checkout. */
    accountId: string | null;
    isFinished: boolean;
    /** Tells the store that the server has recorded the purchase. */
    finish: () => Promise<void>;
}

export type PurchaseResult =
    { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'canceled' };

/** `manage` and `cancel` are possible only on the subscription page of the store that bills the account. */
export type TierAction = 'stay_free' | 'subscribe' | 'upgrade' | 'downgrade' | 'manage' | 'cancel';

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
    return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}

/** A finished purchase above the account's tier is a renewal that the server was not notified of. */
export function isPurchaseUnrecorded(entitlement: Entitlement, user: User): boolean {
    if (entitlement.accountId !== user.id) return false;
    return !entitlement.isFinished || isHigherTier(entitlement.tier, user.tier);
}

/** Returns how `user` gets to `selectedTier` on a phone whose store is `deviceStore`. */
export function getTierAction(
    user: User,
    selectedTier: Tier,
    deviceStore: BillingStore | undefined,
): TierAction {
    if (user.tier === 'free') return selectedTier === 'free' ? 'stay_free' : 'subscribe';
    if (selectedTier === 'free') return 'cancel';
    // A purchase in a second store would be billed in addition to the first.
    const isBilledElsewhere =
        deviceStore && user.subscription && user.subscription.billingStore !== deviceStore;
    if (selectedTier === user.tier || isBilledElsewhere) return 'manage';
    return isHigherTier(selectedTier, user.tier) ? 'upgrade' : 'downgrade';
}
