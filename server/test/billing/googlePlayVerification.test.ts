import { randomUUID } from 'node:crypto';

import { addDays, isFuture } from 'date-fns';
import { afterAll, describe, expect, it } from 'vitest';

import { verifyGooglePlayPurchase } from '../../src/integrations/billing/googlePlay.js';
import { buildLineItem, startGooglePlayMock } from './googlePlayMock.js';

const googlePlay = await startGooglePlayMock();
const userId = randomUUID();

afterAll(() => {
    googlePlay.close();
});

describe('verifyGooglePlayPurchase', () => {
    it('returns the purchase of an active subscription', async () => {
        const expiresAt = addDays(new Date(), 30);
        const token = googlePlay.addSubscription(userId, { lineItems: [buildLineItem('voice', expiresAt)] });

        const purchase = await verifyGooglePlayPurchase(googlePlay.options, token);

        expect(purchase).toMatchObject({ storePurchaseId: token, tier: 'voice', userId, expiresAt });
    });

    it.each([
        ['ACTIVE', true],
        ['IN_GRACE_PERIOD', true],
        ['CANCELED', true],
        ['ON_HOLD', false],
        ['PAUSED', false],
        ['EXPIRED', false],
    ])('maps state %s to entitled = %s', async (state, expectedIsEntitled) => {
        const token = googlePlay.addSubscription(userId, {
            subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        });

        const purchase = await verifyGooglePlayPurchase(googlePlay.options, token);

        expect(isFuture(purchase.expiresAt)).toBe(expectedIsEntitled);
    });

    it('keeps the higher tier until a deferred downgrade starts', async () => {
        const lineItems = [{ productId: 'dayleaf.standard.monthly' }, buildLineItem('voice')];
        const token = googlePlay.addSubscription(userId, { lineItems });

        const purchase = await verifyGooglePlayPurchase(googlePlay.options, token);

        expect(purchase.tier).toBe('voice');
    });

    it.each([
        [400, 'invalid'],
        [410, 'invalid'],
        [403, 'unavailable'],
        [429, 'unavailable'],
        [503, 'unavailable'],
    ])('reports status %i as %s', async (status, reason) => {
        const token = googlePlay.addSubscription(userId);
        googlePlay.setErrorStatus(token, status);

        await expect(verifyGooglePlayPurchase(googlePlay.options, token)).rejects.toMatchObject({ reason });
    });

    it('rejects a valid token with a URL suffix, which would be stored as a second purchase', async () => {
        const token = googlePlay.addSubscription(userId);

        const result = verifyGooglePlayPurchase(googlePlay.options, `${token}?copy=2`);

        await expect(result).rejects.toMatchObject({ reason: 'invalid' });
    });

    it('reports a refused connection as unavailable', async () => {
        const stoppedMock = await startGooglePlayMock();
        stoppedMock.close();

        const result = verifyGooglePlayPurchase(stoppedMock.options, 'token');

        await expect(result).rejects.toMatchObject({ reason: 'unavailable' });
    });
});
