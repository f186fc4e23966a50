import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { runAccountWrite } from '../../src/db/accountWrite.js';
import { purchases } from '../../src/db/schema/index.js';
import type { Tier } from '../../src/modules/account/account.schemas.js';
import { updateTier } from '../../src/modules/billing/purchaseWrites.js';
import { uploadMedia } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

export async function buildVoiceRequest(user: TestUser, durationSeconds = 32) {
    const sampleKey = await uploadMedia(user, await createSilentWav(durationSeconds));
    return { id: randomUUID(), name: 'Dana', sampleKey, hasCloningConsent: true };
}

/** Returns the voice id once the cloning job has run. */
export async function createClonedVoice(server: TestServer, user: TestUser) {
    const request = await buildVoiceRequest(user);
    await user.api.post('/voices').send(request).expect(202);
    await server.waitForJobs();
    return request.id;
}

/** Ends the account's subscription, and buys `tier` unless it is the free tier. */
export async function changeTier(server: TestServer, user: TestUser, tier: Tier) {
    await server.db.delete(purchases).where(eq(purchases.userId, user.id));
    if (tier === 'free') {
        await runAccountWrite(server.db, { userId: user.id }, updateTier);
        return;
    }
    await user.api
        .post('/billing/purchases')
        .send({ billingStore: 'app_store', purchaseToken: `fake:${tier}:${user.id}:${randomUUID()}` })
        .expect(200);
}
