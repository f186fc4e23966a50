import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildChatMessage, buildEdit, createApprovedCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildVoiceRequest, createClonedVoice } from '../voices/voiceFactories.js';

const server = await setUpTestServer();

const otherUser = await server.createUser({ tier: 'voice' });
const other = await createApprovedCreation(otherUser);
const otherVoiceId = await createClonedVoice(server, otherUser);
const otherReport = { id: randomUUID(), creationId: other.id, pageId: other.pages[0].id, reason: 'other' };
await otherUser.api.post('/reports').send(otherReport).expect(202);

const user = await server.createUser({ tier: 'voice' });
const own = await createApprovedCreation(user);

it.each([
    ['creation', 'post', '/chat', buildChatMessage(own.profileId, { creationId: other.id })],
    ['message', 'post', '/chat', buildChatMessage(own.profileId, { messageId: other.messages[0].id })],
    ['page', 'put', `/creations/${own.id}`, buildEdit(own, { pages: other.pages })],
    ['duplicate', 'post', `/creations/${own.id}/duplicate`, { id: other.id }],
    ['voice', 'post', '/voices', { ...(await buildVoiceRequest(user)), id: otherVoiceId }],
    ['report', 'post', '/reports', { ...otherReport, creationId: own.id, pageId: own.pages[0].id }],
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
