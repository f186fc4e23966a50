import {
    getActivities,
    getActivityTitles,
    getServerActivities,
    getServerTitles,
} from '@/__tests__/support/activities';
import { buildDraftCreation, buildPlanDay, PROFILE_ID } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { getMediaUri } from '@/__tests__/support/memoryStorage';
import { advanceTime, startApp, TODAY_REF } from '@/__tests__/support/startApp';

describe('write queue', () => {
    it('shows a write synchronously', async () => {
        const app = await startApp();

        const stored = app.services.planActions.saveActivity(TODAY_REF, 'activity-1', { title: 'Swim' });

        expect(getActivityTitles(app.getData())).toEqual(['Swim']);
        await stored;
    });

    it('sends offline writes in order after a restart', async () => {
        const app = await startApp();
        const titles = Array.from({ length: 12 }, (_value, index) => `Activity ${index}`);
        await app.setOnline(false);
        for (const title of titles) {
            await app.addActivity(title);
        }
        app.phone.disk.entries = new Map([...app.phone.disk.entries].reverse());

        await app.restart();
        await app.setOnline(true);

        expect(getServerTitles(app)).toEqual(titles);
    });

    it('never shows the old state between acceptance and the next sync', async () => {
        const app = await startApp();
        const shownTitles = new Set<string>();
        app.services.stores.accountData.subscribe((data) => shownTitles.add(getActivityTitles(data).join()));
        app.server.failNextRequest('GET /sync', 'network');

        await app.addActivity('Swim');
        await app.sync();

        expect([...shownTitles]).toEqual(['Swim']);
        expect(app.getQueue()).toEqual([]);
    });

    it('keeps a write that was accepted while an older sync was in flight', async () => {
        const app = await startApp();
        const releaseResponses = app.server.holdResponses('GET /sync');
        void app.services.requestSync();
        await flushPromises();
        await app.addActivity('Swim');
        app.server.failNextRequest('GET /sync', 'network');

        releaseResponses();
        await flushPromises();

        expect(getActivityTitles(app.getData())).toEqual(['Swim']);
    });

    it('stores an activity exactly once after a 503, a kill and a recovery', async () => {
        const app = await startApp();
        app.server.setOutage('unavailable');
        await app.addActivity('Swim');

        await app.restart();
        app.server.setOutage(null);
        await advanceTime(1_000);

        expect(getServerTitles(app)).toEqual(['Swim']);
        expect(app.getQueue()).toEqual([]);
    });

    it('uploads a photo that was added offline before the world item that refers to it', async () => {
        const app = await startApp();
        await app.setOnline(false);
        const key = await app.services.media.importMedia('file:///cache/picked.jpg');
        await app.services.profileActions.saveWorldItem('item-1', {
            profileId: PROFILE_ID,
            kind: 'pet',
            label: 'Biscuit',
            photoKeys: [key],
        });

        await app.restart();
        await app.setOnline(true);

        expect(app.server.getRequests().filter(({ headers }) => 'idempotency-key' in headers)).toMatchObject([
            { path: '/media', body: { key, file: getMediaUri(key) } },
            { path: '/world-items/item-1', body: { photoKeys: [key] } },
        ]);
    });

    it('stores no file path with a queued upload', async () => {
        const app = await startApp();
        await app.setOnline(false);

        await app.services.media.importMedia('file:///cache/picked.jpg');

        expect([...app.phone.disk.entries.values()].join()).not.toContain('file://');
    });

    it('counts a double tap on Generate once', async () => {
        const creation = buildDraftCreation();
        const app = await startApp({ creations: [creation] });
        const { generateCreation } = app.services.creationActions;

        await Promise.all([generateCreation(creation.id), generateCreation(creation.id)]);
        await flushPromises();

        expect(app.server.getRequests('POST /creations/{id}/generate')).toHaveLength(1);
        expect(app.getData().user?.freeCreationsUsed).toBe(1);
    });

    it('keeps a new order and one current activity through a restart and a sync', async () => {
        const activities = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
        const app = await startApp({ planDays: [buildPlanDay({ activities })] });
        await app.setOnline(false);
        await app.services.planActions.reorderActivities(TODAY_REF, ['third', 'first', 'second']);

        await app.restart();
        await app.setOnline(true);

        expect(app.getQueue()).toEqual([]);
        expect(getActivities(app.getData())).toMatchObject([
            { id: 'third', state: 'current' },
            { id: 'first', state: 'locked' },
            { id: 'second', state: 'locked' },
        ]);
    });

    it("keeps unsent progress on top of another device's edit", async () => {
        const planDay = buildPlanDay({ activities: [{ id: 'first' }] });
        const app = await startApp({ planDays: [planDay] });
        app.server.setHandler('PUT /activities/{id}/completion', () => ({ status: 502 }));
        await app.services.planActions.completeActivity(TODAY_REF, 'first');

        app.server.putRecords({
            planDays: [buildPlanDay({ ...planDay, activities: [{ id: 'first', title: 'Brunch' }] })],
        });
        await app.sync();

        expect(getActivities(app.getData())).toMatchObject([{ title: 'Brunch', state: 'done' }]);
    });

    it('copies activities without their ids and progress', async () => {
        const planDay = buildPlanDay({
            date: '2027-01-10',
            activities: [{ id: 'first', title: 'Swim', completedAt: '2027-01-10T09:00:00.000Z' }],
        });
        const app = await startApp({ planDays: [planDay] });

        await app.services.planActions.copyActivities(TODAY_REF, planDay.activities, []);

        const [copy] = getActivities(app.getData());
        expect(copy).toMatchObject({ title: 'Swim', completedAt: null });
        expect(copy?.id).not.toBe('first');
    });
});

describe('write queue on a full disk', () => {
    it('rejects a write and undoes its effect', async () => {
        const app = await startApp();
        app.phone.disk.isFull = true;

        await expect(app.addActivity('Swim')).rejects.toMatchObject({ code: 'storage_full' });

        await flushPromises();
        expect([getActivityTitles(app.getData()), getServerTitles(app)]).toEqual([[], []]);
    });

    it('keeps the earlier save when a merge cannot be stored', async () => {
        const app = await startApp();
        await app.setOnline(false);
        const activityId = await app.addActivity('Swim');
        app.phone.disk.isFull = true;
        await expect(
            app.services.planActions.saveActivity(TODAY_REF, activityId, { title: 'Run' }),
        ).rejects.toThrow();

        await app.setOnline(true);

        expect(getServerTitles(app)).toEqual(['Swim']);
    });

    it('rejects the import of a photo and queues no upload', async () => {
        const app = await startApp();
        app.phone.disk.isFull = true;

        await expect(app.services.media.importMedia('file:///cache/picked.jpg')).rejects.toMatchObject({
            code: 'storage_full',
        });

        expect(app.getQueue()).toEqual([]);
    });

    it('still completes an activity', async () => {
        const app = await startApp({ planDays: [buildPlanDay({ activities: [{ id: 'first' }] })] });
        app.phone.disk.isFull = true;

        await app.services.planActions.completeActivity(TODAY_REF, 'first');
        await flushPromises();

        expect(getActivities(app.getData())).toMatchObject([{ state: 'done' }]);
        expect(getServerActivities(app)).toMatchObject([{ state: 'done' }]);
    });
});
