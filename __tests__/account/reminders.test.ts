import { focusManager } from '@tanstack/react-query';
import { range } from 'es-toolkit/math';

import { getActivities } from '@/__tests__/support/activities';
import { buildPlanDay, PROFILE_ID } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { startApp, TODAY_REF, type DataApp } from '@/__tests__/support/startApp';
import { toClockTime } from '@/domain/plan/clockTime';
import { listReminders } from '@/domain/plan/reminders';
import { reminderStore } from '@/stores/reminderStore';

describe('listReminders', () => {
    const now = new Date(2027, 0, 11, 9);

    it('schedules an activity at its local wall-clock time', () => {
        const planDay = buildPlanDay({ date: '2027-07-01', activities: [{ time: '15:30' }] });

        expect(listReminders([planDay], [PROFILE_ID], now)).toEqual([
            { profileId: PROFILE_ID, date: '2027-07-01', timestamp: new Date(2027, 6, 1, 15, 30).getTime() },
        ]);
    });

    it.each([
        ['has no time', { time: null }],
        ['is in the past', { time: '08:59' }],
        ['is done', { time: '10:00', completedAt: now.toISOString() }],
        ['is canceled', { time: '10:00', isCanceled: true }],
    ])('skips an activity that %s', (_description, activity) => {
        const planDay = buildPlanDay({ date: '2027-01-11', activities: [activity] });

        expect(listReminders([planDay], [PROFILE_ID], now)).toEqual([]);
    });

    it('skips a profile that has not opted in', () => {
        const planDay = buildPlanDay({ date: '2027-01-11', activities: [{ time: '10:00' }] });

        expect(listReminders([planDay], ['other'], now)).toEqual([]);
    });

    it('keeps the nearest 60', () => {
        const activities = range(10, 40).map((minute) => ({ time: `12:${minute}` }));
        const planDays = ['2027-01-14', '2027-01-12', '2027-01-13'].map((date) =>
            buildPlanDay({ date, activities }),
        );

        const reminders = listReminders(planDays, [PROFILE_ID], now);

        expect(reminders).toHaveLength(60);
        expect(reminders.at(-1)?.date).toBe('2027-01-13');
    });
});

describe('the reminder scheduler', () => {
    async function startWithReminder({ isPermitted = true } = {}): Promise<DataApp> {
        const app = await startApp({ planDays: [buildPlanDay({ activities: [{ time: '10:00' }] })] });
        app.phone.notifications.isPermitted = isPermitted;
        app.services.stores.persisted.getStore(reminderStore).setState({ profileIds: [PROFILE_ID] });
        await flushPromises();
        return app;
    }

    async function getScheduledTimes(app: DataApp): Promise<string[]> {
        await flushPromises();
        return app.phone.notifications.reminders.map(({ timestamp }) => toClockTime(new Date(timestamp)));
    }

    afterEach(() => focusManager.setFocused(undefined));

    it('reschedules when a time is changed offline', async () => {
        const app = await startWithReminder();
        const [{ id, title }] = getActivities(app.getData());
        await app.setOnline(false);

        await app.services.planActions.saveActivity(TODAY_REF, id, { title, time: '11:15' });

        expect(await getScheduledTimes(app)).toEqual(['11:15']);
    });

    it('cancels the reminder of an activity that is done', async () => {
        const app = await startWithReminder();
        const [{ id }] = getActivities(app.getData());

        await app.services.planActions.completeActivity(TODAY_REF, id);

        expect(await getScheduledTimes(app)).toEqual([]);
    });

    it('keeps the reminders through a restart', async () => {
        const app = await startWithReminder();

        await app.restart();

        expect(await getScheduledTimes(app)).toEqual(['10:00']);
    });

    it('clears the reminders at sign-out', async () => {
        const app = await startWithReminder();

        await app.services.auth.signOut();

        expect(await getScheduledTimes(app)).toEqual([]);
    });

    it('schedules on return from the system settings, once permission is granted', async () => {
        const app = await startWithReminder({ isPermitted: false });
        app.phone.notifications.isPermitted = true;

        focusManager.setFocused(true);

        expect(await getScheduledTimes(app)).toEqual(['10:00']);
    });
});
