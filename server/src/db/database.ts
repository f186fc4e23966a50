import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        max: poolSize,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
    });

    function logConnectionError(error: Error): void {
        logger.warn({ err: error }, 'A database connection was lost');
    }

    // An `error` event without a listener ends the process. The pool listens only to idle clients.
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));

    return drizzle({ client: pool, casing: 'snake_case' });
}

/** Use this instead of `db.transaction()`, which never releases a pooled client whose `BEGIN` fails. */
export async function runTransaction<Result>(
    db: Database,
    runQueries: (tx: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
): Promise<Result> {
    const client = await db.$client.connect();
    try {
        return await drizzle({ client, casing: 'snake_case' }).transaction(runQueries, config);
    } finally {
        client.release();
    }
}

/** Returns the row of a statement that always yields one, such as an upsert with `returning()`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined || rows.length > 1) {
        throw new Error(`Expected 1 row, received ${rows.length}.`);
    }
    return row;
}
