import {
    buildApprovedCreation,
    buildCreation,
    buildPlanDay,
    buildWorldItem,
} from '@/__tests__/support/factories';
import { listProfilePictures, searchPictures } from '@/domain/plan/activityPictures';
import { listRecentActivities } from '@/domain/plan/planReuse';
import { summarizePlan } from '@/domain/plan/planSummary';

const COMPLETED_AT = '2026-01-05T08:00:00.000Z';

describe('the summary of a plan', () => {
    const { activities } = buildPlanDay({
        activities: [
            { title: 'Breakfast', completedAt: COMPLETED_AT },
            { title: 'School' },
            { title: 'Swimming', isCanceled: true },
            { title: 'Dinner' },
        ],
    });

    it('does not count a canceled activity', () => {
        expect(summarizePlan(activities)).toMatchObject({ completedCount: 1, totalCount: 3 });
    });

    it('skips a canceled activity to find the next one', () => {
        expect(summarizePlan(activities).nextActivity?.title).toBe('Dinner');
    });
});

describe('recent activities', () => {
    it('offer the latest version of each title once', () => {
        const planDays = [
            buildPlanDay({ date: '2026-01-05', activities: [{ title: 'swim', time: '15:00' }] }),
            buildPlanDay({ date: '2026-01-06', activities: [{ title: 'Swim', time: '16:00' }] }),
        ];

        expect(listRecentActivities(planDays, '2026-01-07')).toMatchObject([
            { title: 'Swim', time: '16:00' },
        ]);
    });

    it('put the titles that the day already has last', () => {
        const planDays = [
            buildPlanDay({ date: '2026-01-05', activities: [{ title: 'Breakfast' }, { title: 'School' }] }),
            buildPlanDay({ date: '2026-01-06', activities: [{ title: 'Breakfast' }] }),
        ];

        expect(listRecentActivities(planDays, '2026-01-06')).toMatchObject([
            { title: 'School' },
            { title: 'Breakfast' },
        ]);
    });
});

describe('the pictures of a profile', () => {
    it('leave out pages that are not approved', () => {
        expect(listProfilePictures([], [buildCreation()])).toEqual([]);
    });

    it("list a duplicate's pictures once", () => {
        const creation = buildApprovedCreation();

        expect(listProfilePictures([], [creation, { ...creation, id: 'copy' }])).toHaveLength(
            creation.pages.length,
        );
    });

    it.each([
        ['  ZOE ', 'Zoë'],
        ['cat', 'Zoë'],
        ['dentist chair', 'I sit in the big chair.'],
    ])('match the query %p', (query, expectedLabel) => {
        const pictures = listProfilePictures(
            [buildWorldItem({ label: 'Zoë', relation: 'cat' })],
            [buildApprovedCreation({ title: 'Dentist', pages: [{ text: 'I sit in the big chair.' }, {}] })],
        );

        expect(searchPictures(pictures, query)).toMatchObject([{ label: expectedLabel }]);
    });
});
