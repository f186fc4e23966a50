import * as fc from 'fast-check';

import { getActivities } from '@/__tests__/support/activities';
import { TODAY } from '@/__tests__/support/clock';
import {
    buildApprovedCreation,
    buildClonedVoice,
    buildCreation,
    buildDraftCreation,
    buildPlanDay,
    buildProfile,
    buildShare,
    buildUser,
    buildWorldItem,
    getStockVoiceId,
    PROFILE_ID,
} from '@/__tests__/support/factories';
import { createTestServer } from '@/__tests__/support/testPhone';
import type { Records } from '@/dev/memoryServer/recordStore';
import type { AccountData } from '@/domain/accountData';
import type { Activity, Creation, PageEdit } from '@/domain/records';
import { applyWrite } from '@/domain/writes/applyWrites';
import type { Write } from '@/domain/writes/writeSchema';

const TIMESTAMP = '2027-01-11T09:00:00.000Z';
const DAY = { profileId: PROFILE_ID, date: TODAY };
const creationId = 'creation-1';

function applyWrites(records: Records, ...writes: Write[]): AccountData {
    return writes.reduce(
        (data, write) => applyWrite(data, write, TIMESTAMP),
        createTestServer(records).getData(),
    );
}

function buildSave(creation: Creation, pages: Pick<PageEdit, 'id' | 'text'>[]): Write {
    const edits = pages.map((page) => ({ ...page, sceneDescription: '', outfitOverride: null }));
    return {
        type: 'saveCreation',
        creationId,
        body: { ...creation, editId: 'new-edit', baseEditId: creation.editId, pages: edits },
    };
}

describe('creation writes', () => {
    const approved = buildApprovedCreation({
        id: creationId,
        pages: [
            { id: 'first', text: 'One.' },
            { id: 'second', text: 'Two.' },
        ],
    });

    it('leave the approved content in use when an approved creation is edited', () => {
        const data = applyWrites(
            { creations: [approved] },
            buildSave(approved, [{ id: 'first', text: 'Half' }]),
        );

        expect(data.creations[creationId]).toMatchObject({
            status: 'ready_for_review',
            approvedContent: approved.approvedContent,
        });
    });

    it('remove the audio of a page only when its text changes', () => {
        const save = buildSave(approved, [
            { id: 'second', text: 'Two.' },
            { id: 'first', text: 'Changed.' },
        ]);

        const data = applyWrites({ creations: [approved] }, save);

        expect(data.creations[creationId]?.pages.map(({ audioKey }) => audioKey)).toEqual([
            approved.pages[1]?.audioKey,
            null,
        ]);
    });

    it.each([
        ['nothing', 'seen', {}, 'approved'],
        ['the text', 'unseen', {}, 'ready_for_review'],
        ['a picture', 'seen', { imageKey: 'unseen' }, 'ready_for_review'],
        ['a video', 'seen', { videoKey: 'unseen' }, 'ready_for_review'],
    ])('decide an approval when %s changed after the review', (_change, editId, page, expectedStatus) => {
        const creation = buildCreation({ id: creationId, editId, pages: [{ imageKey: 'seen', ...page }] });
        const body = { editId: 'seen', imageKeys: ['seen'], videoKeys: [null] };

        const data = applyWrites({ creations: [creation] }, { type: 'approveCreation', creationId, body });

        expect(data.creations[creationId]?.status).toBe(expectedStatus);
    });

    it.each<[string, Records, Write, number]>([
        [
            'a generation',
            { creations: [buildDraftCreation({ id: creationId })] },
            { type: 'generateCreation', creationId },
            1,
        ],
        [
            'a paid generation',
            { user: buildUser({ tier: 'standard' }), creations: [buildDraftCreation({ id: creationId })] },
            { type: 'generateCreation', creationId },
            0,
        ],
        [
            'the retry of a failed generation',
            { creations: [buildCreation({ id: creationId, status: 'failed' })] },
            { type: 'generateCreation', creationId },
            0,
        ],
        [
            'a regenerated page',
            { creations: [approved] },
            { type: 'requestPageImage', creationId, pageId: 'first' },
            0,
        ],
        [
            "a copy's first picture",
            { creations: [{ ...approved, countsAgainstQuota: false }] },
            { type: 'requestPageImage', creationId, pageId: 'first' },
            1,
        ],
    ])(
        'count the free creations used by %s, also when applied twice',
        (_name, records, write, expectedCount) => {
            expect(applyWrites(records, write, write).user?.freeCreationsUsed).toBe(expectedCount);
        },
    );

    it('do not wait for a reply to a message that a sync already delivered', () => {
        const creation = buildDraftCreation({
            id: creationId,
            messages: [{ id: 'message-1' }, { role: 'assistant' }],
        });
        const body = {
            creationId,
            messageId: 'message-1',
            profileId: PROFILE_ID,
            type: 'story',
            text: 'Hello',
        } as const;

        const data = applyWrites({ creations: [creation] }, { type: 'sendChatMessage', creationId, body });

        expect(data.creations[creationId]).toEqual(creation);
    });

    it('keep the title and picture of an activity whose creation is deleted', () => {
        const planDay = buildPlanDay({
            ...DAY,
            activities: [{ creationId, title: 'Dentist', imageKey: 'cover' }],
        });

        const data = applyWrites(
            { creations: [approved], planDays: [planDay] },
            { type: 'deleteCreation', creationId },
        );

        expect(getActivities(data)).toMatchObject([
            { creationId: null, title: 'Dentist', imageKey: 'cover' },
        ]);
    });
});

describe('account writes', () => {
    it('remove everything that belongs to a deleted profile', () => {
        const records = {
            profiles: [buildProfile()],
            worldItems: [buildWorldItem()],
            creations: [buildCreation({ id: creationId })],
            planDays: [buildPlanDay()],
            shares: [buildShare({ creationId })],
        };

        expect(applyWrites(records, { type: 'deleteProfile', profileId: PROFILE_ID })).toEqual(
            applyWrites({}),
        );
    });

    it.each<[Write, string]>([
        [{ type: 'applyVoice', voiceId: 'other-voice' }, 'other-voice'],
        [{ type: 'deleteVoice', voiceId: 'cloned' }, getStockVoiceId(0)],
    ])('make profiles and creations inherit the default voice after %j', (write, expectedVoiceId) => {
        const records = {
            user: buildUser({ defaultVoiceId: 'cloned' }),
            voices: [buildClonedVoice({ id: 'cloned' })],
            profiles: [buildProfile({ defaultVoiceId: 'cloned' })],
            creations: [buildCreation({ id: creationId, voiceId: 'cloned' })],
        };

        expect(applyWrites(records, write)).toMatchObject({
            user: { defaultVoiceId: expectedVoiceId },
            profiles: { [PROFILE_ID]: { defaultVoiceId: null } },
            creations: { [creationId]: { voiceId: null } },
        });
    });
});

describe('plan writes', () => {
    const done = { completedAt: TIMESTAMP };
    const canceled = { isCanceled: true };

    it.each<[Partial<Activity>[], string[]]>([
        [
            [{}, {}, {}],
            ['current', 'locked', 'locked'],
        ],
        [
            [done, {}, done],
            ['done', 'current', 'done'],
        ],
        [
            [canceled, {}, canceled],
            ['done', 'current', 'locked'],
        ],
        [
            [done, canceled],
            ['done', 'done'],
        ],
    ])('derive the states of %j', (activities, expectedStates) => {
        const data = applyWrites(
            { planDays: [buildPlanDay({ ...DAY, activities })] },
            { type: 'reorderActivities', ...DAY, body: { activityIds: [] } },
        );

        expect(getActivities(data).map(({ state }) => state)).toEqual(expectedStates);
    });

    it('keep activities that are missing from a new order at the end', () => {
        const planDay = buildPlanDay({ ...DAY, activities: ['a', 'b', 'c', 'd'].map((id) => ({ id })) });

        const data = applyWrites(
            { planDays: [planDay] },
            { type: 'reorderActivities', ...DAY, body: { activityIds: ['d', 'deleted', 'b'] } },
        );

        expect(getActivities(data).map(({ id }) => id)).toEqual(['d', 'b', 'a', 'c']);
    });

    const ids = ['a', 'b', 'c', 'd', 'e'];
    const writeArbitrary = fc
        .tuple(fc.constantFrom(...ids), fc.boolean(), fc.shuffledSubarray(ids))
        .chain(([activityId, flag, activityIds]) =>
            fc.constantFrom<Write>(
                { type: 'saveActivity', ...DAY, activityId, content: { title: 'Swim' } },
                { type: 'saveActivity', ...DAY, activityId, content: { title: 'Swim', isCanceled: flag } },
                { type: 'deleteActivity', ...DAY, activityId },
                {
                    type: 'setActivityCompletion',
                    ...DAY,
                    activityId,
                    body: { completedAt: TIMESTAMP, isSkipped: flag },
                },
                { type: 'setActivityCompletion', ...DAY, activityId, body: { completedAt: null } },
                { type: 'reorderActivities', ...DAY, body: { activityIds } },
                { type: 'resetPlanDay', ...DAY },
                {
                    type: 'addActivities',
                    ...DAY,
                    body: {
                        activities: [{ id: activityId, title: 'Run' }],
                        replacedActivityIds: activityIds,
                    },
                },
            ),
        );

    it('always leave exactly one current activity in an unfinished plan, and none in a finished one', () => {
        const property = fc.property(fc.array(writeArbitrary, { maxLength: 40, size: 'max' }), (writes) => {
            const activities = getActivities(applyWrites({}, ...writes));

            const openActivities = activities.filter(
                ({ completedAt, isCanceled }) => completedAt === null && !isCanceled,
            );
            expect(activities.filter(({ state }) => state === 'current')).toEqual(openActivities.slice(0, 1));
        });

        fc.assert(property, { seed: 20270111, numRuns: 300 });
    });
});
