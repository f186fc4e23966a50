import { verifyAppStoreNotification, verifyAppStoreTransaction, type AppStoreOptions } from './appStore.js';
import { acknowledgeGooglePlayPurchase, verifyGooglePlayPurchase } from './googlePlay.js';
import type { GooglePlayOptions } from './googlePlayApi.js';
import { PurchaseVerificationError, type PurchaseVerifier } from './purchaseVerifier.js';

/** A store whose options are null is disabled. */
export interface StoreOptions {
    appStore: AppStoreOptions | null;
    googlePlay: GooglePlayOptions | null;
}

export function createStorePurchaseVerifier(options: StoreOptions): PurchaseVerifier {
    function getOptions<Store extends keyof StoreOptions>(store: Store): NonNullable<StoreOptions[Store]> {
        const storeOptions = options[store];
        if (storeOptions === null) {
            throw new PurchaseVerificationError('unavailable', `Store "${store}" is not configured.`);
        }
        return storeOptions;
    }

    return {
        verifyPurchase: async (billingStore, purchaseToken) =>
            billingStore === 'app_store'
                ? verifyAppStoreTransaction(getOptions('appStore'), purchaseToken)
                : verifyGooglePlayPurchase(getOptions('googlePlay'), purchaseToken),
        verifyAppStoreNotification: async (signedPayload) =>
            verifyAppStoreNotification(getOptions('appStore'), signedPayload),
        acknowledgePurchase: async (purchase) =>
            acknowledgeGooglePlayPurchase(getOptions('googlePlay'), purchase),
    };
}
