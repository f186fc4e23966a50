import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { addDays, subDays } from 'date-fns';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import type { GooglePlayOptions } from '../../src/integrations/billing/googlePlayApi.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.dayleaf.mobile/purchases';
const CLIENT_EMAIL = 'billing@example.com';

interface GooglePlayMock {
    options: GooglePlayOptions;
    acknowledgedTokens: string[];
    /** Adds an active, unacknowledged subscription and returns its purchase token. */
    addSubscription(userId: string, overrides?: object): string;
    updateSubscription(purchaseToken: string, overrides: object): void;
    setErrorStatus(purchaseToken: string, status: number): void;
    close(): void;
}

export function buildLineItem(tier: string, expiryTime = addDays(new Date(), 29)): object {
    return { productId: `dayleaf.${tier}.monthly`, expiryTime };
}

/** Serves the OAuth token endpoint and the two subscription endpoints on loopback. */
export async function startGooglePlayMock(): Promise<GooglePlayMock> {
    const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
    const accessToken = randomUUID();
    const subscriptions = new Map<string, object>();
    const errorStatuses = new Map<string, number>();
    const acknowledgedTokens: string[] = [];

    const app = express();
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const tokenUrl = `${apiUrl}/token`;

    app.post('/token', express.urlencoded(), async (request, response) => {
        const { assertion } = request.body as { assertion: string };
        const { payload } = await jwtVerify(assertion, publicKey, {
            issuer: CLIENT_EMAIL,
            audience: tokenUrl,
        });
        const hasScope = payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
        response.status(hasScope ? 200 : 400).json({ access_token: accessToken });
    });
    app.use((request, response, next) => {
        if (request.headers.authorization === `Bearer ${accessToken}`) {
            next();
        } else {
            response.sendStatus(401);
        }
    });
    app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
        const subscription = subscriptions.get(params.token);
        response.status(errorStatuses.get(params.token) ?? (subscription ? 200 : 400)).json(subscription);
    });
    app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, ({ params }, response) => {
        const [purchaseToken, method] = params.action.split(':');
        if (purchaseToken && method === 'acknowledge') {
            acknowledgedTokens.push(purchaseToken);
        }
        response.sendStatus(204);
    });

    return {
        options: {
            apiUrl,
            serviceAccount: {
                client_email: CLIENT_EMAIL,
                private_key: await exportPKCS8(privateKey),
                token_uri: tokenUrl,
            },
        },
        acknowledgedTokens,
        addSubscription(userId, overrides) {
            const purchaseToken = `token.AO-${randomUUID()}`;
            subscriptions.set(purchaseToken, {
                subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
                acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
                startTime: subDays(new Date(), 1),
                externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
                lineItems: [buildLineItem('standard')],
                ...overrides,
            });
            return purchaseToken;
        },
        updateSubscription(purchaseToken, overrides) {
            subscriptions.set(purchaseToken, { ...subscriptions.get(purchaseToken), ...overrides });
        },
        setErrorStatus: (purchaseToken, status) => errorStatuses.set(purchaseToken, status),
        close: () => server.close(),
    };
}
