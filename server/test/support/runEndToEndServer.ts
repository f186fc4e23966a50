import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, getDatabaseUrl } from './databases.js';

// Runs `entryFile` on a database and a media directory that are removed when it stops.
const entryFile = process.env.E2E_SERVER_ENTRY ?? 'dev/main.ts';
const databaseName = `dayleaf_e2e_${process.pid}`;
const mediaDirectory = await mkdtemp(join(tmpdir(), 'dayleaf-e2e-'));

const server = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    stdio: 'inherit',
    env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(databaseName),
        MEDIA_DIRECTORY: mediaDirectory,
        AI_BASE_URL: undefined,
        // The tests register every account from one address.
        REGISTRATIONS_PER_HOUR: '10000',
    },
});
process.on('SIGTERM', () => server.kill());
process.on('SIGINT', () => server.kill());

await once(server, 'exit');
await rm(mediaDirectory, { recursive: true, force: true });
await dropDatabase(databaseName);
