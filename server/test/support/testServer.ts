import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, afterEach, inject } from 'vitest';

import { startFakeAiService } from '../../dev/fake-ai/fakeAiService.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { configSchema, parseEnv } from '../../src/config.js';
import type { Database } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { dropDatabase, getDatabaseUrl, runAdminQuery } from './databases.js';
import { createTestUser, type UserOverrides } from './testUser.js';
import { waitUntil } from './waitUntil.js';

interface TestServerOptions extends Partial<Pick<Dependencies, 'mailer' | 'purchaseVerifier'>> {
    env?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

/** Starts the real server and worker on a new database. Call it at the top level of a file or a `describe`. */
export async function setUpTestServer({ env: envOverrides, ...adapters }: TestServerOptions = {}) {
    const templateName = inject('templateDatabaseName');
    const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
    await runAdminQuery(`create database ${databaseName} template ${templateName}`);
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'dayleaf-media-'));
    const fakeAi = await startFakeAiService();
    const fakeMailer = createFakeMailer();
    const logLines: string[] = [];

    const env = {
        DATABASE_URL: getDatabaseUrl(databaseName),
        DATABASE_POOL_SIZE: '10',
        HOST: '127.0.0.1',
        PORT: '0',
        PUBLIC_URL: 'http://dayleaf.test',
        MEDIA_DIRECTORY: mediaDirectory,
        TOKEN_SECRET: randomBytes(32).toString('hex'),
        OPERATOR_NAME: 'Example Operator',
        OPERATOR_EMAIL: 'operator@example.com',
        AI_MAX_RETRIES: '0',
        ...fakeAi.env,
        ...envOverrides,
    };
    const { dependencies, port, stop } = await startServer({
        config: parseEnv(configSchema, env),
        logger: createLogger('info', { write: (line) => logLines.push(line) }),
        mailer: fakeMailer,
        purchaseVerifier: createFakePurchaseVerifier(),
        ...adapters,
    });
    const url = `http://127.0.0.1:${port}`;

    afterEach(({ task }) => {
        if (task.result?.state === 'fail') {
            console.error(logLines.filter((line) => line.includes('"err":')).join(''));
        }
        logLines.length = 0;
        fakeAi.clearFaults();
    });

    afterAll(async () => {
        await fakeAi.close();
        await stop();
        await dropDatabase(databaseName);
        await rm(mediaDirectory, { recursive: true });
    });

    return {
        url,
        env,
        dependencies,
        db: dependencies.db,
        fakeAi,
        sentMail: fakeMailer.sentMail,
        logLines,
        api: supertest(url),
        createUser: (overrides?: UserOverrides) => createTestUser(dependencies, url, overrides),
        waitForJobs: () => waitForJobs(dependencies.db),
        retryFailedJobs: () => retryFailedJobs(dependencies.db),
    };
}

/** Waits until no job is running or due. A failed job that waits for its next attempt is not due. */
async function waitForJobs(db: Database) {
    await waitUntil(async () => {
        const { rows } = await db.execute(sql`
            select id from graphile_worker.jobs
            where locked_at is not null or (run_at <= now() and attempts < max_attempts)
        `);
        return rows.length === 0;
    });
}

/** Skips the backoff of every failed job, then waits for the jobs to run. */
async function retryFailedJobs(db: Database) {
    await waitForJobs(db);
    await db.execute(sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        from graphile_worker.jobs where attempts > 0
    `);
    // Rescheduling notifies no worker, so the jobs would wait for the next poll.
    await db.execute(sql`select pg_notify('jobs:insert', '{"count":1}')`);
    await waitForJobs(db);
}
