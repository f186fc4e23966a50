import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrations.js';
import { users, voices } from '../../src/db/schema/index.js';
import { STOCK_VOICES } from '../../src/db/stockVoices.js';
import { startSession } from '../../src/modules/auth/sessions.service.js';
import { syncResponseSchema } from '../../src/modules/sync/sync.schemas.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { PROCESS_ROLE: 'api' } });

beforeEach(async () => {
    await server.db.execute(sql`drop schema public, drizzle, graphile_worker cascade; create schema public`);
});

async function applyFirstMigration() {
    const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'dayleaf-migrations-'));
    onTestFinished(() => rm(migrationsDirectory, { recursive: true }));
    await cp(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });

    const journalPath = path.join(migrationsDirectory, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8'));
    await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
    await migrate(server.db, { migrationsFolder: migrationsDirectory });
}

describe('migrateDatabase', () => {
    it('upgrades the rows of the first schema to complete API records', async () => {
        await applyFirstMigration();
        await server.db.execute(
            await readFile(new URL('../fixtures/initialSchemaRows.sql', import.meta.url), 'utf8'),
        );

        await migrateDatabase(server.env.DATABASE_URL);

        const [user] = await server.db.select().from(users);
        const { accessToken } = await startSession(server.dependencies, user);
        const { body } = await server.api.get('/sync').auth(accessToken, { type: 'bearer' });
        const expectedPages = [{ text: 'Wet my hands.' }, { text: 'Dry my hands.' }];
        expect(syncResponseSchema.parse(body)).toMatchObject({
            profiles: [{ name: 'Sam' }],
            creations: [{ pages: expectedPages, approvedContent: { pages: expectedPages } }],
            planDays: [{ activities: [{ title: 'Breakfast', state: 'done' }] }],
        });
    });

    it('can run concurrently on an empty database', async () => {
        await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(server.env.DATABASE_URL)));

        expect(await server.db.$count(voices)).toBe(STOCK_VOICES.length);
    });
});
