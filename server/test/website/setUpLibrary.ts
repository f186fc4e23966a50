import { createProfile, insertApprovedCreation } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';
import { signInToWebsite } from './websiteClient.js';

/** Creates an account with one approved story, and signs in to the website. */
export async function setUpLibrary(server: TestServer) {
    const user = await server.createUser();
    const profile = await createProfile(user);
    const creation = await insertApprovedCreation(user, profile.id, { title: 'The park' });
    return { user, creation, client: await signInToWebsite(server, user) };
}
