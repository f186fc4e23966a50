import { runWithClient } from '../src/db/migrations.js';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    const maintenanceUrl = new URL(databaseUrl);
    const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
    maintenanceUrl.pathname = '/postgres';

    await runWithClient(maintenanceUrl.href, async (client) => {
        const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
        if (rowCount === 0) {
            await client.query(`create database ${client.escapeIdentifier(databaseName)}`);
        }
    });
}
