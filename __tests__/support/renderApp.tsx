import { focusManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { actAndSettle, connectDeviceEvents, setNetwork } from '@/__tests__/support/device';
import { launchServices, signIn } from '@/__tests__/support/launchServices';
import type { MemoryDisk } from '@/__tests__/support/memoryStorage';
import { API_BASE_URL, createTestPhone, createTestServer } from '@/__tests__/support/testPhone';
import type { DevAdapters } from '@/dev/createDevAdapters';
import type { MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { Records } from '@/dev/memoryServer/recordStore';
import { AppRoot } from '@/providers/AppRoot';
import { routeContext } from '@/providers/routeContext';
import type { Services } from '@/services/createServices';

// Loading the screens with the test file keeps their transform time out of the first test's timeouts.
routeContext.keys().forEach((key) => {
    routeContext(key);
});

/** On Android, expo-router restores the previous launch's history unless the context has a new identity. */
function replaceRouteContext(): void {
    const contextCopy = Object.assign(routeContext.bind(null), routeContext);
    jest.requireMock('@/providers/routeContext').routeContext = contextCopy;
}

export interface RenderAppOptions extends Records {
    url?: string;
    /** `synced` (the default) starts signed in with the records and their media on the phone. */
    session?: 'synced' | 'unsynced' | 'signed_out';
    isOnline?: boolean;
    /** Replaces in-memory adapters, in every launch. */
    adapters?: Partial<DevAdapters>;
    /** Runs before the launch, to set server faults or to store state through the services of an earlier run. */
    prepare?: (context: { server: MemoryServer; services: Services }) => unknown;
}

export interface TestApp {
    server: MemoryServer;
    disk: MemoryDisk;
    /** The adapters of the current launch. */
    adapters: DevAdapters;
    /** Changes records on the server, as a job or another device would, and announces it with a push event. */
    pushRecords: (records: Records) => Promise<void>;
    setOnline: (isOnline: boolean) => Promise<void>;
    /** Kills the app and launches it again with the same storage. */
    restart: (url?: string) => Promise<void>;
}

/** Renders the whole app against an in-memory server that holds the given records. */
export async function renderApp({
    url = '/',
    session = 'synced',
    isOnline = true,
    adapters: adapterOverrides,
    prepare,
    ...records
}: RenderAppOptions = {}): Promise<TestApp> {
    const server = createTestServer(records);
    const phone = createTestPhone(server);

    const services = await launchServices(phone);
    if (session === 'unsynced') {
        server.failNextRequest('GET /sync', 'network');
    }
    if (session !== 'signed_out') {
        await signIn(phone, services);
    }
    await prepare?.({ server, services });
    services.kill();
    phone.hasNetwork = isOnline;

    async function launchApp(initialUrl: string): Promise<DevAdapters> {
        const adapters = { ...phone.startProcess(), ...adapterOverrides };
        replaceRouteContext();
        focusManager.setFocused(true);
        connectDeviceEvents(phone, initialUrl);
        render(<AppRoot adapters={adapters} apiBaseUrl={API_BASE_URL} />);
        // The first pass restores the stored state and mounts the screens; the second runs the launch sync.
        await actAndSettle();
        await actAndSettle();
        return adapters;
    }

    const app: TestApp = {
        server,
        disk: phone.disk,
        adapters: await launchApp(url),
        async pushRecords(changedRecords) {
            server.putRecords(changedRecords);
            await actAndSettle(() => {
                app.adapters.push.emitEvent({ type: 'account.updated' });
            });
        },
        setOnline: (hasNetwork) => setNetwork(phone, hasNetwork),
        async restart(restartUrl = '/') {
            await actAndSettle();
            phone.killProcess();
            screen.unmount();
            app.adapters = await launchApp(restartUrl);
        },
    };
    return app;
}
