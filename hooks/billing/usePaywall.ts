import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { isHigherTier, type PaidTier } from '@/domain/account/billing';
import { useServices } from '@/hooks/useServices';
import type { PaywallReason, PaywallRequest } from '@/stores/paywallStore';

export function useOpenPaywall(): (request: PaywallRequest) => void {
    const { stores } = useServices();

    return (request) => {
        stores.paywall.setState(request, true);
        router.navigate('/paywall');
    };
}

/** For the Paywall screen. However the screen is closed, its request ends when it unmounts. */
export function usePaywallRequest(): { reason: PaywallReason; requiredTier: PaidTier } {
    const { stores } = useServices();
    const [{ reason, onPurchased }] = useState(stores.paywall.getState);
    const requiredTier = reason === 'voice' ? 'voice' : 'standard';

    useEffect(() => {
        return () => {
            stores.paywall.setState(stores.paywall.getInitialState(), true);
            const { user } = stores.accountData.getState();
            if (user && !isHigherTier(requiredTier, user.tier)) onPurchased?.();
        };
    }, [stores, requiredTier, onPurchased]);

    return { reason, requiredTier };
}
