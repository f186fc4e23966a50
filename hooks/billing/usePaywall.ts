import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { isHigherTier, type PaidTier } from '@/domain/account/billing';
import { useServices } from '@/hooks/useServices';

export type PaywallReason = 'quota' | 'narration' | 'voice' | 'manage';

interface PaywallRequest {
    reason: PaywallReason;
    /** Continues the interrupted action, after the Paywall has closed on a tier that allows it. */
    onPurchased?: () => void;
}

const DEFAULT_REQUEST: PaywallRequest = { reason: 'manage' };

/** Holds the request outside the route, because a route parameter cannot carry `onPurchased`. */
const requestStore = createStore(() => DEFAULT_REQUEST);

export function openPaywall(request: PaywallRequest): void {
    requestStore.setState(request, true);
    router.navigate('/paywall');
}

/** For the Paywall screen. However the screen is closed, its request ends when it unmounts. */
export function usePaywallRequest(): { reason: PaywallReason; requiredTier: PaidTier } {
    const [{ reason, onPurchased }] = useState(requestStore.getState);
    const { stores } = useServices();
    const requiredTier = reason === 'voice' ? 'voice' : 'standard';

    useEffect(() => {
        return () => {
            requestStore.setState(DEFAULT_REQUEST, true);
            const { user } = stores.accountData.getState();
            if (user && !isHigherTier(requiredTier, user.tier)) onPurchased?.();
        };
    }, [stores, requiredTier, onPurchased]);

    return { reason, requiredTier };
}
