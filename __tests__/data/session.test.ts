import { getActivityTitles, getServerTitles } from '@/__tests__/support/activities';
import { buildApprovedCreation, buildCreation, buildUser, PASSWORD } from '@/__tests__/support/factories';
import { flushPromises } from '@/__tests__/support/launchServices';
import { advanceTime, holdNextBatch, launchApp, startApp, type DataApp } from '@/__tests__/support/startApp';
import { createTestPhone, createTestServer } from '@/__tests__/support/testPhone';
import type { Fault } from '@/dev/memoryServer/createMemoryServer';
import type { Route } from '@/dev/memoryServer/http';
import { EMPTY_ACCOUNT_DATA } from '@/domain/accountData';

const EMPTY_DISK = { tokens: null, entries: new Map(), fileNames: new Set(), isFull: false };
const REFRESH = 'POST /auth/refresh';

async function signInAsOtherUser(app: DataApp): Promise<void> {
    app.server.setData({
        ...EMPTY_ACCOUNT_DATA,
        user: buildUser({ id: 'other-user', email: 'sam@example.com' }),
    });
    await app.signIn();
}

/** Starts a sync whose request to `route` gets its response only when the returned function is called. */
async function startHeldSync(app: DataApp, route: Route): Promise<() => Promise<void>> {
    const releaseResponses = app.server.holdResponses(route);
    void app.services.requestSync();
    await flushPromises();
    return async () => {
        releaseResponses();
        await flushPromises();
    };
}

async function startExpiredWithQueuedWrite(): Promise<DataApp> {
    const app = await startApp();
    app.server.revokeSessions();
    await app.addActivity('Swim');
    return app;
}

describe('sign-in', () => {
    it.each<[Fault, string]>([
        [{ status: 401, code: 'invalid_credentials' }, 'invalid_credentials'],
        ['network', 'network'],
        ['unavailable', 'service_unavailable'],
    ])('caches nothing after %j', async (fault, code) => {
        const app = await launchApp(createTestPhone(createTestServer()));
        app.server.setOutage(fault);

        await expect(app.signIn()).rejects.toMatchObject({ code });

        expect(app.phone.disk).toEqual(EMPTY_DISK);
    });

    it('ignores tokens that the keychain kept through an uninstall', async () => {
        const app = await startApp();
        app.phone.disk.entries.clear();

        await app.restart();

        expect(app.getSessionStatus()).toBe('signed_out');
    });
});

describe('token refresh', () => {
    it('sends one refresh for concurrent 401 responses', async () => {
        const app = await startApp();
        app.server.expireAccessTokens();

        await Promise.all([1, 2, 3].map(() => app.services.auth.verifyPassword(PASSWORD)));

        expect(app.server.getRequests(REFRESH)).toHaveLength(1);
    });

    it('does not refresh again for a 401 that arrives after the refresh', async () => {
        const app = await startApp();
        app.server.expireAccessTokens();
        const finishSync = await startHeldSync(app, 'GET /sync');
        await app.services.auth.verifyPassword(PASSWORD);

        await finishSync();

        expect(app.server.getRequests(REFRESH)).toHaveLength(1);
        expect(app.services.stores.connection.getState().syncErrorCode).toBeNull();
    });

    it('repeats a request only once when the new token is rejected too', async () => {
        const app = await startApp();
        app.server.setHandler('POST /account/password-verification', () => ({
            status: 401,
            body: { code: 'invalid_token' },
        }));

        await expect(app.services.auth.verifyPassword(PASSWORD)).rejects.toMatchObject({
            code: 'invalid_token',
        });

        expect(app.server.getRequests('POST /account/password-verification')).toHaveLength(2);
    });

    it('keeps the new tokens through a restart', async () => {
        const app = await startApp();
        app.server.expireAccessTokens();
        await app.sync();

        await app.restart();

        expect(app.server.getRequests(REFRESH)).toHaveLength(1);
    });

    it.each<Fault>(['lost_response', 'unavailable', { status: 429, code: 'rate_limited' }])(
        'keeps the session and the write after a refresh fails with %j',
        async (fault) => {
            const app = await startApp();
            app.server.expireAccessTokens();
            app.server.failNextRequest(REFRESH, fault);

            await app.addActivity('Swim');
            await advanceTime(1_000);

            expect(app.getSessionStatus()).toBe('signed_in');
            expect(getServerTitles(app)).toEqual(['Swim']);
        },
    );

    it('does not restore the session when a refresh succeeds after sign-out', async () => {
        const app = await startApp();
        app.server.expireAccessTokens();
        const finishRefresh = await startHeldSync(app, REFRESH);

        await app.services.auth.signOut();
        await finishRefresh();

        expect(app.phone.disk).toEqual(EMPTY_DISK);
    });

    it('does not expire a new session when the refresh of the old one is rejected', async () => {
        const app = await startApp();
        app.server.revokeSessions();
        const finishRefresh = await startHeldSync(app, REFRESH);
        await app.services.auth.signOut();
        await app.signIn();

        await finishRefresh();

        expect(app.getSessionStatus()).toBe('signed_in');
    });

    it("does not repeat one user's write with the next user's token", async () => {
        const app = await startApp();
        app.server.expireAccessTokens();
        const releaseResponses = app.server.holdResponses('PUT /activities/{id}');
        await app.addActivity('Swim');
        await app.services.auth.signOut();
        await signInAsOtherUser(app);

        releaseResponses();
        await advanceTime(60_000);

        expect(getServerTitles(app)).toEqual([]);
    });
});

describe('an expired session', () => {
    it('keeps the data and the queued writes through a restart', async () => {
        const app = await startExpiredWithQueuedWrite();

        await app.restart();

        expect(app.getSessionStatus()).toBe('expired');
        expect(getActivityTitles(app.getData())).toEqual(['Swim']);
    });

    it('sends the queued writes when the same user signs in', async () => {
        const app = await startExpiredWithQueuedWrite();

        await app.signIn();

        expect(getServerTitles(app)).toEqual(['Swim']);
    });

    it('removes the data, the media and the queued writes when another user signs in', async () => {
        const app = await startExpiredWithQueuedWrite();

        await signInAsOtherUser(app);
        await app.restart();

        expect(app.getData()).toEqual({ ...EMPTY_ACCOUNT_DATA, user: app.server.getUser() });
        expect(app.phone.disk.fileNames).toEqual(new Set());
    });
});

describe('sign-out', () => {
    it('removes the tokens, the replica, the queue and the media while offline', async () => {
        const app = await startApp({ creations: [buildApprovedCreation()] });
        await app.setOnline(false);
        await app.addActivity('Swim');

        await app.services.auth.signOut();

        expect(app.phone.disk).toEqual(EMPTY_DISK);
        expect(app.getData()).toEqual(EMPTY_ACCOUNT_DATA);
    });

    it('revokes the refresh token', async () => {
        const app = await startApp();
        const refreshToken = app.services.stores.session.getState().tokens?.refreshToken;

        await app.services.auth.signOut();
        await flushPromises();

        expect(app.server.getRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken } }]);
    });

    it.each<Route>(['GET /sync', 'GET /media/{key}'])(
        'stores nothing from a late response to %s',
        async (route) => {
            const app = await startApp();
            app.server.putRecords({ creations: [buildCreation()] });
            const finishRequest = await startHeldSync(app, route);

            await app.services.auth.signOut();
            await finishRequest();

            expect(app.phone.disk).toEqual(EMPTY_DISK);
        },
    );

    it('shows nothing from a sync that was being stored', async () => {
        const app = await startApp();
        app.server.putRecords({ creations: [buildCreation()] });
        const releaseBatch = holdNextBatch(app);
        void app.services.requestSync();
        await flushPromises();

        await app.services.auth.signOut();
        releaseBatch();
        await flushPromises();

        expect(app.getData()).toEqual(EMPTY_ACCOUNT_DATA);
    });

    it('ignores a write that is made afterwards', async () => {
        const app = await startApp();
        await app.services.auth.signOut();

        await app.addActivity('Swim');

        expect(app.phone.disk).toEqual(EMPTY_DISK);
    });
});

describe('account deletion', () => {
    it('removes the data from the phone that requested it', async () => {
        const app = await startApp();

        await app.services.auth.deleteAccount(PASSWORD);

        expect(app.phone.disk).toEqual(EMPTY_DISK);
    });

    it('removes the data from another phone on its next request', async () => {
        const app = await startApp();

        app.server.deleteAccount();
        await app.sync();

        expect(app.phone.disk).toEqual(EMPTY_DISK);
        expect(app.services.stores.session.getState().wasAccountDeleted).toBe(true);
    });
});
