import { PurchaseVerificationError, type PaidTier } from './purchaseVerifier.js';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.dayleaf.mobile';

export const PRODUCT_IDS: Record<PaidTier, string> = {
    standard: 'dayleaf.standard.monthly',
    voice: 'dayleaf.voice.monthly',
};

export function getProductTier(productId: string): PaidTier {
    switch (productId) {
        case PRODUCT_IDS.standard:
            return 'standard';
        case PRODUCT_IDS.voice:
            return 'voice';
        default:
            throw new PurchaseVerificationError('invalid', `productId "${productId}" is unknown.`);
    }
}
