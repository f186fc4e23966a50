import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { migrateDatabase } from '../../src/db/migrations.js';
import { exitOnStartupError } from '../../src/process.js';
import { dropDatabase, getDatabaseUrl, runAdminQuery } from './databases.js';

declare module 'vitest' {
    interface ProvidedContext {
        templateDatabaseName: string;
    }
}

// Unique to this run. It is also the prefix of every database that the run creates.
const templateDatabaseName = `dayleaf_test_${randomBytes(4).toString('hex')}`;

export async function setup(project: TestProject) {
    await runAdminQuery(`create database ${templateDatabaseName}`).catch(exitOnStartupError);
    await migrateDatabase(getDatabaseUrl(templateDatabaseName));
    project.provide('templateDatabaseName', templateDatabaseName);
}

export async function teardown() {
    const rows = await runAdminQuery('select datname from pg_database where starts_with(datname, $1)', [
        templateDatabaseName,
    ]);
    for (const { datname } of rows) {
        await dropDatabase(datname);
    }
}
