import { setImmediate } from 'node:timers/promises';

import { onlineManager } from '@tanstack/react-query';

import { PASSWORD } from '@/__tests__/support/factories';
import { API_BASE_URL, type TestPhone } from '@/__tests__/support/testPhone';
import type { DevAdapters } from '@/dev/createDevAdapters';
import { createServices, type Services } from '@/services/createServices';

export interface RunningServices extends Services {
    adapters: DevAdapters;
    kill: () => void;
}

/** The in-memory server and storage use no timers, so one turn of the event loop finishes their work. */
export async function flushPromises(): Promise<void> {
    await setImmediate();
}

/** Launches the data layer on `phone` without React, and waits for its initial work. */
export async function launchServices(phone: TestPhone): Promise<RunningServices> {
    onlineManager.setOnline(phone.hasNetwork);
    const adapters = phone.startProcess();
    const services = await createServices(adapters, API_BASE_URL);
    const stopBackgroundWork = services.startBackgroundWork();
    await flushPromises();
    return {
        ...services,
        adapters,
        kill() {
            phone.killProcess();
            stopBackgroundWork();
        },
    };
}

/** Signs in as the server's user, and waits for the first sync and the media downloads. */
export async function signIn(phone: TestPhone, services: Services): Promise<void> {
    await services.auth.signIn({ email: phone.server.getUser().email, password: PASSWORD });
    await flushPromises();
}
