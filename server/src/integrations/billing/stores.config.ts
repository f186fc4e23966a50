import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { APPLE_ROOT_CA_G3_FINGERPRINT } from './appStoreSignature.js';
import { GOOGLE_PLAY_API_URL, serviceAccountSchema } from './googlePlayApi.js';
import type { StoreOptions } from './storePurchaseVerifier.js';

const serviceAccountFileSchema = z.string().transform((filePath, context) => {
    try {
        return serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
    } catch {
        // The caught error can quote the private key.
        context.addIssue('Expected the path of a readable service account key in JSON format');
        return null;
    }
});

/** Each setting enables one store. */
export const storesEnvSchema = z.object({
    APP_STORE_ENVIRONMENTS: z
        .string()
        .transform((names) => names.split(',').map((name) => name.trim()))
        .pipe(z.array(z.enum(['Production', 'Sandbox'])))
        .optional(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema.optional(),
});

export function getStoreOptions({
    APP_STORE_ENVIRONMENTS: environments,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccount,
}: z.infer<typeof storesEnvSchema>): StoreOptions {
    return {
        appStore: environments ? { environments, rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT } : null,
        googlePlay: serviceAccount ? { serviceAccount, apiUrl: GOOGLE_PLAY_API_URL } : null,
    };
}
