import { describe, expect, it, vi } from 'vitest';

import { pauseAiCalls, recordAiRequests } from '../support/aiRequests.js';
import {
    buildChatMessage,
    createDraftCreation,
    createGeneratedCreation,
    editPage,
    findCreation,
    waitForCreation,
} from '../support/creationFactories.js';
import { createProfile, createWorldItem } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildOutlineReply, QUESTION_REPLY } from './assistantFixtures.js';

const server = await setUpTestServer();

async function setUpChat(userOverrides = {}, profileOverrides = {}) {
    const user = await server.createUser(userOverrides);
    const profile = await createProfile(user, profileOverrides);
    const { creationId } = buildChatMessage(profile.id);

    function postMessage(overrides = {}) {
        return user.api.post('/chat').send(buildChatMessage(profile.id, { creationId, ...overrides }));
    }
    async function sendMessage(overrides = {}) {
        await postMessage(overrides).expect(202);
        return waitForCreation(user, creationId);
    }
    return { user, profile, creationId, postMessage, sendMessage };
}

describe('POST /chat', () => {
    it('answers the first message with one question and suggested answers', async () => {
        const { sendMessage } = await setUpChat();

        const creation = await sendMessage();

        expect(creation).toMatchObject({ status: 'drafting', title: 'Washing hands', pages: [] });
        expect(creation.messages).toMatchObject([
            { role: 'user', text: 'Washing hands' },
            {
                role: 'assistant',
                kind: 'question',
                suggestedAnswers: expect.arrayContaining([expect.any(String)]),
            },
        ]);
    });

    it('allows only an outline after the fourth question', async () => {
        const { sendMessage } = await setUpChat();
        vi.spyOn(server.dependencies.ai, 'completeChat').mockImplementation(async ({ data }) =>
            data.allowedReplyKinds.includes('question') ? QUESTION_REPLY : buildOutlineReply(),
        );

        const replyKinds = [];
        for (let messageCount = 0; messageCount < 5; messageCount += 1) {
            replyKinds.push((await sendMessage()).messages.at(-1)?.kind);
        }

        expect(replyKinds).toEqual(['question', 'question', 'question', 'question', 'outline']);
    });

    it('lets the outline decide the type of an auto request', async () => {
        const { sendMessage } = await setUpChat();

        const creation = await sendMessage({ type: 'auto', shouldSkipQuestions: true });

        expect(creation).toMatchObject({ type: 'routine', requestedType: 'auto' });
    });

    it('links "my dog" to the pet in the outline', async () => {
        const { user, profile, sendMessage } = await setUpChat();
        const dog = await createWorldItem(user, profile.id);

        const creation = await sendMessage({
            type: 'story',
            text: 'first day at new school with my dog',
            shouldSkipQuestions: true,
        });

        expect(creation.pages.flatMap((page) => page.mentionedWorldItemIds)).toContain(dog.id);
    });

    it('sends the profile and the message as JSON data', async () => {
        const { sendMessage } = await setUpChat({}, { pronouns: 'they/them', supportNotes: 'Uses cards' });
        const listRequests = recordAiRequests(server, 'chat');

        await sendMessage({ text: '  Say "hi"}\r\n\0then stop ' });

        const { profile, conversation } = JSON.parse(listRequests()[0].text);
        expect(profile).toEqual({
            name: 'Sam',
            pronouns: 'they/them',
            age: null,
            supportNotes: 'Uses cards',
        });
        expect(conversation).toEqual([{ role: 'user', text: 'Say "hi"}\nthen stop' }]);
    });

    it('stores and answers a replayed message once', async () => {
        const { profile, sendMessage } = await setUpChat();
        const { messageId } = buildChatMessage(profile.id);
        await sendMessage({ messageId });

        const creation = await sendMessage({ messageId });

        expect(creation.messages).toHaveLength(2);
    });

    it('answers two consecutive messages with one reply', async () => {
        const { user, creationId, postMessage } = await setUpChat();
        const chatCalls = pauseAiCalls(server, 'completeChat');
        await postMessage();
        await chatCalls.waitForCalls();

        await postMessage({ text: 'At school' });
        chatCalls.resume();
        await server.waitForJobs();

        const { messages } = await waitForCreation(user, creationId);
        expect(messages.map((message) => message.role)).toEqual(['user', 'user', 'assistant']);
    });

    it('truncates the title at a code point boundary', async () => {
        const { sendMessage } = await setUpChat();

        const creation = await sendMessage({ text: '🦷'.repeat(2000) });

        expect(creation.title).toBe('🦷'.repeat(100));
    });

    it.each([
        ['a blank message', ' \r\n'],
        ['2,001 characters', 'a'.repeat(2001)],
    ])('rejects %s', async (_description, text) => {
        const { postMessage } = await setUpChat();

        const response = await postMessage({ text }).expect(400);

        expect(response.body.fieldErrors).toHaveProperty('text');
    });

    it('creates nothing without AI consent', async () => {
        const { user, postMessage } = await setUpChat({ hasAiConsent: false });

        const response = await postMessage().expect(403);

        expect(response.body.code).toBe('ai_consent_required');
        expect((await user.sync()).creations).toEqual([]);
    });

    it('drafts an outline when the free quota is exhausted', async () => {
        const { sendMessage } = await setUpChat({ freeCreationsUsed: 5 });

        const creation = await sendMessage({ shouldSkipQuestions: true });

        expect(creation.messages.at(-1)?.kind).toBe('outline');
    });

    it('rejects a message once generation has started', async () => {
        const { user, postMessage } = await setUpChat();
        const creation = await createGeneratedCreation(user);

        const response = await postMessage({ creationId: creation.id }).expect(409);

        expect(response.body.code).toBe('invalid_status');
    });

    it('does not recreate a deleted creation', async () => {
        const { user, creationId, postMessage, sendMessage } = await setUpChat();
        await sendMessage();
        await user.api.delete(`/creations/${creationId}`).expect(204);

        const response = await postMessage().expect(410);

        expect(response.body.code).toBe('record_deleted');
    });
});

describe('outline revision', () => {
    it('keeps the id and outfit override of an unchanged page', async () => {
        const { user, sendMessage } = await setUpChat();
        const outline = await sendMessage({ shouldSkipQuestions: true });
        const [page] = (await editPage(user, outline, 0, { outfitOverride: 'pajamas' })).pages;
        vi.spyOn(server.dependencies.ai, 'completeChat').mockResolvedValue(
            buildOutlineReply(['I stand up.', page.text]),
        );

        const revision = await sendMessage({ text: 'Start with standing up' });

        expect(revision.pages).toMatchObject([
            { text: 'I stand up.' },
            { id: page.id, outfitOverride: 'pajamas' },
        ]);
    });

    it('keeps an edit that was saved while the assistant was writing', async () => {
        const { user, creationId, postMessage, sendMessage } = await setUpChat();
        const outline = await sendMessage({ shouldSkipQuestions: true });
        const chatCalls = pauseAiCalls(server, 'completeChat');
        await postMessage({ text: 'Make it shorter' });
        await chatCalls.waitForCalls();

        await editPage(user, outline, 0, { text: 'I find the blue sink.' });
        chatCalls.resume();

        expect((await waitForCreation(user, creationId)).pages[0].text).toBe('I find the blue sink.');
    });

    it('is discarded when generation starts first', async () => {
        const { user, postMessage } = await setUpChat();
        const draft = await createDraftCreation(user);
        const chatCalls = pauseAiCalls(server, 'completeChat');
        await postMessage({ creationId: draft.id, text: 'Make it shorter' });
        await chatCalls.waitForCalls();

        await user.api.post(`/creations/${draft.id}/generate`).expect(202);
        chatCalls.resume();
        await server.waitForJobs();

        expect(await findCreation(user, draft.id)).toMatchObject({
            editId: draft.editId,
            replyState: 'idle',
        });
    });
});

describe('assistant failures', () => {
    it.each(['refusal', 'rate_limit', 'server_error', 'malformed'] as const)(
        'sets replyState to failed after %s',
        async (fault) => {
            const { sendMessage } = await setUpChat();
            server.fakeAi.addFault({ capability: 'chat', fault });

            const creation = await sendMessage();

            expect(creation).toMatchObject({ replyState: 'failed', messages: [{ role: 'user' }] });
        },
    );

    it('repairs one malformed reply', async () => {
        const { sendMessage } = await setUpChat();
        server.fakeAi.addFault({ capability: 'chat', fault: 'malformed', count: 1 });

        const creation = await sendMessage();

        expect(creation.messages.at(-1)?.kind).toBe('question');
    });

    it('answers after POST /creations/:id/reply', async () => {
        const { user, creationId, sendMessage } = await setUpChat();
        server.fakeAi.addFault({ capability: 'chat', fault: 'server_error', count: 1 });
        await sendMessage();

        await user.api.post(`/creations/${creationId}/reply`).expect(202);

        expect((await waitForCreation(user, creationId)).messages.at(-1)?.kind).toBe('question');
    });
});
