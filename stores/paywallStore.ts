import { createStore, type StoreApi } from 'zustand/vanilla';

export type PaywallReason = 'quota' | 'narration' | 'voice' | 'manage';

export interface PaywallRequest {
    reason: PaywallReason;
    /** Continues the interrupted action, after the Paywall has closed on a tier that allows it. */
    onPurchased?: () => void;
}

/** Holds the request outside the route, because a route parameter cannot carry `onPurchased`. */
export function createPaywallStore(): StoreApi<PaywallRequest> {
    return createStore<PaywallRequest>(() => ({ reason: 'manage' }));
}
