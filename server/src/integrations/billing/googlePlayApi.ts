import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { APPLICATION_ID } from './products.js';
import { PurchaseVerificationError } from './purchaseVerifier.js';

export const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 6_000;
/** Google Play answers 410 for a token that expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The fields that are used from a service account's JSON key file. */
export const serviceAccountSchema = z.object({
    client_email: z.string(),
    private_key: z.string(),
    token_uri: z.url(),
});

const tokenResponseSchema = z.object({ access_token: z.string() });

export interface GooglePlayOptions {
    apiUrl: string;
    serviceAccount: z.infer<typeof serviceAccountSchema>;
}

async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    try {
        return await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    } catch (cause) {
        throw new PurchaseVerificationError('unavailable', 'Google Play is unreachable.', { cause });
    }
}

async function requestAccessToken({ serviceAccount }: GooglePlayOptions): Promise<string> {
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(serviceAccount.client_email)
        .setAudience(serviceAccount.token_uri)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));
    const response = await sendRequest(serviceAccount.token_uri, {
        method: 'POST',
        body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    });
    if (!response.ok) {
        throw new PurchaseVerificationError(
            'unavailable',
            `The service account's token_uri answered with status ${response.status}.`,
        );
    }
    return tokenResponseSchema.parse(await response.json()).access_token;
}

/** Sends an authorized request to `path` under this application's `purchases` resource. */
export async function requestPurchasesApi(
    options: GooglePlayOptions,
    method: 'GET' | 'POST',
    path: string,
): Promise<Response> {
    const response = await sendRequest(
        `${options.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/${path}`,
        { method, headers: { Authorization: `Bearer ${await requestAccessToken(options)}` } },
    );
    if (!response.ok) {
        throw new PurchaseVerificationError(
            INVALID_TOKEN_STATUSES.includes(response.status) ? 'invalid' : 'unavailable',
            `Google Play answered with status ${response.status}.`,
        );
    }
    return response;
}
