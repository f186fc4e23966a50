import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { users } from '../../src/db/schema/index.js';
import type { Tier } from '../../src/modules/account/account.schemas.js';
import { enqueueAccountNarration } from '../../src/modules/narration/narration.service.js';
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

/** Makes the changes that billing makes after a purchase or a lapse. */
export async function changeTier(server: TestServer, user: TestUser, tier: Tier) {
    await server.db.update(users).set({ tier }).where(eq(users.id, user.id));
    await enqueueAccountNarration(server.db, user.id);
}
