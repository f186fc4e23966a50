import { screen } from '@testing-library/react-native';

import { renderPlan } from '@/__tests__/plan/renderPlan';
import { getServerActivities, getServerTitles } from '@/__tests__/support/activities';
import { TODAY } from '@/__tests__/support/clock';
import {
    buildApprovedCreation,
    buildCreation,
    buildPlanDay,
    buildProfile,
    buildWorldItem,
} from '@/__tests__/support/factories';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import type { RenderAppOptions } from '@/__tests__/support/renderApp';
import { shiftDate } from '@/domain/plan/planDates';
import limits from '@/generated/limits.json';

jest.mock('@/native/permissions', () => ({ requestPermission: async () => true }));
jest.mock('@/native/photoPicker', () => ({ pickPhoto: async () => 'file:///cache/photo.jpg' }));

const YESTERDAY = shiftDate(TODAY, -1);

async function openNewActivity(options: RenderAppOptions = {}) {
    const app = await renderPlan([], options);
    await pressButton('Add an activity');
    return app;
}

async function fillOption(optionNumber: number, title: string) {
    await enterText(`Option ${optionNumber}`, title);
    await pressButton(`Picture of option ${optionNumber}`);
    await pressButton('Take a photo');
}

describe('a free-text activity', () => {
    it('appears in the plan while offline', async () => {
        await openNewActivity({ isOnline: false });
        await enterText('Title', '  Eat breakfast ');

        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Eat breakfast' })).toBeOnTheScreen();
    });

    it('is saved on the selected date', async () => {
        const app = await openNewActivity({ url: `/plan?date=${YESTERDAY}` });
        await enterText('Title', 'Swim');

        await pressButton('Save');

        expect(getServerTitles(app, YESTERDAY)).toEqual(['Swim']);
    });

    it.each([
        ['   ', 'A title is required.'],
        ['a'.repeat(101), 'Use 100 characters or fewer.'],
    ])('rejects the title %p', async (title, expectedMessage) => {
        await openNewActivity();
        await enterText('Title', title);

        await pressButton('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('is saved with its time and timer', async () => {
        const app = await openNewActivity();
        await enterText('Title', 'Swim');
        await pressButton('Any time');
        await enterText('Time of day', '15:30');
        await pressButton('No timer');
        await pressControl('radio', '10 min');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([{ time: '15:30', timerSeconds: 600 }]);
    });

    it("takes a world item's photo as its picture", async () => {
        const biscuit = buildWorldItem({ label: 'Biscuit' });
        const app = await openNewActivity({ worldItems: [biscuit] });
        await enterText('Title', 'Walk');
        await pressButton('Picture');
        await pressButton('Biscuit');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([{ imageKey: biscuit.photoKeys[0] }]);
    });

    it('loses the time and picture that are removed from it', async () => {
        const app = await renderPlan([{ id: 'swim', time: '15:30', imageKey: 'picture' }], {
            url: '/activities/swim',
        });
        await pressButton('Remove time');
        await pressButton('Picture');
        await pressButton('Remove picture');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([{ id: 'swim', time: null, imageKey: null }]);
    });

    it('asks before typed text is discarded', async () => {
        await openNewActivity();
        await enterText('Title', 'Swim');

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('cannot be added to a full day', async () => {
        await renderPlan(
            Array.from({ length: limits.activityMaxCount }, () => ({})),
            { url: '/activities/new' },
        );

        expect(screen.getByText('A day can have up to 50 activities.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });
});

describe('a linked activity', () => {
    it('stores the approved title and first picture of its creation', async () => {
        const creation = {
            ...buildApprovedCreation({ title: 'Brush my teeth' }),
            title: 'An unapproved edit',
        };
        const app = await openNewActivity({ creations: [creation] });
        await pressControl('radio', 'Story or routine');
        await pressButton('Brush my teeth');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([
            { creationId: creation.id, title: 'Brush my teeth', imageKey: creation.pages[0].imageKey },
        ]);
    });

    it("is offered neither a draft nor another profile's creation", async () => {
        await openNewActivity({
            profiles: [buildProfile(), buildProfile({ id: 'other' })],
            creations: [buildCreation(), buildApprovedCreation({ profileId: 'other' })],
        });

        await pressControl('radio', 'Story or routine');

        expect(screen.getByText('Nothing approved yet')).toBeOnTheScreen();
    });

    it('needs a creation', async () => {
        await openNewActivity();
        await pressControl('radio', 'Story or routine');
        await pressButton('Close');

        await pressButton('Save');

        expect(screen.getByText('Choose which story or routine opens.')).toBeOnTheScreen();
    });

    it('is unlinked when it becomes a free-text activity', async () => {
        const creation = buildApprovedCreation();
        const app = await renderPlan([{ id: 'story', creationId: creation.id }], {
            url: '/activities/story',
            creations: [creation],
        });
        await pressControl('radio', 'Activity');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([{ creationId: null }]);
    });
});

describe('the creation picker with 500 creations', () => {
    beforeEach(async () => {
        const pages = [{ imageKey: 'picture', audioKey: null }];
        await openNewActivity({
            creations: Array.from({ length: 500 }, (_, index) =>
                buildApprovedCreation({ title: `Story ${index}`, pages }),
            ),
        });
        await pressControl('radio', 'Story or routine');
    });

    it('renders one page of them', () => {
        expect(screen.getAllByText(/^Story \d+$/)).toHaveLength(18);
    });

    it('searches all of them', async () => {
        await enterText('Search', '499');

        expect(screen.getByText(/^Story \d+$/)).toHaveTextContent('Story 499');
    });
});

describe('a choice', () => {
    it('is saved with its pictured options', async () => {
        const app = await openNewActivity();
        await pressControl('radio', 'Choice');
        await enterText('Title', 'Snack');
        await fillOption(1, 'Apple');
        await fillOption(2, 'Pear');

        await pressButton('Save');

        expect(getServerActivities(app)[0].choiceOptions).toMatchObject([
            { title: 'Apple', imageKey: expect.any(String) },
            { title: 'Pear', imageKey: expect.any(String) },
        ]);
    });

    it('needs a picture for each option', async () => {
        await openNewActivity();
        await pressControl('radio', 'Choice');
        await pressButton('Add a third option');

        await pressButton('Save');

        expect(screen.getAllByText('A picture is required.')).toHaveLength(3);
    });

    it('keeps the chosen option when another option is removed', async () => {
        const [apple, pear, plum] = ['apple', 'pear', 'plum'].map((id) => ({ id, title: id, imageKey: id }));
        const app = await renderPlan(
            [{ id: 'snack', choiceOptions: [apple, pear, plum], chosenOptionId: 'plum' }],
            { url: '/activities/snack' },
        );
        await pressButton('Remove option 2');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([
            { choiceOptions: [apple, plum], chosenOptionId: 'plum' },
        ]);
    });
});

describe('a recent activity', () => {
    const planDays = [
        buildPlanDay({ date: YESTERDAY, activities: [{ title: 'Park', time: '09:00', imageKey: 'park' }] }),
    ];

    it('is added with one tap', async () => {
        const app = await openNewActivity({ planDays });

        await pressButton('Add Park');

        expect(getServerActivities(app)).toMatchObject([{ title: 'Park', time: '09:00', imageKey: 'park' }]);
    });

    it('takes the time of the activity that it replaces', async () => {
        const app = await renderPlan([{ title: 'Swimming', time: '15:30' }], { planDays });
        await pressButton('Swimming');
        await pressButton('Replace');

        await pressButton('Add Park');

        expect(getServerActivities(app)).toMatchObject([{ title: 'Park', time: '15:30' }]);
    });
});

describe('a replacement', () => {
    it('keeps the position, title and picture of the canceled activity that it replaces', async () => {
        const app = await renderPlan([
            { title: 'Swimming', imageKey: 'pool', isCanceled: true },
            { title: 'Dinner' },
        ]);
        await pressButton('Swimming');
        await pressButton('Replace');
        await enterText('Title', 'Library');

        await pressButton('Save');

        expect(getServerActivities(app)).toMatchObject([
            {
                title: 'Library',
                imageKey: null,
                isCanceled: false,
                replacedActivity: { title: 'Swimming', imageKey: 'pool' },
            },
            { title: 'Dinner' },
        ]);
    });
});
