import { randomUUID } from 'node:crypto';

import { addDays, subDays, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createStorePurchaseVerifier } from '../../src/integrations/billing/storePurchaseVerifier.js';
import { createApprovedCreation, findCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';
import { buildTransaction, createAppStoreSigner, signNotification } from './appStoreSigner.js';
import { expireStoredSubscription, getAccount, runSubscriptionCheck } from './subscriptionChecks.js';

const signer = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const server = await setUpTestServer({
    purchaseVerifier: createStorePurchaseVerifier({
        appStore: { environments: ['Production'], rootFingerprint: signer.rootFingerprint },
        googlePlay: null,
    }),
});

const oneHourAgo = subHours(new Date(), 1).getTime();

function sendPurchase(user: TestUser, purchaseToken: string, billingStore = 'app_store') {
    return user.api.post('/billing/purchases').send({ billingStore, purchaseToken });
}

async function sendNotification(type: string, transaction: object, renewalInfo?: object) {
    const signedPayload = await signNotification(signer, type, transaction, renewalInfo);
    return server.api.post('/billing/app-store-notifications').send({ signedPayload });
}

async function createSubscriber() {
    const user = await server.createUser();
    const transaction = buildTransaction({ appAccountToken: user.id });
    const purchaseToken = await signer.sign({ ...transaction, signedDate: oneHourAgo });
    await sendPurchase(user, purchaseToken).expect(200);
    return { user, transaction, purchaseToken };
}

describe('POST /billing/purchases for the App Store', () => {
    it.each(['standard', 'voice'])('grants the %s tier', async (tier) => {
        const user = await server.createUser();
        const transaction = buildTransaction({
            appAccountToken: user.id,
            productId: `dayleaf.${tier}.monthly`,
        });

        const response = await sendPurchase(user, await signer.sign(transaction));

        expect(response.body).toMatchObject({ tier, subscription: { billingStore: 'app_store' } });
    });

    it('accepts the same purchase again, as Restore sends it', async () => {
        const { user, purchaseToken } = await createSubscriber();

        const response = await sendPurchase(user, purchaseToken);

        expect(response.body.tier).toBe('standard');
    });

    it.each([
        ['forged', untrustedSigner, {}, 'invalid_purchase'],
        ['expired', signer, { expiresDate: oneHourAgo }, 'invalid_purchase'],
        ['refunded', signer, { revocationDate: oneHourAgo }, 'invalid_purchase'],
        ['bound to no account', signer, { appAccountToken: undefined }, 'purchase_owned_by_another_account'],
    ])('changes nothing for a purchase that is %s', async (_description, tokenSigner, overrides, code) => {
        const user = await server.createUser();
        const purchaseToken = await tokenSigner.sign(
            buildTransaction({ appAccountToken: user.id, ...overrides }),
        );

        const response = await sendPurchase(user, purchaseToken);

        expect(response.body.code).toBe(code);
        expect(await getAccount(user)).toMatchObject({ tier: 'free', subscription: null });
    });

    it("changes nothing for another account's purchase", async () => {
        const { user, purchaseToken } = await createSubscriber();
        const otherUser = await server.createUser();

        await sendPurchase(otherUser, purchaseToken).expect(409);

        expect(await getAccount(otherUser)).toMatchObject({ tier: 'free' });
        expect(await getAccount(user)).toMatchObject({ tier: 'standard' });
    });

    it('does not undo a refund when the saved transaction is replayed', async () => {
        const { user, transaction, purchaseToken } = await createSubscriber();
        await sendNotification('REFUND', { ...transaction, revocationDate: Date.now() });

        await sendPurchase(user, purchaseToken).expect(422);

        expect(await getAccount(user)).toMatchObject({ tier: 'free' });
    });

    it('moves a subscription to the account that paid for its latest period', async () => {
        const { user, transaction } = await createSubscriber();
        const otherUser = await server.createUser();
        const laterPeriod = { ...transaction, appAccountToken: otherUser.id, purchaseDate: Date.now() };

        await sendPurchase(otherUser, await signer.sign(laterPeriod));
        await server.waitForJobs();

        expect(await getAccount(otherUser)).toMatchObject({ tier: 'standard' });
        expect(await getAccount(user)).toMatchObject({ tier: 'free' });
    });

    it('narrates existing creations after an upgrade', async () => {
        const user = await server.createUser();
        const creation = await createApprovedCreation(user);

        await sendPurchase(user, await signer.sign(buildTransaction({ appAccountToken: user.id })));
        await server.waitForJobs();

        const { approvedContent } = await findCreation(user, creation.id);
        expect(approvedContent.pages.map((page) => page.audioKey)).toEqual(Array(3).fill(expect.any(String)));
    });

    it('answers billing_unavailable for a store that is not configured', async () => {
        const response = await sendPurchase(await server.createUser(), 'token', 'google_play');

        expect(response.body.code).toBe('billing_unavailable');
    });
});

describe('POST /billing/app-store-notifications', () => {
    it('extends the subscription on renewal', async () => {
        const { user, transaction } = await createSubscriber();
        const expiresAt = addDays(new Date(), 60);

        await sendNotification('DID_RENEW', {
            ...transaction,
            purchaseDate: Date.now(),
            expiresDate: expiresAt.getTime(),
        });

        expect(await getAccount(user)).toMatchObject({
            subscription: { expiresAt: expiresAt.toISOString() },
        });
    });

    it('grants a purchase that the app never reported', async () => {
        const user = await server.createUser();

        await sendNotification('SUBSCRIBED', buildTransaction({ appAccountToken: user.id }));

        expect(await getAccount(user)).toMatchObject({ tier: 'standard' });
    });

    it('keeps the tier during a grace period', async () => {
        const { user, transaction } = await createSubscriber();
        const renewalInfo = { gracePeriodExpiresDate: addDays(new Date(), 6).getTime() };

        await sendNotification('DID_FAIL_TO_RENEW', { ...transaction, expiresDate: oneHourAgo }, renewalInfo);

        expect(await getAccount(user)).toMatchObject({
            tier: 'standard',
            subscription: { isInGracePeriod: true },
        });
    });

    it.each([
        ['EXPIRED', { expiresDate: oneHourAgo }],
        ['REFUND', { revocationDate: oneHourAgo }],
    ])('ends the tier on %s', async (type, overrides) => {
        const { user, transaction } = await createSubscriber();

        await sendNotification(type, { ...transaction, ...overrides });

        expect(await getAccount(user)).toMatchObject({ tier: 'free', subscription: null });
    });

    it.each([
        ['concerns an earlier period', { purchaseDate: subDays(new Date(), 31).getTime() }],
        ['was signed before the stored state', { signedDate: oneHourAgo - 1 }],
    ])('ignores a refund that %s', async (_description, overrides) => {
        const { user, transaction } = await createSubscriber();

        await sendNotification('REFUND', { ...transaction, revocationDate: oneHourAgo, ...overrides });

        expect(await getAccount(user)).toMatchObject({ tier: 'standard' });
    });

    it('changes nothing for a forged notification', async () => {
        const { user, transaction } = await createSubscriber();
        const signedPayload = await signNotification(untrustedSigner, 'REFUND', {
            ...transaction,
            revocationDate: oneHourAgo,
        });

        await server.api.post('/billing/app-store-notifications').send({ signedPayload }).expect(422);

        expect(await getAccount(user)).toMatchObject({ tier: 'standard' });
    });

    it('answers 200 for an account that no longer exists', async () => {
        const response = await sendNotification(
            'DID_RENEW',
            buildTransaction({ appAccountToken: randomUUID() }),
        );

        expect(response.status).toBe(200);
    });
});

it('ends an App Store subscription at its expiry when no notification arrives', async () => {
    const { user } = await createSubscriber();
    await expireStoredSubscription(server, user);

    await runSubscriptionCheck(server);

    expect(await getAccount(user)).toMatchObject({ tier: 'free', subscription: null });
});
