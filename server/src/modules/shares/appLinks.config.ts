import { z } from 'zod';

const fingerprintSchema = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Expected 32 hexadecimal bytes separated by colons');

export const appLinksEnvSchema = z.object({
    APPLE_TEAM_ID: z
        .string()
        .trim()
        .regex(/^[\dA-Z]{10}$/, 'Expected 10 uppercase letters or digits')
        .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
        .string()
        .transform((fingerprints) => fingerprints.split(','))
        .pipe(z.array(fingerprintSchema))
        .optional(),
});
