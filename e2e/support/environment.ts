import { existsSync } from 'node:fs';
import path from 'node:path';

/** With `E2E_USE_DEV_SERVERS=1`, the tests run against `npm run dev` and skip the web export. */
export const shouldUseDevServers = process.env.E2E_USE_DEV_SERVERS === '1';

export const API_PORT = shouldUseDevServers ? 4000 : 4100;
export const APP_PORT = shouldUseDevServers ? 8081 : 8181;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export function findChromium() {
    const candidatePaths = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
    if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
    return executablePath;
}
