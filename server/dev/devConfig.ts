import { join } from 'node:path';

import { z } from 'zod';

import { configSchema } from '../src/config.js';

export const devEnvSchema = z.object({
    SEED_DEMO_DATA: z.stringbool().default(true),
    FAKE_AI_IMAGE_DELAY_MS: z.coerce.number().int().min(0).optional(),
    AI_BASE_URL: z.string().optional(),
    PORT: configSchema.shape.PORT,
});

/** Development values for the settings that production leaves to the operator. */
export function createDefaultEnv(port: number): Record<string, string> {
    return {
        DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/dayleaf',
        PUBLIC_URL: `http://localhost:${port}`,
        MEDIA_DIRECTORY: join(import.meta.dirname, '../.media'),
        TOKEN_SECRET: 'dayleaf-development-only-token-secret',
        OPERATOR_NAME: 'Dayleaf',
        OPERATOR_EMAIL: 'support@example.com',
        LOG_LEVEL: 'warn',
    };
}
