import { environmentManager, onlineManager } from '@tanstack/react-query';

import type { MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { Records } from '@/dev/memoryServer/recordStore';
import type { AccountData } from '@/domain/accountData';
import type { QueuedWrite } from '@/domain/writes/queuedWrite';
import { getSessionStatus, type SessionStatus } from '@/stores/sessionStore';

import { installFakeTimers, TODAY } from './clock';
import { buildProfile, PROFILE_ID } from './factories';
import { flushPromises, launchServices, signIn, type RunningServices } from './launchServices';
import { createTestPhone, createTestServer, type TestPhone } from './testPhone';

export const TODAY_REF = { profileId: PROFILE_ID, date: TODAY };

beforeEach(() => {
    installFakeTimers();
    // Without a `window`, TanStack Query assumes a server and never polls.
    environmentManager.setIsServer(() => false);
});

const runningApps: DataApp[] = [];

afterEach(() => {
    for (const app of runningApps.splice(0)) {
        app.services.kill();
    }
});

/** The data layer on one phone, without React. */
export interface DataApp {
    server: MemoryServer;
    phone: TestPhone;
    services: RunningServices;
    getData: () => AccountData;
    getQueue: () => QueuedWrite[];
    getSessionStatus: () => SessionStatus;
    signIn: () => Promise<void>;
    sync: () => Promise<void>;
    setOnline: (isOnline: boolean) => Promise<void>;
    restart: () => Promise<void>;
    /** Queues a new activity for today, lets any request finish, and resolves with the activity's id. */
    addActivity: (title: string) => Promise<string>;
}

export async function advanceTime(durationMs: number): Promise<void> {
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
}

/** The next batch is stored at once, and resolves only when the returned function is called. */
export function holdNextBatch({ services }: DataApp): () => void {
    const { keyValueStorage } = services.adapters;
    const { writeBatch } = keyValueStorage;
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    jest.spyOn(keyValueStorage, 'writeBatch').mockImplementationOnce((batch) =>
        writeBatch(batch).then(() => released),
    );
    return release;
}

export async function launchApp(phone: TestPhone): Promise<DataApp> {
    const app: DataApp = {
        server: phone.server,
        phone,
        services: await launchServices(phone),
        getData: () => app.services.stores.accountData.getState(),
        getQueue: () => app.services.stores.writeQueue.getState().entries,
        getSessionStatus: () => getSessionStatus(app.services.stores.session.getState()),
        signIn: () => signIn(phone, app.services),
        async sync() {
            await app.services.requestSync();
            await flushPromises();
        },
        async setOnline(isOnline) {
            phone.hasNetwork = isOnline;
            onlineManager.setOnline(isOnline);
            await flushPromises();
        },
        async restart() {
            app.services.kill();
            app.services = await launchServices(phone);
        },
        async addActivity(title) {
            const activityId = crypto.randomUUID();
            await app.services.planActions.saveActivity(TODAY_REF, activityId, { title });
            await flushPromises();
            return activityId;
        },
    };
    runningApps.push(app);
    return app;
}

/** Starts signed in and synced, with one profile unless `records` gives others. */
export async function startApp(records: Records = {}): Promise<DataApp> {
    const app = await launchApp(
        createTestPhone(createTestServer({ profiles: [buildProfile()], ...records })),
    );
    await app.signIn();
    return app;
}
