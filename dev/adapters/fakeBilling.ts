import { randomUUID } from 'expo-crypto';

import type { Entitlement, Offer, PaidTier } from '@/domain/account/billing';
import type { Billing } from '@/domain/adapters';

export type FakeBillingMode = 'succeed' | 'cancel' | 'fail' | 'stay_pending' | 'no_offers' | 'no_response';

export interface FakeBilling extends Billing {
    getMode: () => FakeBillingMode;
    setMode: (mode: FakeBillingMode) => void;
    approvePendingPurchase: () => void;
}

const BILLING_STORE = 'google_play';

const OFFERS: Offer[] = [
    { tier: 'standard', billingStore: BILLING_STORE, price: '$9.99' },
    { tier: 'voice', billingStore: BILLING_STORE, price: '$14.99' },
];

/** Only the purchase verifier of the development server accepts the token. */
function createEntitlement(tier: PaidTier, accountId: string): Entitlement {
    const entitlement: Entitlement = {
        tier,
        accountId,
        billingStore: BILLING_STORE,
        purchaseToken: `fake:${tier}:${accountId}:${randomUUID()}`,
        isFinished: false,
        finish() {
            entitlement.isFinished = true;
            return Promise.resolve();
        },
    };
    return entitlement;
}

function rejectRequest(): Promise<never> {
    return Promise.reject(new Error('The fake store is in mode "fail".'));
}

/** A store account that lives in memory. */
export function createFakeBilling(): FakeBilling {
    const handlers = new Set<() => void>();
    let mode: FakeBillingMode = 'succeed';
    let entitlement: Entitlement | null = null;
    let pendingEntitlement: Entitlement | null = null;

    return {
        getOffers() {
            if (mode === 'no_response') return new Promise(() => undefined);
            return Promise.resolve(mode === 'no_offers' ? [] : OFFERS);
        },
        purchase(tier, accountId) {
            switch (mode) {
                case 'succeed':
                    entitlement = createEntitlement(tier, accountId);
                    return Promise.resolve({ status: 'purchased', entitlement });
                case 'stay_pending':
                    pendingEntitlement = createEntitlement(tier, accountId);
                    return Promise.resolve({ status: 'pending' });
                case 'cancel':
                    return Promise.resolve({ status: 'canceled' });
                default:
                    return rejectRequest();
            }
        },
        restore: () => (mode === 'fail' ? rejectRequest() : Promise.resolve(entitlement)),
        currentEntitlement: () => Promise.resolve(entitlement),
        onEntitlementChange(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        getMode: () => mode,
        setMode(nextMode) {
            mode = nextMode;
        },
        approvePendingPurchase() {
            entitlement = pendingEntitlement ?? entitlement;
            pendingEntitlement = null;
            for (const handler of handlers) handler();
        },
    };
}
