import * as fc from 'fast-check';

import { flushPromises } from '@/__tests__/support/launchServices';
import { advanceTime, type DataApp } from '@/__tests__/support/startApp';

/** What can happen to a phone or to the server between two edits. */
export const FAULTS = {
    none: () => undefined,
    settle: () => flushPromises(),
    wait: () => advanceTime(2_000),
    goOffline: (app) => app.setOnline(false),
    goOnline: (app) => app.setOnline(true),
    restart: (app) => app.restart(),
    sync: (app) => app.sync(),
    loseResponses: (app) => {
        app.server.setOutage('lost_response');
    },
    return503: (app) => {
        app.server.setOutage('unavailable');
    },
    recover: (app) => {
        app.server.setOutage(null);
    },
    failSync: (app) => {
        app.server.failNextRequest('GET /sync', 'network');
    },
} satisfies Record<string, (app: DataApp) => unknown>;

export const faultArbitrary = fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[]));
