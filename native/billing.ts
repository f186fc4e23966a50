import { isHigherTier, type Entitlement, type PaidTier, type PurchaseResult } from '@/domain/account/billing';
import type { Billing } from '@/domain/adapters';
import { AppError } from '@/domain/errors';
import type { StoreBillingModule, StorePurchase } from '@/modules/store-billing';

const PRODUCT_IDS: Record<PaidTier, string> = {
    standard: 'dayleaf.standard.monthly',
    voice: 'dayleaf.voice.monthly',
};

const PAID_TIERS: PaidTier[] = ['standard', 'voice'];

function findTier(productId: string): PaidTier | undefined {
    return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId);
}

export function createStoreBilling(store: StoreBillingModule): Billing {
    const { billingStore } = store;

    function toEntitlement(purchase: StorePurchase): Entitlement | null {
        const { productId, purchaseToken, transactionId, accountId, state } = purchase;
        const tier = findTier(productId);
        if (!tier || state === 'pending') return null;
        return {
            tier,
            billingStore,
            purchaseToken,
            // StoreKit formats a UUID in upper case.
            accountId: accountId?.toLowerCase() ?? null,
            isFinished: state === 'finished',
            async finish() {
                if (transactionId) await store.finishTransaction(transactionId);
            },
        };
    }

    function selectEntitlement(purchases: StorePurchase[]): Entitlement | null {
        const entitlements = purchases.flatMap((purchase) => toEntitlement(purchase) ?? []);
        return entitlements.find(({ tier }) => tier === 'voice') ?? entitlements[0] ?? null;
    }

    async function getEntitlement(): Promise<Entitlement | null> {
        return selectEntitlement(await store.getPurchases());
    }

    async function purchaseTier(tier: PaidTier, accountId: string): Promise<PurchaseResult> {
        const replaced = await getEntitlement();
        // A store account holds one subscription, so this purchase would take it from the other account.
        if (replaced?.accountId && replaced.accountId !== accountId) {
            throw new AppError('purchase_owned_by_another_account');
        }

        const { status, purchase } = await store.purchaseProduct({
            productId: PRODUCT_IDS[tier],
            accountId,
            replacedPurchaseToken: replaced && replaced.tier !== tier ? replaced.purchaseToken : null,
            isDeferred: replaced !== null && isHigherTier(replaced.tier, tier),
        });
        if (status !== 'completed') return { status };
        if (purchase?.state === 'pending') return { status: 'pending' };

        const entitlement = purchase ? toEntitlement(purchase) : await getEntitlement();
        // Google Play reports a product as already owned while its payment is still pending.
        return entitlement ? { status: 'purchased', entitlement } : { status: 'pending' };
    }

    return {
        async getOffers() {
            const products = await store.getProducts(Object.values(PRODUCT_IDS));
            return products.flatMap(({ productId, displayPrice }) => {
                const tier = findTier(productId);
                return tier ? { tier, billingStore, price: displayPrice } : [];
            });
        },
        purchase: purchaseTier,
        restore: async () => selectEntitlement(await store.restorePurchases()),
        currentEntitlement: getEntitlement,
        onEntitlementChange(handler) {
            const subscription = store.addListener('onPurchasesChange', handler);
            return () => subscription.remove();
        },
    };
}
