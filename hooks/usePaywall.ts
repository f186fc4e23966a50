import { router } from 'expo-router';
import { create } from 'zustand';

export interface PaywallRequest {
    reason: 'quota' | 'narration' | 'voice' | 'manage';
    /** Continues the action that the Paywall interrupted. */
    onPurchased?: () => void;
}

/** Holds the request outside the route, because a route parameter cannot carry `onPurchased`. */
export const usePaywallRequest = create<PaywallRequest>(() => ({ reason: 'manage' }));

export function openPaywall(request: PaywallRequest): void {
    usePaywallRequest.setState(request, true);
    router.navigate('/paywall');
}
