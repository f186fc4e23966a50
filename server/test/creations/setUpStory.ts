import { createProfile, insertApprovedCreation } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

/** Creates a free account with an approved four-page story. */
export async function setUpStory(server: TestServer) {
    const user = await server.createUser();
    const profile = await createProfile(user);
    return { user, story: await insertApprovedCreation(user, profile.id) };
}
