import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';

import { StartupError } from '../errors.js';
import { voices } from './schema/index.js';
import { STOCK_VOICES } from './stockVoices.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Runs `useClient` on a connection of its own, outside the pool. */
export async function runWithClient<Result>(
    databaseUrl: string,
    useClient: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
    } catch (error) {
        const reason = error instanceof pg.DatabaseError ? error.message : 'no response';
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). ` +
                'Start PostgreSQL there, or set DATABASE_URL to a running server.',
        );
    }
    try {
        return await useClient(client);
    } finally {
        await client.end();
    }
}

/** Applies pending migrations. An advisory lock lets several processes start at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    await runWithClient(databaseUrl, async (client) => {
        await client.query(`select pg_advisory_lock(hashtext('dayleaf_migrations'))`);
        const db = drizzle({ client, casing: 'snake_case' });
        await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
        await runMigrations({ connectionString: databaseUrl });
        await db
            .insert(voices)
            .values(
                STOCK_VOICES.map(
                    (voice) => ({ ...voice, kind: 'stock', state: 'ready', syncSequence: 0 }) as const,
                ),
            )
            .onConflictDoNothing();
    });
}
