import { focusManager } from '@tanstack/react-query';

import { getActivityTitles } from '@/__tests__/support/activities';
import { buildCreation, buildDraftCreation, buildPlanDay } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { advanceTime, startApp, type DataApp } from '@/__tests__/support/startApp';
import type { Creation } from '@/domain/records';

async function setPushConnection(app: DataApp, isConnected: boolean): Promise<void> {
    jest.mocked(app.services.adapters.push.register).mock.lastCall?.[0].onConnectionChange(isConnected);
    await flushPromises();
}

/** Serves a full sync of two pages; the second fails when `secondCreation` is null. */
function serveFullSync({ server }: DataApp, firstCreation: Creation, secondCreation: Creation | null): void {
    const page = server.getChanges(undefined);
    server.setHandler('GET /sync', ({ query }) => {
        if (query.since !== 'page-2') {
            return {
                status: 200,
                body: { ...page, creations: [firstCreation], cursor: 'page-2', hasMore: true },
            };
        }
        return secondCreation
            ? { status: 200, body: { ...page, creations: [secondCreation], isFullSync: false } }
            : { status: 502 };
    });
}

describe('sync', () => {
    it('keeps the records through an offline restart', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation] });

        await app.setOnline(false);
        await app.restart();

        expect(app.getData().creations).toEqual({ [creation.id]: creation });
    });

    it('continues from the stored cursor after a restart', async () => {
        const app = await startApp();
        const { cursor } = app.server.getChanges(undefined);

        await app.restart();

        expect(app.server.getRequests('GET /sync').at(-1)?.query).toEqual({ since: cursor });
    });

    it('shows a change to the text of page 3 alone', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation] });
        const pages = creation.pages.map((page) =>
            page.order === 2 ? { ...page, text: 'I sit down.' } : page,
        );

        app.server.putRecords({ creations: [{ ...creation, pages }] });
        await app.sync();

        expect(app.getData().creations[creation.id]?.pages[2]?.text).toBe('I sit down.');
    });

    it('stores only the changed record and the cursor', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation, buildCreation()] });
        const writeBatch = jest.spyOn(app.services.adapters.keyValueStorage, 'writeBatch');

        app.server.putRecords({ creations: [{ ...creation, title: 'Haircut' }] });
        await app.sync();

        expect(writeBatch.mock.calls.map(([batch]) => Object.keys(batch))).toEqual([
            ['account/replica/cursor', `account/replica/creations/${creation.id}`],
        ]);
    });

    it('removes deleted records from storage', async () => {
        const creation = buildCreation();
        const planDay = buildPlanDay();
        const app = await startApp({ creations: [creation], planDays: [planDay] });

        app.server.putRecords({
            deletions: [
                { recordType: 'creation', id: creation.id },
                { recordType: 'planDay', id: planDay.id },
            ],
        });
        await app.sync();
        await app.setOnline(false);
        await app.restart();

        expect([app.getData().creations, app.getData().planDays]).toEqual([{}, {}]);
    });

    it('replaces the replica with all pages of a full sync', async () => {
        const app = await startApp({ creations: [buildCreation()] });
        const [first, second] = [buildCreation(), buildCreation()];
        serveFullSync(app, first, second);

        await app.sync();

        expect(Object.keys(app.getData().creations)).toEqual([first.id, second.id]);
    });

    it('keeps the replica when a later page of a full sync fails', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation] });
        serveFullSync(app, buildCreation(), null);

        await app.sync();

        expect(Object.keys(app.getData().creations)).toEqual([creation.id]);
    });

    it('keeps the replica when a captive portal answers with a web page', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation] });
        app.server.setHandler('GET /sync', () => ({ status: 200, body: '<html>Sign in to Wi-Fi</html>' }));

        await app.sync();

        expect(Object.keys(app.getData().creations)).toEqual([creation.id]);
    });

    it('reports a disk that is too full to store a change', async () => {
        const app = await startApp();
        app.server.putRecords({ planDays: [buildPlanDay()] });
        app.phone.disk.isFull = true;

        await app.sync();

        expect(app.services.stores.connection.getState()).toMatchObject({ syncErrorCode: 'storage_full' });
    });

    it('fetches a change again when the disk was too full to store it', async () => {
        const app = await startApp();
        app.server.putRecords({ planDays: [buildPlanDay({ activities: [{ title: 'Swim' }] })] });
        app.phone.disk.isFull = true;
        await app.sync();

        app.phone.disk.isFull = false;
        await app.sync();

        expect(getActivityTitles(app.getData())).toEqual(['Swim']);
    });
});

describe('sync scheduling', () => {
    it.each<[string, (app: DataApp) => unknown]>([
        [
            'a push event',
            (app) => {
                app.services.adapters.push.emitEvent({ type: 'account.updated' });
            },
        ],
        ['a push reconnect', (app) => setPushConnection(app, true)],
        [
            'a return to the foreground',
            () => {
                focusManager.setFocused(false);
                focusManager.setFocused(true);
            },
        ],
        ['a network reconnect', (app) => app.setOnline(false).then(() => app.setOnline(true))],
        ['an accepted write', (app) => app.addActivity('Swim')],
    ])('syncs after %s', async (_name, trigger) => {
        const app = await startApp();
        const creation = buildCreation();
        app.server.putRecords({ creations: [creation] });

        await trigger(app);
        await flushPromises();

        expect(app.getData().creations).toHaveProperty([creation.id]);
    });

    it('answers a burst of events during a sync with one more sync', async () => {
        const app = await startApp();
        const requestCount = app.server.getRequests('GET /sync').length;
        const releaseResponses = app.server.holdResponses('GET /sync');

        for (let eventIndex = 0; eventIndex < 16; eventIndex += 1) {
            app.services.adapters.push.emitEvent({ type: 'account.updated' });
            await flushPromises();
        }
        releaseResponses();
        await flushPromises();

        expect(app.server.getRequests('GET /sync')).toHaveLength(requestCount + 2);
    });

    it.each([
        { replyState: 'pending', isPushConnected: false, expectedPollCount: 3 },
        { replyState: 'pending', isPushConnected: true, expectedPollCount: 0 },
        { replyState: 'idle', isPushConnected: false, expectedPollCount: 0 },
    ] as const)(
        'polls $expectedPollCount times in 6 s with a reply $replyState and isPushConnected $isPushConnected',
        async ({ replyState, isPushConnected, expectedPollCount }) => {
            const app = await startApp({ creations: [buildDraftCreation({ replyState })] });
            await setPushConnection(app, true);
            await setPushConnection(app, isPushConnected);
            const requestCount = app.server.getRequests('GET /sync').length;

            await advanceTime(6_000);

            expect(app.server.getRequests('GET /sync')).toHaveLength(requestCount + expectedPollCount);
        },
    );

    it('repeats a failed sync until the server recovers', async () => {
        const app = await startApp();
        app.server.setOutage('unavailable');
        await app.sync();
        await advanceTime(25_000);

        app.server.setOutage(null);
        await advanceTime(10_000);

        expect(app.services.stores.connection.getState().syncErrorCode).toBeNull();
    });
});
