import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit/function';

import {
    isHigherTier,
    isPurchaseUnrecorded,
    type Entitlement,
    type PaidTier,
} from '@/domain/account/billing';
import type { Billing, Unsubscribe } from '@/domain/adapters';
import { isServerUnreachable } from '@/domain/errors';
import type { ApiSchemas, User } from '@/domain/records';
import { coalesceRuns } from '@/services/coalesceRuns';
import type { Stores } from '@/stores/createStores';

/**
 * After `paid`, the tier changes as soon as the server is reachable. After `scheduled`, it changes when the
 * current period ends.
 */
export type BillingOutcome =
    'paid' | 'scheduled' | 'pending' | 'canceled' | 'restored' | 'nothing_to_restore';

interface BillingServiceDependencies {
    http: AxiosInstance;
    stores: Stores;
    billing: Billing;
    requestSync: () => Promise<void>;
}

export interface BillingService {
    purchaseTier: (user: User, tier: PaidTier) => Promise<BillingOutcome>;
    restorePurchase: () => Promise<BillingOutcome>;
    /** Sends a purchase that was paid and that the server has not recorded, if there is one. Never rejects. */
    recoverPurchase: () => Promise<void>;
    /** Recovers now, and then on foreground, on reconnect and whenever the store reports a change. */
    startRecovery: () => Unsubscribe;
}

export function createBillingService({
    http,
    stores,
    billing,
    requestSync,
}: BillingServiceDependencies): BillingService {
    async function recordPurchase({ billingStore, purchaseToken, finish }: Entitlement): Promise<void> {
        const body: ApiSchemas['RecordPurchaseRequest'] = { billingStore, purchaseToken };
        await http.post('/billing/purchases', body);
        await finish();
        await requestSync();
    }

    async function recordMissedPurchase(): Promise<void> {
        const entitlement = await billing.currentEntitlement();
        const { user } = stores.accountData.getState();
        if (entitlement && user && isPurchaseUnrecorded(entitlement, user)) await recordPurchase(entitlement);
    }

    // The store keeps the purchase, so a failed attempt is repeated at the next trigger.
    const recoverPurchase = coalesceRuns(() => recordMissedPurchase().catch(noop));

    function requestRecovery(): void {
        if (focusManager.isFocused() && onlineManager.isOnline()) void recoverPurchase();
    }

    return {
        recoverPurchase,
        async purchaseTier(user, tier) {
            const result = await billing.purchase(tier, user.id);
            if (result.status !== 'purchased') return result.status;
            try {
                await recordPurchase(result.entitlement);
            } catch (error) {
                if (!isServerUnreachable(error)) throw error;
            }
            return isHigherTier(user.tier, tier) ? 'scheduled' : 'paid';
        },
        async restorePurchase() {
            const entitlement = await billing.restore();
            if (!entitlement) return 'nothing_to_restore';
            await recordPurchase(entitlement);
            return 'restored';
        },
        startRecovery() {
            const stopStoreSubscription = billing.onEntitlementChange(requestRecovery);
            const stopFocusSubscription = focusManager.subscribe(requestRecovery);
            const stopOnlineSubscription = onlineManager.subscribe(requestRecovery);
            requestRecovery();
            return () => {
                stopStoreSubscription();
                stopFocusSubscription();
                stopOnlineSubscription();
            };
        },
    };
}
