import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { generateDrizzleJson } from 'drizzle-kit/api';

import { MIGRATIONS_DIRECTORY } from '../src/db/migrations.js';
import * as schema from '../src/db/schema/index.js';

function parseTables(snapshotJson: string): unknown {
    return (JSON.parse(snapshotJson) as { tables: unknown }).tables;
}

const snapshotDirectory = path.join(MIGRATIONS_DIRECTORY, 'meta');
const snapshotNames = (await readdir(snapshotDirectory))
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort();
const latestSnapshot = await readFile(path.join(snapshotDirectory, snapshotNames.at(-1) ?? ''), 'utf8');
const currentSnapshot = JSON.stringify(generateDrizzleJson(schema, undefined, undefined, 'snake_case'));

if (!isDeepStrictEqual(parseTables(latestSnapshot), parseTables(currentSnapshot))) {
    console.error('src/db/schema differs from the latest migration. Run `npm run db:generate`.');
    process.exit(1);
}
