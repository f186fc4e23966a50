import { randomUUID } from 'node:crypto';

import { voices } from '../../src/db/schema/index.js';
import type { TestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

/** Works on every tier, as for an account whose subscription lapsed after the cloning. */
export async function insertClonedVoice(server: TestServer, user: TestUser) {
    const voice = { id: randomUUID(), providerVoiceName: randomUUID() };
    await server.db
        .insert(voices)
        .values({ ...voice, ownerId: user.id, syncSequence: 0, kind: 'cloned', name: 'Mom', state: 'ready' });
    server.fakeAi.clonedVoices.set(voice.providerVoiceName, 29);
    return voice;
}
