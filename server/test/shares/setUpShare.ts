import { randomUUID } from 'node:crypto';

import type { Share } from '../../src/modules/shares/shares.schemas.js';
import { createProfile, insertApprovedCreation } from '../support/factories.js';
import type { TestUser } from '../support/testUser.js';

export async function setUpShare(user: TestUser, options?: Parameters<typeof insertApprovedCreation>[2]) {
    const profile = await createProfile(user);
    const creation = await insertApprovedCreation(user, profile.id, options);
    const response = await user.api
        .post('/shares')
        .send({ id: randomUUID(), creationId: creation.id })
        .expect(201);
    const share: Share = response.body;
    return { user, profile, creation, share };
}
