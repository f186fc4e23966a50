import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildChatMessage, buildEdit, createApprovedCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildVoiceRequest, createClonedVoice } from '../voices/voiceFactories.js';

const server = await setUpTestServer();

const otherUser = await server.createUser({ tier: 'voice' });
const otherCreation = await createApprovedCreation(otherUser);
const otherVoiceId = await createClonedVoice(server, otherUser);
const otherReport = {
    id: randomUUID(),
    creationId: otherCreation.id,
    pageId: otherCreation.pages[0].id,
    reason: 'other',
};
await otherUser.api.post('/reports').send(otherReport).expect(202);

const user = await server.createUser({ tier: 'voice' });
const ownCreation = await createApprovedCreation(user);

it.each([
    ['creation', 'post', '/chat', buildChatMessage(ownCreation.profileId, { creationId: otherCreation.id })],
    [
        'message',
        'post',
        '/chat',
        buildChatMessage(ownCreation.profileId, { messageId: otherCreation.messages[0].id }),
    ],
    ['page', 'put', `/creations/${ownCreation.id}`, buildEdit(ownCreation, { pages: otherCreation.pages })],
    ['duplicate', 'post', `/creations/${ownCreation.id}/duplicate`, { id: otherCreation.id }],
    ['voice', 'post', '/voices', { ...(await buildVoiceRequest(user)), id: otherVoiceId }],
    [
        'report',
        'post',
        '/reports',
        { ...otherReport, creationId: ownCreation.id, pageId: ownCreation.pages[0].id },
    ],
] as const)(
    'rejects a new %s whose id belongs to another account',
    async (_recordName, method, path, body) => {
        const response = await user.api[method](path).send(body);

        expect(response.body).toMatchObject({
            code: 'not_found',
            message: expect.not.stringContaining('route'),
        });
    },
);
