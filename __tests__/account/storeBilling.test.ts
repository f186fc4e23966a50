import type { PurchaseResponse, StoreBillingModule, StorePurchase } from '@/modules/store-billing';
import { createStoreBilling } from '@/native/billing';

const ACCOUNT_ID = '0b6f5c1e-7a52-4c0e-9d3a-5f1b2c3d4e5f';
const STANDARD_PRODUCT_ID = 'dayleaf.standard.monthly';
const VOICE_PRODUCT_ID = 'dayleaf.voice.monthly';

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
    return {
        productId: STANDARD_PRODUCT_ID,
        purchaseToken: 'token',
        transactionId: '42',
        accountId: ACCOUNT_ID,
        state: 'unfinished',
        ...overrides,
    };
}

function createBilling(purchases: StorePurchase[] = [], response: PurchaseResponse = { status: 'canceled' }) {
    const store: StoreBillingModule = {
        billingStore: 'app_store',
        getProducts: async () => [{ productId: VOICE_PRODUCT_ID, displayPrice: '14,99 €' }],
        getPurchases: async () => purchases,
        restorePurchases: jest.fn(async () => purchases),
        purchaseProduct: jest.fn(async () => response),
        finishTransaction: jest.fn(),
        addListener: jest.fn(),
    };
    return { store, billing: createStoreBilling(store) };
}

describe('getOffers', () => {
    it('offers only what the store sells, at the price that it formatted', async () => {
        const { billing } = createBilling();

        expect(await billing.getOffers()).toEqual([
            { tier: 'voice', billingStore: 'app_store', price: '14,99 €' },
        ]);
    });
});

describe('currentEntitlement', () => {
    it('selects the highest tier', async () => {
        const { billing } = createBilling([buildPurchase(), buildPurchase({ productId: VOICE_PRODUCT_ID })]);

        expect(await billing.currentEntitlement()).toMatchObject({ tier: 'voice' });
    });

    it.each([{ state: 'pending' }, { productId: 'another.product' }] as const)(
        'ignores a purchase with %j',
        async (overrides) => {
            const { billing } = createBilling([buildPurchase(overrides)]);

            expect(await billing.currentEntitlement()).toBeNull();
        },
    );

    it('converts the upper-case account id of StoreKit', async () => {
        const { billing } = createBilling([buildPurchase({ accountId: ACCOUNT_ID.toUpperCase() })]);

        expect(await billing.currentEntitlement()).toMatchObject({ accountId: ACCOUNT_ID });
    });

    it('never prompts for a store sign-in', async () => {
        const { billing, store } = createBilling();

        await billing.currentEntitlement();

        expect(store.restorePurchases).not.toHaveBeenCalled();
    });
});

describe('finish', () => {
    it.each([
        ['finishes an App Store transaction', '42', [['42']]],
        ['leaves a Google Play purchase to the server', null, []],
    ])('%s', async (_description, transactionId, expectedCalls) => {
        const { billing, store } = createBilling([buildPurchase({ transactionId })]);
        const entitlement = await billing.restore();

        await entitlement?.finish();

        expect(jest.mocked(store.finishTransaction).mock.calls).toEqual(expectedCalls);
    });
});

describe('purchase', () => {
    it.each([
        ['a first purchase', [], 'voice', { replacedPurchaseToken: null, isDeferred: false }],
        ['an upgrade', [STANDARD_PRODUCT_ID], 'voice', { replacedPurchaseToken: 'token', isDeferred: false }],
        ['a downgrade', [VOICE_PRODUCT_ID], 'standard', { replacedPurchaseToken: 'token', isDeferred: true }],
        ['an owned tier', [VOICE_PRODUCT_ID], 'voice', { replacedPurchaseToken: null, isDeferred: false }],
    ] as const)('sets the replacement for %s', async (_description, ownedProductIds, tier, expected) => {
        const { billing, store } = createBilling(
            ownedProductIds.map((productId) => buildPurchase({ productId })),
        );

        await billing.purchase(tier, ACCOUNT_ID);

        expect(store.purchaseProduct).toHaveBeenCalledWith({
            productId: `dayleaf.${tier}.monthly`,
            accountId: ACCOUNT_ID,
            ...expected,
        });
    });

    it.each([
        ['a paid purchase', 'purchased', { status: 'completed', purchase: buildPurchase() }],
        ['a closed payment sheet', 'canceled', { status: 'canceled' }],
        ['Ask to Buy', 'pending', { status: 'pending' }],
        ['a cash payment', 'pending', { status: 'completed', purchase: buildPurchase({ state: 'pending' }) }],
    ] as const)('reports %s as %s', async (_description, expectedStatus, response) => {
        const { billing } = createBilling([], response);

        expect(await billing.purchase('standard', ACCOUNT_ID)).toMatchObject({ status: expectedStatus });
    });

    it('returns the existing purchase when the product is already owned', async () => {
        const { billing } = createBilling([buildPurchase({ purchaseToken: 'owned' })], {
            status: 'completed',
        });

        expect(await billing.purchase('standard', ACCOUNT_ID)).toMatchObject({
            entitlement: { purchaseToken: 'owned' },
        });
    });

    it('refuses before checkout to replace the subscription of another account', async () => {
        const { billing, store } = createBilling([buildPurchase({ accountId: crypto.randomUUID() })]);

        await expect(billing.purchase('voice', ACCOUNT_ID)).rejects.toMatchObject({
            code: 'purchase_owned_by_another_account',
        });
        expect(store.purchaseProduct).not.toHaveBeenCalled();
    });
});
