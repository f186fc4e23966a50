import axios from 'axios';

import { buildUser, PASSWORD, STOCK_VOICES } from '@/__tests__/support/factories';
import { createMemoryNotifications, type MemoryNotifications } from '@/__tests__/support/memoryNotifications';
import { createMemoryStorage, type MemoryDisk, type RunInProcess } from '@/__tests__/support/memoryStorage';
import { createAxiosAdapter, type SendRequest } from '@/__tests__/support/memoryTransport';
import { TextTimePicker } from '@/__tests__/support/TextTimePicker';
import { createFakeBilling, type FakeBilling } from '@/dev/adapters/fakeBilling';
import { createFakePush } from '@/dev/adapters/fakePush';
import type { DevAdapters } from '@/dev/createDevAdapters';
import { createMemoryServer, type MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { Records } from '@/dev/memoryServer/recordStore';

export const API_BASE_URL = 'https://dayleaf.test';

export interface TestPhone {
    server: MemoryServer;
    disk: MemoryDisk;
    billing: FakeBilling;
    notifications: MemoryNotifications;
    /** While false, no request reaches the server. */
    hasNetwork: boolean;
    /** Starts a new process with the same disk, and returns its adapters. The previous process is killed. */
    startProcess: () => DevAdapters;
    /** From now on, the running process neither stores nor sends anything. */
    killProcess: () => void;
}

export function createTestServer(records: Records = {}): MemoryServer {
    const server = createMemoryServer(records.user ?? buildUser(), PASSWORD);
    server.putRecords({ ...records, voices: [...STOCK_VOICES, ...(records.voices ?? [])] });
    return server;
}

export function createTestPhone(server: MemoryServer): TestPhone {
    let runningProcess: symbol | null = null;

    function startProcess(): DevAdapters {
        const ownProcess = Symbol('process');
        runningProcess = ownProcess;
        const runInProcess: RunInProcess = async (operation) =>
            runningProcess === ownProcess ? operation() : new Promise<never>(() => undefined);
        const sendRequest: SendRequest = (request) =>
            runInProcess(() => (phone.hasNetwork ? server.handleRequest(request) : null));
        // The app's client copies this default when it is created.
        axios.defaults.adapter = createAxiosAdapter(sendRequest);

        return {
            ...createMemoryStorage(phone.disk, sendRequest, runInProcess),
            billing: phone.billing,
            notifications: phone.notifications,
            push: createFakePush({ register: jest.fn(() => jest.fn()), onEvent: () => jest.fn() }),
            sharing: {
                shareLink: jest.fn(() => Promise.resolve()),
                sharePdf: jest.fn(() => Promise.resolve()),
            },
            TimePicker: TextTimePicker,
            crashReporter: { recordError: jest.fn() },
        };
    }

    const phone: TestPhone = {
        server,
        disk: { tokens: null, entries: new Map(), fileNames: new Set(), isFull: false },
        billing: createFakeBilling(),
        notifications: createMemoryNotifications(),
        hasNetwork: true,
        startProcess,
        killProcess() {
            runningProcess = null;
        },
    };
    return phone;
}
