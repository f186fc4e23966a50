import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import {
    verifyAppStoreNotification,
    verifyAppStoreTransaction,
} from '../../src/integrations/billing/appStore.js';
import { buildTransaction, createAppStoreSigner, signNotification } from './appStoreSigner.js';

const signer = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const options = { environments: ['Production'], rootFingerprint: signer.rootFingerprint };
const invalidError = { reason: 'invalid' };

describe('verifyAppStoreTransaction', () => {
    it('returns the purchase of an authentic transaction', async () => {
        const userId = randomUUID();
        const expiresAt = addDays(new Date(), 30);
        const jws = await signer.sign(
            buildTransaction({
                originalTransactionId: '1000000123',
                productId: 'dayleaf.voice.monthly',
                appAccountToken: userId.toUpperCase(),
                expiresDate: expiresAt.getTime(),
            }),
        );

        const purchase = await verifyAppStoreTransaction(options, jws);

        expect(purchase).toMatchObject({ storePurchaseId: '1000000123', tier: 'voice', userId, expiresAt });
    });

    it.each([
        ['another bundle id', { bundleId: 'com.example.other' }],
        ['an environment that is not accepted', { environment: 'Sandbox' }],
        ['an unknown product', { productId: 'dayleaf.lifetime' }],
        ['no expiry date', { expiresDate: undefined }],
        ['a signedDate before the certificates are valid', { signedDate: 0 }],
        ['a signedDate after the certificates expire', { signedDate: addDays(new Date(), 400).getTime() }],
    ])('rejects a transaction with %s', async (_description, overrides) => {
        const jws = await signer.sign(buildTransaction(overrides));

        await expect(verifyAppStoreTransaction(options, jws)).rejects.toMatchObject(invalidError);
    });

    it.each([
        ['signature', 0],
        ['leaf', 1],
        ['intermediate', 2],
        ['root', 3],
    ])('rejects a chain with a forged %s', async (_description, forgedCertificateCount) => {
        const jws = await untrustedSigner.sign(buildTransaction(), [
            ...untrustedSigner.x5c.slice(0, forgedCertificateCount),
            ...signer.x5c.slice(forgedCertificateCount),
        ]);

        await expect(verifyAppStoreTransaction(options, jws)).rejects.toMatchObject(invalidError);
    });

    it.each([
        ['leaf lacks the App Store extension', { leafOid: '1.2.3' }],
        ['intermediate lacks the Apple extension', { intermediateOid: '1.2.3' }],
        ['intermediate is not a CA', { isIntermediateCa: false }],
    ])('rejects a chain under the trusted root whose %s', async (_description, chainOptions) => {
        const otherSigner = await createAppStoreSigner(chainOptions);
        const jws = await otherSigner.sign(buildTransaction());

        const result = verifyAppStoreTransaction(
            { ...options, rootFingerprint: otherSigner.rootFingerprint },
            jws,
        );

        await expect(result).rejects.toMatchObject(invalidError);
    });

    it('rejects a chain of two certificates', async () => {
        const jws = await signer.sign(buildTransaction(), signer.x5c.slice(0, 2));

        await expect(verifyAppStoreTransaction(options, jws)).rejects.toMatchObject(invalidError);
    });

    it.each(['', 'a.b.c', 'e30.e30.'])('rejects the malformed token "%s"', async (jws) => {
        await expect(verifyAppStoreTransaction(options, jws)).rejects.toMatchObject(invalidError);
    });
});

describe('verifyAppStoreNotification', () => {
    it('rejects a notification from an untrusted signer', async () => {
        const payload = await signNotification(untrustedSigner, 'DID_RENEW', buildTransaction());

        await expect(verifyAppStoreNotification(options, payload)).rejects.toMatchObject(invalidError);
    });

    it('rejects an authentic notification that wraps a forged transaction', async () => {
        const data = { signedTransactionInfo: await untrustedSigner.sign(buildTransaction()) };
        const payload = await signer.sign({ notificationType: 'DID_RENEW', data });

        await expect(verifyAppStoreNotification(options, payload)).rejects.toMatchObject(invalidError);
    });

    it('returns null for a notification without data', async () => {
        const payload = await signer.sign({ notificationType: 'RENEWAL_EXTENSION' });

        await expect(verifyAppStoreNotification(options, payload)).resolves.toBeNull();
    });
});
