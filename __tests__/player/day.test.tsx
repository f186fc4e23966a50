import { screen } from '@testing-library/react-native';

import { getServerActivities } from '@/__tests__/support/activities';
import { setAppState } from '@/__tests__/support/device';
import {
    buildApprovedCreation,
    buildCreation,
    buildPlanDay,
    buildProfile,
} from '@/__tests__/support/factories';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import type { TestApp } from '@/__tests__/support/renderApp';
import type { Activity } from '@/domain/records';

import {
    advanceTime,
    buildProfileWithSettings,
    buildRoutine,
    exitPlayerMode,
    getButton,
    getSpokenTexts,
    pressButtons,
    renderPlanPlayer,
    setUpPlayerTests,
} from './playerSupport';

jest.mock('expo-speech');

setUpPlayerTests();

const activities = [{ title: 'Breakfast' }, { title: 'School' }, { title: 'Park' }];
const routine = buildRoutine();
const linkedActivities = [{ title: 'Wash', creationId: routine.id }, { title: 'Lunch' }];

function expectCurrentActivity(title: string): void {
    expect(screen.getByLabelText(`Now: ${title}`)).toBeOnTheScreen();
}

describe('the day', () => {
    it('plays to its completion with every optional field of the plan and the profile empty', async () => {
        await renderPlanPlayer(activities);

        await pressButtons('Done', 'Done', 'Done');

        expect(screen.getByText('My Monday is finished.')).toBeOnTheScreen();
    });

    it('reads each activity aloud, also on the free tier', async () => {
        await renderPlanPlayer(activities);

        await pressButtons('Done', 'Done', 'Done');

        expect(getSpokenTexts()).toEqual(['Breakfast', 'School', 'Park', 'All done, Maya']);
    });

    it('has its own state when it is empty', async () => {
        await renderPlanPlayer([]);

        expect(screen.getByText('Nothing is planned')).toBeOnTheScreen();
    });

    it('reads a locked activity aloud without unlocking it', async () => {
        await renderPlanPlayer(activities);

        await pressButtons('Later: Park, locked');

        expect(getSpokenTexts()).toContain('Later: Park');
        expectCurrentActivity('Breakfast');
    });

    it('advances on Done while the server has not answered', async () => {
        const app = await renderPlanPlayer(activities);
        app.server.holdResponses('PUT /activities/{id}/completion');

        await pressButtons('Done');

        expectCurrentActivity('School');
    });

    it('undoes only the last Done', async () => {
        await renderPlanPlayer(activities);

        await pressButtons('Done', 'Done', 'Undo');

        expectCurrentActivity('School');
        expect(getButton('Undo')).toBeDisabled();
    });

    it("hides what the profile's day visibility excludes", async () => {
        await renderPlanPlayer(activities, {
            profiles: [buildProfileWithSettings({ dayVisibility: 'now_and_next' })],
        });

        expect(screen.getByText('School')).toBeOnTheScreen();
        expect(screen.queryByText('Park')).not.toBeOnTheScreen();
    });

    it('does not offer Not now by default', async () => {
        await renderPlanPlayer(activities);

        expect(screen.queryByRole('button', { name: 'Not now' })).not.toBeOnTheScreen();
    });

    it('records Not now as skipped and moves on', async () => {
        const app = await renderPlanPlayer(activities, {
            profiles: [buildProfileWithSettings({ canSkipActivities: true })],
        });

        await pressButtons('Not now');

        expect(getServerActivities(app)).toMatchObject([{ isSkipped: true }, { state: 'current' }, {}]);
    });
});

describe('a linked activity', () => {
    it('is completed by finishing its routine', async () => {
        await renderPlanPlayer(linkedActivities, { creations: [routine] });

        await pressButtons('Start', 'Done', 'Done', 'Done', 'Back to my day');

        expectCurrentActivity('Lunch');
    });

    it('ignores a repeated tap that lands on the next screen', async () => {
        await renderPlanPlayer(linkedActivities, { creations: [routine] });

        await pressButton('Start');
        await pressButton('Done');

        expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });

    it('reopens at its last step after an undo', async () => {
        await renderPlanPlayer(linkedActivities, { creations: [routine] });

        await pressButtons('Start', 'Done', 'Done', 'Done', 'Back to my day', 'Undo', 'Start');

        expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
    });

    it('does not share its step with another activity of the same routine', async () => {
        await renderPlanPlayer([linkedActivities[0], linkedActivities[0]], { creations: [routine] });

        await pressButtons('Start', 'Done', 'Done', 'Done', 'Back to my day', 'Start');

        expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });

    it('is completed by its open routine after the creation is deleted', async () => {
        const app = await renderPlanPlayer(linkedActivities, { creations: [routine] });
        await pressButtons('Start');
        const unlinkedActivities = getServerActivities(app).map((activity) => ({
            ...activity,
            creationId: null,
        }));

        await app.pushRecords({
            deletions: [{ recordType: 'creation', id: routine.id }],
            planDays: [buildPlanDay({ activities: unlinkedActivities })],
        });
        await pressButtons('Done', 'Done', 'Done', 'Back to my day');

        expectCurrentActivity('Lunch');
    });

    it('sends no completion when it is deleted during its routine', async () => {
        const app = await renderPlanPlayer(linkedActivities, { creations: [routine] });
        await pressButtons('Start');

        await app.pushRecords({ planDays: [buildPlanDay()] });
        await pressButtons('Done', 'Done', 'Done');

        expect(app.server.getRequests('PUT /activities/{id}/completion')).toEqual([]);
    });

    it('begins at its first step after the creator resets the day', async () => {
        await renderPlanPlayer([{ title: 'Breakfast' }, ...linkedActivities], { creations: [routine] });
        await pressButtons('Done', 'Start', 'Done');
        await exitPlayerMode();
        await pressControl('tab', 'Plan');

        await pressButtons('Day options', 'Reset the day', 'Reset');
        await pressButtons('Start', 'Got it', 'Done', 'Start');

        expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });

    it('can be completed with Done after its creation is deleted', async () => {
        const app = await renderPlanPlayer(linkedActivities, { creations: [routine] });

        await app.pushRecords({ deletions: [{ recordType: 'creation', id: routine.id }] });
        await pressButtons('Done');

        expect(getButton('Finished: Wash')).toBeOnTheScreen();
    });
});

describe('a choice', () => {
    const choiceOptions = ['Drawing', 'Music'].map((title) => ({
        id: crypto.randomUUID(),
        title,
        imageKey: null,
    }));
    const choice = { title: 'Free time', choiceOptions };

    it('says the options and then the chosen one', async () => {
        await renderPlanPlayer([choice]);

        await pressButtons('Music');

        expect(getSpokenTexts()).toEqual(['Free time. I can choose: Drawing, or Music.', 'Music']);
    });

    it('sends the chosen option to the server', async () => {
        const app = await renderPlanPlayer([choice]);

        await pressButtons('Music');

        expect(getServerActivities(app)).toMatchObject([{ chosenOptionId: choiceOptions[1].id }]);
    });

    it('can be changed with Undo', async () => {
        await renderPlanPlayer([choice]);

        await pressButtons('Music', 'Undo', 'Drawing');

        expectCurrentActivity('Drawing');
    });
});

describe('a change of plan', () => {
    const canceledActivity = { title: 'Swimming', isCanceled: true };

    it.each([
        ['canceled', [canceledActivity, { title: 'Library' }]],
        ['replaced', [{ title: 'Library', replacedActivity: { title: 'Swimming', imageKey: null } }]],
    ])('shows and says that an activity was %s', async (_description, changedActivities) => {
        await renderPlanPlayer(changedActivities);

        expect(screen.getByTestId('crossed-out-picture')).toBeOnTheScreen();
        expect(getSpokenTexts()).toEqual(['The plan has changed. Not today: Swimming. Now: Library']);
    });

    async function replaceFirstActivity(app: TestApp, replacement: Partial<Activity>): Promise<void> {
        const [{ id, title, imageKey }] = getServerActivities(app);
        const activity = { id, replacedActivity: { title, imageKey }, ...replacement };
        await app.pushRecords({ planDays: [buildPlanDay({ activities: [activity] })] });
    }

    it('is not completed by the routine of the activity that it replaced', async () => {
        const app = await renderPlanPlayer(linkedActivities, { creations: [routine] });
        await pressButtons('Start', 'Done');

        await replaceFirstActivity(app, { title: 'Library' });
        await pressButtons('Done', 'Done', 'Back to my day');

        expectCurrentActivity('Library');
    });

    it('does not inherit the running timer of the activity that it replaced', async () => {
        const app = await renderPlanPlayer([{ title: 'Swimming', timerSeconds: 600 }]);
        await pressButtons(/^Start timer/);

        await replaceFirstActivity(app, { title: 'Library', timerSeconds: 300 });

        expect(getButton(/^Start timer/)).toHaveTextContent('5:00 left');
    });

    it('is shown on the completion screen when the last activity was canceled', async () => {
        await renderPlanPlayer([{ title: 'Lunch' }, canceledActivity]);

        await pressButtons('Done');

        expect(screen.getByText('Not today: Swimming')).toBeOnTheScreen();
    });
});

describe('a new date', () => {
    const planDays = [buildPlanDay({ date: '2027-01-12', activities: [{ title: 'Tuesday breakfast' }] })];

    async function resumeOnTuesday(): Promise<void> {
        await setAppState('background');
        jest.setSystemTime(new Date('2027-01-12T07:00'));
        await setAppState('active');
    }

    it("shows the new day's plan at midnight", async () => {
        jest.setSystemTime(new Date('2027-01-11T23:59'));
        await renderPlanPlayer(activities, { planDays });

        await advanceTime(60_000);

        expectCurrentActivity('Tuesday breakfast');
    });

    it("shows the new day's plan on foreground", async () => {
        await renderPlanPlayer(activities, { planDays });

        await resumeOnTuesday();

        expectCurrentActivity('Tuesday breakfast');
    });

    it('lets an open routine finish the activity of the old day first', async () => {
        const app = await renderPlanPlayer(linkedActivities, { planDays, creations: [routine] });
        await pressButtons('Start', 'Done');

        await resumeOnTuesday();
        await pressButtons('Done', 'Done', 'Back to my day');

        expect(getServerActivities(app)[0].state).toBe('done');
        expectCurrentActivity('Tuesday breakfast');
    });
});

describe('My stories', () => {
    it("lists only the person's own approved creations", async () => {
        const sibling = buildProfile({ id: crypto.randomUUID(), name: 'Noor' });
        const creations = [
            buildApprovedCreation({ title: 'Story of Maya' }),
            buildCreation({ title: 'Story in review' }),
            buildApprovedCreation({ title: 'Story of Noor', profileId: sibling.id }),
        ];
        await renderPlanPlayer(activities, { profiles: [buildProfile(), sibling], creations });

        await pressButtons('Break', 'My stories');

        expect(getButton(/^Story/)).toHaveTextContent('Story of Maya');
    });

    it('plays a routine without completing the activity that links to it', async () => {
        await renderPlanPlayer(linkedActivities, { creations: [routine] });

        await pressButtons('Break', 'My stories', 'Washing hands', 'Done', 'Done', 'Done', 'Back', 'Back');

        expectCurrentActivity('Wash');
    });
});
