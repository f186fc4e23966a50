import { randomUUID } from 'node:crypto';

import { createSilentWav } from '../../dev/fake-ai/minimalRenderers.js';
import { insertClonedVoice } from '../account/insertClonedVoice.js';
import { waitForCreation } from '../support/creationFactories.js';
import {
    createActivity,
    createProfile,
    createWorldItem,
    insertApprovedCreation,
    uploadMedia,
} from '../support/factories.js';
import { readFixture } from '../support/readFixture.js';
import type { TestServer } from '../support/testServer.js';

const videoBytes = await readFixture('videoWithLocation.mov');
const sampleBytes = await createSilentWav(26);

export type ExampleAccount = Awaited<ReturnType<typeof createExampleAccount>>;

/** Creates an account with one record of each type. */
export async function createExampleAccount(server: TestServer) {
    const user = await server.createUser({ tier: 'voice' });
    const { id: profileId, photoKey } = await createProfile(user);
    const creation = await insertApprovedCreation(user, profileId, {
        type: 'routine',
        pageTexts: ['Wet my hands.', 'Dry my hands.'],
    });
    const { body: share } = await user.api
        .post('/shares')
        .send({ id: randomUUID(), creationId: creation.id })
        .expect(201);
    const draftId = randomUUID();
    await user.api
        .post('/chat')
        .send({ creationId: draftId, messageId: randomUUID(), profileId, type: 'story', text: 'A haircut' })
        .expect(202);

    const ids = {
        profileId,
        photoKey,
        draftId,
        assistantMessageId: (await waitForCreation(user, draftId)).messages[1].id,
        creationId: creation.id,
        pageId: creation.pages[0].id,
        shareId: share.id,
        worldItemId: (await createWorldItem(user, profileId, { photoKeys: [photoKey] })).id,
        activityId: (await createActivity(user, profileId)).id,
        voiceId: (await insertClonedVoice(server, user)).id,
        videoKey: await uploadMedia(user, videoBytes),
        sampleKey: await uploadMedia(user, sampleBytes),
    };
    await server.waitForJobs();
    return { user, ids, creation, shareToken: share.token, unusedIds: [randomUUID(), randomUUID()] };
}
