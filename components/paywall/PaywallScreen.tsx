import { useState, type ReactElement } from 'react';

import { isHigherTier } from '@/domain/account/billing';
import { useTier, useUser } from '@/hooks/account/useUser';
import { usePaywallRequest } from '@/hooks/billing/usePaywall';

import { PurchaseSuccess } from './PurchaseSuccess';
import { TierSelection } from './TierSelection';

export function PaywallScreen(): ReactElement | null {
    const user = useUser();
    const tier = useTier();
    const [initialTier] = useState(tier);
    const { reason, requiredTier } = usePaywallRequest();
    if (!user) return null;

    // Success follows the synced tier, so a restore or a late approval ends the same way as a purchase.
    if (tier !== 'free' && isHigherTier(tier, initialTier)) return <PurchaseSuccess tier={tier} />;

    const suggestedTier = isHigherTier(requiredTier, tier) ? requiredTier : tier;
    return <TierSelection user={user} reason={reason} suggestedTier={suggestedTier} />;
}
