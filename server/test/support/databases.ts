import { runWithClient } from '../../src/db/migrations.js';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dayleaf';

/** Returns the URL of a database on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string) {
    const url = new URL(SERVER_URL);
    url.pathname = databaseName;
    url.searchParams.set('options', '-c synchronous_commit=off');
    return url.href;
}

export async function runAdminQuery(text: string, values: unknown[] = []) {
    const { rows } = await runWithClient(getDatabaseUrl('postgres'), (client) => client.query(text, values));
    return rows;
}

export async function dropDatabase(databaseName: string) {
    await runAdminQuery(`drop database if exists ${databaseName} with (force)`);
}

/** Ends the matching connections from the server's side, as a PostgreSQL restart does. */
export async function terminateConnections(databaseUrl: string, queryPattern = '%') {
    await runAdminQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and query like $2',
        [new URL(databaseUrl).pathname.slice(1), queryPattern],
    );
}
