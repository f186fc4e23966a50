import { z } from 'zod';

import { configSchema, parseEnv } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { exitOnStartupError } from './process.js';

try {
    const { DATABASE_URL } = parseEnv(
        z.object({ DATABASE_URL: configSchema.shape.DATABASE_URL }),
        process.env,
    );
    await migrateDatabase(DATABASE_URL);
    console.log('The database is up to date.');
} catch (error) {
    exitOnStartupError(error);
}
