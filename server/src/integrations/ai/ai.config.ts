import { z } from 'zod';
import { STOCK_VOICES } from '../../db/stockVoices.js';

const baseUrlSchema = z.url({ protocol: /^https?$/ });
const nonEmptyStringSchema = z.string().trim().min(1);

/** No host, model or voice has a default, because the operator chooses the AI service. */
export const aiEnvSchema = z.object({
    AI_PROVIDER_NAME: nonEmptyStringSchema,
    AI_BASE_URL: baseUrlSchema,
    AI_API_KEY: nonEmptyStringSchema.optional(),
    AI_TIMEOUT_MS: z.coerce.number().int().positive().default(120_000),
    AI_MAX_RETRIES: z.coerce.number().int().min(0).max(10).default(2),

    AI_CHAT_MODEL: nonEmptyStringSchema,
    AI_CHAT_BASE_URL: baseUrlSchema.optional(),
    AI_CHAT_API_KEY: nonEmptyStringSchema.optional(),

    AI_IMAGE_MODEL: nonEmptyStringSchema,
    AI_IMAGE_BASE_URL: baseUrlSchema.optional(),
    AI_IMAGE_API_KEY: nonEmptyStringSchema.optional(),
    AI_IMAGE_SIZE: z
        .string()
        .regex(/^(\d+)x\1$/, 'Expected a square size such as 1024x1024')
        .default('1024x1024'),
    AI_IMAGE_RESPONSE_FORMAT: z.literal('b64_json').optional(),
    AI_MAX_REFERENCE_IMAGES: z.coerce.number().int().min(1).max(16).default(4),

    AI_SPEECH_MODEL: nonEmptyStringSchema,
    AI_SPEECH_BASE_URL: baseUrlSchema.optional(),
    AI_SPEECH_API_KEY: nonEmptyStringSchema.optional(),
    AI_SPEECH_FORMAT: z.enum(['mp3', 'wav']).default('mp3'),
    AI_STOCK_VOICES: z
        .string()
        .transform((names) => names.split(','))
        .pipe(z.array(nonEmptyStringSchema).length(STOCK_VOICES.length)),

    AI_TRANSCRIPTION_MODEL: nonEmptyStringSchema,
    AI_TRANSCRIPTION_BASE_URL: baseUrlSchema.optional(),
    AI_TRANSCRIPTION_API_KEY: nonEmptyStringSchema.optional(),

    AI_CLONING_MODEL: nonEmptyStringSchema.optional(),
    AI_CLONING_BASE_URL: baseUrlSchema.optional(),
    AI_CLONING_API_KEY: nonEmptyStringSchema.optional(),
});

export type AiConfig = z.infer<typeof aiEnvSchema>;
