import { getActivityTitles, getServerTitles } from '@/__tests__/support/activities';
import { buildCreation, buildDraftCreation, PROFILE_ID } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { advanceTime, startApp, TODAY_REF, type DataApp } from '@/__tests__/support/startApp';
import type { Fault } from '@/dev/memoryServer/createMemoryServer';

const SAVE_ACTIVITY = 'PUT /activities/{id}';

async function startWithFailedActivity(): Promise<{ app: DataApp; activityId: string; writeId: string }> {
    const app = await startApp();
    app.server.failNextRequest(SAVE_ACTIVITY, { status: 400, code: 'activity_limit_exceeded' });
    const activityId = await app.addActivity('Swim');
    return { app, activityId, writeId: String(app.getQueue()[0]?.id) };
}

describe('a write without a usable response', () => {
    it.each<Fault>(['network', 'lost_response', 'unavailable'])(
        'is repeated with the same idempotency key after %s',
        async (fault) => {
            const app = await startApp();
            app.server.failNextRequest(SAVE_ACTIVITY, fault);

            await app.addActivity('Swim');
            await advanceTime(1_000);

            const keys = app.server
                .getRequests(SAVE_ACTIVITY)
                .map(({ headers }) => headers['idempotency-key']);
            expect(keys).toEqual([expect.any(String), keys[0]]);
        },
    );

    it('is repeated after delays that double up to 30 seconds', async () => {
        const app = await startApp();
        const startTime = Date.now();
        const attemptSeconds: number[] = [];
        app.server.setHandler(SAVE_ACTIVITY, () => {
            attemptSeconds.push((Date.now() - startTime) / 1_000);
            return { status: 502 };
        });

        await app.addActivity('Swim');
        await advanceTime(100_000);

        expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
    });

    it('stays queued when a captive portal answers with status 200', async () => {
        const app = await startApp();
        app.server.setHandler(SAVE_ACTIVITY, () => ({ status: 200, body: '<html>Sign in to Wi-Fi</html>' }));

        await app.addActivity('Swim');

        expect(app.getQueue()).toMatchObject([{ status: 'sent' }]);
    });

    it('is repeated at once when a sync succeeds', async () => {
        const app = await startApp();
        app.server.failNextRequest(SAVE_ACTIVITY, 'unavailable');
        await app.addActivity('Swim');

        await app.sync();

        expect(getServerTitles(app)).toEqual(['Swim']);
    });

    it('holds back the writes after it', async () => {
        const app = await startApp();
        app.server.failNextRequest(SAVE_ACTIVITY, 'unavailable');

        await app.addActivity('Swim');
        await app.addActivity('Lunch');
        await advanceTime(1_000);

        expect(getServerTitles(app)).toEqual(['Swim', 'Lunch']);
    });
});

describe('a refused request', () => {
    it.each([
        { status: 402, code: 'quota_exceeded' },
        { status: 403, code: 'ai_consent_required' },
        { status: 409, code: 'stale_edit' },
        { status: 422, code: 'safety' },
        { status: 429, code: 'daily_limit_exceeded' },
    ] as const)('is dropped with its reason after $status $code', async (fault) => {
        const creation = buildDraftCreation();
        const app = await startApp({ creations: [creation] });
        app.server.failNextRequest('POST /creations/{id}/generate', fault);

        await app.services.creationActions.generateCreation(creation.id);
        await advanceTime(60_000);

        expect(app.getQueue()).toMatchObject([{ status: 'dropped', errorCode: fault.code }]);
        expect(app.getData().creations[creation.id]).toEqual(creation);
    });

    it('keeps the text of a chat message through a restart', async () => {
        const app = await startApp();
        app.server.failNextRequest('POST /chat', { status: 429, code: 'daily_limit_exceeded' });
        await app.services.creationActions.sendChatMessage({
            creationId: 'creation-1',
            profileId: PROFILE_ID,
            type: 'auto',
            text: 'A haircut',
        });
        await flushPromises();

        await app.restart();

        expect(app.getQueue()).toMatchObject([{ status: 'dropped', write: { body: { text: 'A haircut' } } }]);
    });

    it('loses its reason when the same request is made again', async () => {
        const creation = buildCreation({ pages: [{ id: 'first' }, { id: 'second' }] });
        const app = await startApp({ creations: [creation] });
        for (const pageId of ['first', 'second']) {
            app.server.failNextRequest('POST /pages/{id}/image', { status: 422, code: 'safety' });
            await app.services.creationActions.requestPageImage(creation.id, pageId);
        }
        await flushPromises();

        await app.services.creationActions.requestPageImage(creation.id, 'first');
        await flushPromises();

        expect(app.getQueue()).toMatchObject([{ status: 'dropped', write: { pageId: 'second' } }]);
    });

    it('keeps the text of a save on screen after a 422', async () => {
        const creation = buildCreation();
        const app = await startApp({ creations: [creation] });
        app.server.failNextRequest('PUT /creations/{id}', { status: 422, code: 'safety' });

        await app.services.creationActions.saveCreation(creation.id, () => ({ title: 'Haircut' }));
        await flushPromises();

        expect(app.getQueue()).toMatchObject([{ status: 'failed', errorCode: 'safety' }]);
        expect(app.getData().creations[creation.id]?.title).toBe('Haircut');
    });
});

describe('a write that fails with another 4xx', () => {
    it('stays failed through a restart', async () => {
        const { app } = await startWithFailedActivity();

        await app.restart();

        expect(app.getQueue()).toMatchObject([{ status: 'failed', errorCode: 'activity_limit_exceeded' }]);
    });

    it('lets unrelated writes go on', async () => {
        const { app } = await startWithFailedActivity();

        await app.addActivity('Lunch');

        expect(getServerTitles(app)).toEqual(['Lunch']);
    });

    it('does not keep consent from being withdrawn', async () => {
        const app = await startApp();
        app.server.failNextRequest('PATCH /account', { status: 403, code: 'tier_required' });
        await app.services.accountActions.updateAccount({ defaultVoiceId: 'cloned' });
        await flushPromises();

        await app.services.accountActions.updateAccount({ hasAiConsent: false });
        await flushPromises();

        expect(app.server.getRequests('PATCH /account').at(-1)?.body).toEqual({ hasAiConsent: false });
    });

    it('holds back a write that depends on it', async () => {
        const app = await startApp();
        app.server.failNextRequest('POST /media', { status: 415, code: 'unsupported_media' });

        const imageKey = await app.services.media.importMedia('file:///cache/picked.jpg');
        await app.services.planActions.saveActivity(TODAY_REF, 'activity-1', { title: 'Swim', imageKey });
        await flushPromises();

        expect(app.getQueue().map(({ status }) => status)).toEqual(['failed', 'unsent']);
    });

    it('is sent by Retry, followed by the writes that waited for it', async () => {
        const { app, activityId, writeId } = await startWithFailedActivity();
        await app.services.planActions.completeActivity(TODAY_REF, activityId);

        app.services.writeQueue.retryWrite(writeId);
        await flushPromises();

        expect(Object.values(app.server.getData().planDays)).toMatchObject([
            { activities: [{ title: 'Swim', state: 'done' }] },
        ]);
    });

    it('is undone for good by Discard', async () => {
        const { app, writeId } = await startWithFailedActivity();

        app.services.writeQueue.discardWrite(writeId);
        await app.restart();

        expect(getActivityTitles(app.getData())).toEqual([]);
    });

    it('is replaced by a corrected save', async () => {
        const { app, activityId } = await startWithFailedActivity();

        await app.services.planActions.saveActivity(TODAY_REF, activityId, { title: 'Run' });
        await flushPromises();

        expect(getServerTitles(app)).toEqual(['Run']);
        expect(app.getQueue()).toEqual([]);
    });
});
