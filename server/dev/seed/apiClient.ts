import { v5 as createNameBasedUuid } from 'uuid';

import type { AuthResponse } from '../../src/modules/auth/auth.schemas.js';
import type { SyncResponse } from '../../src/modules/sync/sync.schemas.js';

class ResponseError extends Error {
    readonly status: number;

    constructor(status: number, message: string) {
        super(message);
        this.status = status;
    }
}

export interface ApiClient {
    user: AuthResponse['user'];
    /** Returns the same UUID for `name` on every run, so that a run finds what an earlier one created. */
    deriveId: (name: string) => string;
    sendRequest: (method: string, path: string, body?: object, idempotencyKey?: string) => Promise<Response>;
}

async function sendRequest(method: string, url: string, body?: object, headers = {}): Promise<Response> {
    const response = await fetch(
        url,
        body instanceof FormData
            ? { method, headers, body }
            : {
                  method,
                  headers: { ...headers, 'Content-Type': 'application/json' },
                  body: JSON.stringify(body),
              },
    );
    if (!response.ok) {
        throw new ResponseError(
            response.status,
            `${method} ${url} returned ${response.status}: ${await response.text()}`,
        );
    }
    return response;
}

/** Resolves to undefined when a request of `operation` fails with `status`. */
export async function ignoreStatus<Result>(
    status: number,
    operation: Promise<Result>,
): Promise<Result | undefined> {
    try {
        return await operation;
    } catch (error) {
        if (error instanceof ResponseError && error.status === status) {
            return undefined;
        }
        throw error;
    }
}

export async function signInOrRegister(
    apiUrl: string,
    account: { email: string; password: string; displayName: string },
): Promise<ApiClient> {
    const { email, password } = account;
    const response =
        (await ignoreStatus(401, sendRequest('POST', `${apiUrl}/auth/login`, { email, password }))) ??
        (await sendRequest('POST', `${apiUrl}/auth/register`, account));
    const { accessToken, user } = (await response.json()) as AuthResponse;
    return {
        user,
        deriveId: (name) => createNameBasedUuid(name, user.id),
        sendRequest: (method, path, body, idempotencyKey) =>
            sendRequest(method, apiUrl + path, body, {
                Authorization: `Bearer ${accessToken}`,
                ...(idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {}),
            }),
    };
}

type AccountRecords = Pick<SyncResponse, 'profiles' | 'worldItems' | 'creations' | 'planDays' | 'shares'>;

export async function fetchRecords(client: ApiClient): Promise<AccountRecords> {
    const pages: SyncResponse[] = [];
    let page: SyncResponse | undefined;
    do {
        const response = await client.sendRequest(
            'GET',
            page ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync',
        );
        page = (await response.json()) as SyncResponse;
        pages.push(page);
    } while (page.hasMore);
    return {
        profiles: pages.flatMap(({ profiles }) => profiles),
        worldItems: pages.flatMap(({ worldItems }) => worldItems),
        creations: pages.flatMap(({ creations }) => creations),
        planDays: pages.flatMap(({ planDays }) => planDays),
        shares: pages.flatMap(({ shares }) => shares),
    };
}
