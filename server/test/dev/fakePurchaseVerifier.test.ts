import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

it("treats a user's purchases as tier changes of one subscription", async () => {
    const user = await server.createUser();
    const purchasedTiers = ['voice', 'standard', 'voice'];

    const grantedTiers = [];
    for (const tier of purchasedTiers) {
        const { body } = await user.api
            .post('/billing/purchases')
            .send({ billingStore: 'google_play', purchaseToken: `fake:${tier}:${user.id}:${randomUUID()}` });
        grantedTiers.push(body.tier);
    }

    expect(grantedTiers).toEqual(purchasedTiers);
});
