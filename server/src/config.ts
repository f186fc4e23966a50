import path from 'node:path';

import { z } from 'zod';

import { StartupError } from './errors.js';
import { aiEnvSchema } from './integrations/ai/ai.config.js';
import { limits } from './limits.js';
import { appLinksEnvSchema } from './modules/shares/appLinks.config.js';

const requiredTextSchema = z.string().trim().min(1);
const positiveIntegerSchema = z.coerce.number().int().positive();

export const configSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    // Each of the two worker pools holds one connection to listen for jobs.
    DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(20),
    HOST: requiredTextSchema.optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    MEDIA_DIRECTORY: requiredTextSchema.transform((directory) => path.resolve(directory)),
    TOKEN_SECRET: z.string().min(32),
    ACCESS_TOKEN_LIFETIME_SECONDS: positiveIntegerSchema.max(86_400).default(900),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    WORKER_CONCURRENCY: positiveIntegerSchema.default(8),
    IMAGE_WORKER_CONCURRENCY: positiveIntegerSchema.default(16),
    DAILY_LIMIT_FREE: positiveIntegerSchema.default(200),
    DAILY_LIMIT_PAID: positiveIntegerSchema.default(2000),
    REGISTRATIONS_PER_HOUR: positiveIntegerSchema.default(limits.registrationsPerHour),
    OPERATOR_NAME: requiredTextSchema,
    OPERATOR_EMAIL: z.email(),
    ...aiEnvSchema.shape,
    ...appLinksEnvSchema.shape,
});

export type Config = z.infer<typeof configSchema>;

/** Throws a `StartupError` that names each missing or invalid setting. A blank value counts as missing. */
export function parseEnv<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
    const values = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
    const result = schema.safeParse(values);
    if (result.success) {
        return result.data;
    }
    const problems = result.error.issues.map((issue) => {
        const name = String(issue.path[0]);
        return name in values ? `  ${name} is invalid: ${issue.message}` : `  ${name} is missing`;
    });
    throw new StartupError(['Invalid configuration:', ...problems].join('\n'));
}
