import { is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../src/db/schema/index.js';
import type { TestServer } from './testServer.js';

/** Returns every row of every table as JSON text. */
export async function dumpDatabase(server: TestServer) {
    const tables = Object.values(schema).filter((value) => is(value, PgTable));
    const results = await Promise.all(tables.map((table) => server.db.execute(sql`select * from ${table}`)));
    return JSON.stringify(results.map((result) => result.rows));
}
