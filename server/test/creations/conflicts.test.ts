import { describe, expect, it } from 'vitest';

import {
    buildEdit,
    buildPage,
    editCreation,
    requestApproval,
    saveEdit,
} from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpStory } from './setUpStory.js';

const EARLIER_TIME = '2020-01-01T10:00:00.000Z';
const LATER_TIME = '2020-01-01T11:00:00.000Z';

const server = await setUpTestServer();

/** Saves two edits that have the same base, and returns the response to the second. */
async function setUpConflict(storedOverrides = {}, incomingOverrides = {}) {
    const { user, story } = await setUpStory(server);
    const storedEdit = buildEdit(story, { title: 'Stored', ...storedOverrides });
    const incomingEdit = buildEdit(story, { title: 'Incoming', ...incomingOverrides });
    await saveEdit(user, story.id, storedEdit);
    return { user, story, storedEdit, incomingEdit, result: await saveEdit(user, story.id, incomingEdit) };
}

describe('a conflict', () => {
    it.each([
        [{ version: 3, updatedAt: EARLIER_TIME }, { updatedAt: LATER_TIME }, 'Stored', 'Incoming'],
        [{ updatedAt: LATER_TIME }, { version: 3, updatedAt: EARLIER_TIME }, 'Incoming', 'Stored'],
        [{ updatedAt: LATER_TIME }, { updatedAt: EARLIER_TIME }, 'Stored', 'Incoming'],
        [{ updatedAt: EARLIER_TIME }, { updatedAt: LATER_TIME }, 'Incoming', 'Stored'],
    ])('between %j and %j is won by %s', async (stored, incoming, expectedTitle, expectedCopyTitle) => {
        const { story, result } = await setUpConflict(stored, incoming);

        expect(result).toMatchObject({
            creation: { id: story.id, title: expectedTitle },
            conflictCopy: { title: expectedCopyTitle, conflictSourceId: story.id, countsAgainstQuota: false },
        });
    });

    it('caps updatedAt at server time', async () => {
        const { user, story } = await setUpStory(server);

        const creation = await editCreation(user, story, { updatedAt: '2999-01-01T00:00:00.000Z' });

        expect(Date.parse(creation.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    describe.each([
        ['incomingEdit', { version: 9 }, {}],
        ['storedEdit', {}, { version: 9 }],
    ] as const)('that %s loses', (loserName, stored, incoming) => {
        it('returns the same copy when the loser is replayed', async () => {
            const { user, story, result, ...edits } = await setUpConflict(stored, incoming);

            expect(await saveEdit(user, story.id, edits[loserName])).toEqual(result);
        });

        it('applies a later edit of the loser to the copy, which keeps its images', async () => {
            const { user, story, result, ...edits } = await setUpConflict(stored, incoming);
            const laterEdit = buildEdit(edits[loserName], {
                version: 20,
                pages: [...story.pages, buildPage({ text: 'The end.' })],
            });

            const { creation, conflictCopy } = await saveEdit(user, story.id, laterEdit);

            expect(creation).toEqual(result.creation);
            expect(conflictCopy?.pages).toMatchObject([...result.conflictCopy.pages, { text: 'The end.' }]);
        });
    });

    it('leaves a copy whose label is cleared by approval', async () => {
        const { user, result } = await setUpConflict();

        const response = await requestApproval(user, result.conflictCopy);

        expect(response.body).toMatchObject({ status: 'approved', conflictSourceId: null });
    });

    it('creates a new copy when the first one was deleted', async () => {
        const { user, story, incomingEdit, result } = await setUpConflict({ version: 9 });
        await user.api.delete(`/creations/${result.conflictCopy.id}`).expect(204);

        const laterResult = await saveEdit(user, story.id, buildEdit(incomingEdit, { title: 'Later' }));

        expect(laterResult).toMatchObject({
            creation: { title: 'Stored' },
            conflictCopy: { title: 'Later' },
        });
    });
});

it('ignores the replay of an edit that a later edit has replaced', async () => {
    const { user, story } = await setUpStory(server);
    const firstEdit = buildEdit(story, { title: 'First' });
    await saveEdit(user, story.id, firstEdit);
    await saveEdit(user, story.id, buildEdit(firstEdit, { title: 'Second' }));

    const result = await saveEdit(user, story.id, firstEdit);

    expect(result).toMatchObject({ creation: { title: 'Second' }, conflictCopy: null });
});

describe('edits of a deleted creation', () => {
    it('are kept in one copy', async () => {
        const { user, story } = await setUpStory(server);
        await user.api.delete(`/creations/${story.id}`).expect(204);
        const firstEdit = buildEdit(story, { title: 'First' });

        for (const edit of [firstEdit, firstEdit, buildEdit(firstEdit, { title: 'Second' })]) {
            await saveEdit(user, story.id, edit);
        }

        expect((await user.sync()).creations).toMatchObject([
            { title: 'Second', conflictSourceId: story.id, pages: story.pages.map(({ text }) => ({ text })) },
        ]);
    });

    it('are rejected when the profile was deleted', async () => {
        const { user, story } = await setUpStory(server);
        await user.api.delete(`/profiles/${story.profileId}`).expect(204);

        const response = await user.api.put(`/creations/${story.id}`).send(buildEdit(story));

        expect(response.body.code).toBe('record_deleted');
    });
});
