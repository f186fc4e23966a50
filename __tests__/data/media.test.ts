import { buildApprovedCreation, buildPlanDay, buildUser } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { advanceTime, startApp, type DataApp } from '@/__tests__/support/startApp';
import { getPageMediaKeys } from '@/domain/media/mediaKeys';
import { getPlayableContent, isContentSaved } from '@/domain/media/savedContent';
import type { Creation, PlanDay } from '@/domain/records';

const DOWNLOAD = 'GET /media/{key}';
const paidUser = buildUser({ tier: 'standard' });
const story = buildApprovedCreation({ title: 'First version' });
const revisedStory = buildApprovedCreation({ id: story.id, title: 'Second version' });

function buildDayWithPicture(date: string): PlanDay {
    return buildPlanDay({ date, activities: [{ imageKey: date }] });
}

function getKeys(creation: Creation): string[] {
    return creation.pages.flatMap(getPageMediaKeys);
}

function getStoredKeys(app: DataApp, creation: Creation): string[] {
    return getKeys(creation).filter((key) => app.phone.disk.fileNames.has(key));
}

function getRequestedKeys(app: DataApp): string[] {
    return app.server.getRequests(DOWNLOAD).map(({ path }) => path.replace('/media/', ''));
}

function isStorySaved(app: DataApp): boolean {
    const { creations, user } = app.getData();
    const content = creations[story.id]?.approvedContent;
    return content ? isContentSaved(content, user?.tier, app.services.stores.media.getState()) : false;
}

function getPlayableTitle(app: DataApp): string | undefined {
    const { replica, media } = app.services.stores;
    return getPlayableContent(story.id, app.getData(), replica.getState(), media.getState())?.title;
}

async function syncCreation(app: DataApp, creation: Creation): Promise<void> {
    app.server.putRecords({ creations: [creation] });
    await app.sync();
}

async function syncWithCleanup(app: DataApp): Promise<void> {
    await advanceTime(60_000);
    await app.sync();
}

async function syncStoryDeletion(app: DataApp): Promise<void> {
    app.server.putRecords({ deletions: [{ recordType: 'creation', id: story.id }] });
    await syncWithCleanup(app);
}

describe('media download', () => {
    it('has every picture and narration of an unopened story after an offline restart', async () => {
        const app = await startApp({ user: paidUser });

        await syncCreation(app, story);
        await app.setOnline(false);
        await app.restart();

        expect(getStoredKeys(app, story)).toEqual(getKeys(story));
        expect(isStorySaved(app)).toBe(true);
    });

    it("fetches today's plan first, and then the later plans", async () => {
        const planDays = ['2027-01-18', '2027-01-11'].map(buildDayWithPicture);

        const app = await startApp({ planDays, creations: [story] });

        expect(getRequestedKeys(app).slice(0, 2)).toEqual(['2027-01-11', '2027-01-18']);
    });

    it('skips the plans before today and after the next seven days', async () => {
        const planDays = ['2027-01-10', '2027-01-19'].map(buildDayWithPicture);

        const app = await startApp({ planDays, profiles: [] });

        expect(getRequestedKeys(app)).toEqual([]);
    });

    it('does not count a story as saved while one download is cut off', async () => {
        const app = await startApp();
        app.server.failNextRequest(DOWNLOAD, 'lost_response');

        await syncCreation(app, story);

        expect(isStorySaved(app)).toBe(false);
    });

    it('completes a cut-off download on the retry', async () => {
        const app = await startApp();
        app.server.failNextRequest(DOWNLOAD, 'lost_response');
        await syncCreation(app, story);

        await advanceTime(1_000);

        expect(isStorySaved(app)).toBe(true);
    });

    it('refreshes an expired token', async () => {
        const app = await startApp();
        app.server.expireAccessTokens();

        await app.services.media.downloadMedia({ key: 'photo', size: 'thumbnail' });

        expect(app.phone.disk.fileNames).toContain('photo_thumbnail');
    });

    it('sends one request for concurrent uses of a file', async () => {
        const app = await startApp({ profiles: [] });

        await Promise.all([1, 2].map(() => app.services.media.downloadMedia({ key: 'photo', size: 'full' })));

        expect(getRequestedKeys(app)).toEqual(['photo']);
    });

    it('sends no token with the media of a shared link', async () => {
        const app = await startApp();

        await app.services.fileTransfer.downloadTemporaryFile('/shared/token/media/photo');

        expect(app.server.getRequests().at(-1)?.headers).toEqual({});
    });

    it('needs no narration on the free tier', async () => {
        const app = await startApp({ creations: [story] });

        expect(getStoredKeys(app, story)).toEqual(story.pages.map(({ imageKey }) => imageKey));
        expect(isStorySaved(app)).toBe(true);
    });

    it('fetches existing narration after an upgrade', async () => {
        const app = await startApp({ creations: [story] });
        await app.sync();

        app.server.putRecords({ user: paidUser });
        await app.sync();

        expect(getStoredKeys(app, story)).toEqual(getKeys(story));
    });

    it('requests narration that the server refused again only after a change of tier', async () => {
        const app = await startApp({ user: paidUser });
        const refusedKey = story.pages[0]?.audioKey;
        app.server.setHandler(DOWNLOAD, (_request, { key }) => ({ status: key === refusedKey ? 403 : 200 }));
        await syncCreation(app, story);
        await app.sync();

        app.server.putRecords({ user: buildUser({ tier: 'voice' }) });
        await app.sync();

        expect(getRequestedKeys(app).filter((key) => key === refusedKey)).toHaveLength(2);
    });

    it('stops a pass early during an outage', async () => {
        const app = await startApp({ profiles: [] });
        app.server.setHandler(DOWNLOAD, () => ({ status: 503 }));

        app.server.putRecords({ creations: Array.from({ length: 50 }, () => buildApprovedCreation()) });
        await app.sync();

        expect(getRequestedKeys(app).length).toBeLessThan(15);
    });

    it('reports a full disk until a download succeeds', async () => {
        const app = await startApp();
        const releaseResponses = app.server.holdResponses(DOWNLOAD);
        await syncCreation(app, story);
        app.phone.disk.isFull = true;
        releaseResponses();
        await flushPromises();
        expect(app.services.stores.media.getState().isStorageFull).toBe(true);

        app.phone.disk.isFull = false;
        await advanceTime(1_000);

        expect(app.services.stores.media.getState().isStorageFull).toBe(false);
    });
});

describe('a story that is approved again', () => {
    it('plays its previous content, also after a restart, while the new one is incomplete', async () => {
        const app = await startApp({ user: paidUser, creations: [story] });
        app.server.setHandler(DOWNLOAD, (_request, { key }) => ({
            status: key === revisedStory.pages[3]?.audioKey ? 503 : 200,
        }));

        await syncCreation(app, revisedStory);
        await app.restart();

        expect(getPlayableTitle(app)).toBe('First version');
    });

    it('plays the new content once it is downloaded', async () => {
        const app = await startApp({ creations: [story] });

        await syncCreation(app, revisedStory);

        expect(getPlayableTitle(app)).toBe('Second version');
    });

    it('loses its previous files in the next cleanup', async () => {
        const app = await startApp({ creations: [story] });
        await syncCreation(app, revisedStory);

        await syncWithCleanup(app);

        expect(getStoredKeys(app, story)).toEqual([]);
    });
});

describe('media cleanup', () => {
    it('deletes the files of a deleted creation', async () => {
        const app = await startApp({ creations: [story] });

        await syncStoryDeletion(app);

        expect(getStoredKeys(app, story)).toEqual([]);
    });

    it('spares files that are being played', async () => {
        const app = await startApp({ user: paidUser, creations: [story] });
        app.services.media.retainMedia(getKeys(story).map((key) => ({ key, size: 'full' })));

        await syncStoryDeletion(app);

        expect(getStoredKeys(app, story)).toEqual(getKeys(story));
    });

    it('spares a photo whose upload is queued', async () => {
        const app = await startApp();
        app.server.setHandler('POST /media', () => ({ status: 502 }));
        const key = await app.services.media.importMedia('file:///cache/picked.jpg');

        await syncWithCleanup(app);

        expect(app.phone.disk.fileNames).toContain(key);
    });

    it('keeps narration when a subscription lapses', async () => {
        const app = await startApp({ user: paidUser, creations: [story] });

        app.server.putRecords({ user: buildUser({ tier: 'free' }) });
        await syncWithCleanup(app);

        expect(getStoredKeys(app, story)).toEqual(getKeys(story));
    });

    it('deletes nothing while a corrupt replica waits for its sync', async () => {
        const app = await startApp({ user: paidUser, creations: [story] });
        app.phone.disk.entries.set(`account/replica/creations/${story.id}`, '{');
        app.server.setOutage('unavailable');

        await app.restart();

        expect(getStoredKeys(app, story)).toEqual(getKeys(story));
    });
});
