import { randomUUID } from 'node:crypto';

import { addDays, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { purchases } from '../../src/db/schema/index.js';
import { createStorePurchaseVerifier } from '../../src/integrations/billing/storePurchaseVerifier.js';
import { setUpTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';
import { buildLineItem, startGooglePlayMock } from './googlePlayMock.js';
import { expireStoredSubscription, getAccount, runSubscriptionCheck } from './subscriptionChecks.js';

const googlePlay = await startGooglePlayMock();
const server = await setUpTestServer({
    purchaseVerifier: createStorePurchaseVerifier({ appStore: null, googlePlay: googlePlay.options }),
});

afterAll(() => {
    googlePlay.close();
});

function sendPurchase(user: TestUser, purchaseToken: string) {
    return user.api.post('/billing/purchases').send({ billingStore: 'google_play', purchaseToken });
}

async function createSubscriber(tier = 'standard') {
    const user = await server.createUser();
    const purchaseToken = googlePlay.addSubscription(user.id, { lineItems: [buildLineItem(tier)] });
    await sendPurchase(user, purchaseToken).expect(200);
    await server.waitForJobs();
    return { user, purchaseToken };
}

describe('POST /billing/purchases for Google Play', () => {
    it.each(['standard', 'voice'])('grants the %s tier', async (tier) => {
        const { user } = await createSubscriber(tier);

        expect(await getAccount(user)).toMatchObject({ tier, subscription: { billingStore: 'google_play' } });
    });

    it('acknowledges a recorded purchase', async () => {
        const { purchaseToken } = await createSubscriber();

        expect(googlePlay.acknowledgedTokens).toContain(purchaseToken);
    });

    it.each([
        ['purchase_pending', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
        ['invalid_purchase', { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }],
        [
            'purchase_owned_by_another_account',
            { externalAccountIdentifiers: { obfuscatedExternalAccountId: randomUUID() } },
        ],
    ])('neither grants nor acknowledges a purchase that fails with %s', async (code, overrides) => {
        const user = await server.createUser();
        const purchaseToken = googlePlay.addSubscription(user.id, overrides);

        const response = await sendPurchase(user, purchaseToken);
        await server.waitForJobs();

        expect(response.body.code).toBe(code);
        expect(await getAccount(user)).toMatchObject({ tier: 'free' });
        expect(googlePlay.acknowledgedTokens).not.toContain(purchaseToken);
    });

    it('retires the linked purchase on a tier change', async () => {
        const { user, purchaseToken } = await createSubscriber('voice');
        const standardToken = googlePlay.addSubscription(user.id, { linkedPurchaseToken: purchaseToken });

        const response = await sendPurchase(user, standardToken);

        expect(response.body.tier).toBe('standard');
    });

    it('rejects a retired token that the store still reports as active', async () => {
        const { user, purchaseToken } = await createSubscriber('voice');
        await sendPurchase(user, googlePlay.addSubscription(user.id, { linkedPurchaseToken: purchaseToken }));

        const response = await sendPurchase(user, purchaseToken);

        expect(response.body.code).toBe('invalid_purchase');
    });
});

describe('the scheduled subscription check', () => {
    it('extends a subscription that renewed at its expiry', async () => {
        const { user, purchaseToken } = await createSubscriber();
        const expiresAt = addDays(new Date(), 60);
        googlePlay.updateSubscription(purchaseToken, { lineItems: [buildLineItem('standard', expiresAt)] });
        await expireStoredSubscription(server, user);

        await runSubscriptionCheck(server);

        expect(await getAccount(user)).toMatchObject({
            subscription: { expiresAt: expiresAt.toISOString() },
        });
    });

    it.each([
        ['IN_GRACE_PERIOD', { tier: 'standard', subscription: { isInGracePeriod: true } }],
        ['ON_HOLD', { tier: 'free' }],
        ['EXPIRED', { tier: 'free' }],
    ])('applies state %s a day after the last verification', async (state, expectedAccount) => {
        const { user, purchaseToken } = await createSubscriber();
        googlePlay.updateSubscription(purchaseToken, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });
        const verifiedAt = subHours(new Date(), 26);
        await server.db.update(purchases).set({ verifiedAt }).where(eq(purchases.userId, user.id));

        await runSubscriptionCheck(server);

        expect(await getAccount(user)).toMatchObject(expectedAccount);
    });

    it.each([
        [503, 'standard'],
        [410, 'free'],
    ])('after status %i at expiry leaves the account on the %s tier', async (status, tier) => {
        const { user, purchaseToken } = await createSubscriber();
        googlePlay.setErrorStatus(purchaseToken, status);
        await expireStoredSubscription(server, user);

        await runSubscriptionCheck(server);

        expect(await getAccount(user)).toMatchObject({ tier });
    });
});
