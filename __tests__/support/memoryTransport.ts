import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { mapKeys } from 'es-toolkit/object';

import type { MemoryRequest, MemoryResponse } from '@/dev/memoryServer/http';

/** Resolves with null when no response arrives. */
export type SendRequest = (request: MemoryRequest) => Promise<MemoryResponse | null>;

function parseBody(data: unknown): MemoryRequest['body'] {
    if (data instanceof FormData) {
        return { key: data.getAll('key')[0], file: data.getAll('file')[0] };
    }
    return typeof data === 'string' ? (JSON.parse(data) as MemoryRequest['body']) : {};
}

export function toMemoryRequest(
    method: string,
    url: string,
    headers: Record<string, string>,
    data?: unknown,
): MemoryRequest {
    const { pathname, searchParams } = new URL(url);
    return {
        method: method.toUpperCase(),
        path: pathname,
        query: Object.fromEntries(searchParams),
        headers: mapKeys(headers, (_value, name) => name.toLowerCase()),
        body: parseBody(data),
    };
}

/** Replaces only the network: the client's interceptors and serialization still run. */
export function createAxiosAdapter(sendRequest: SendRequest): AxiosAdapter {
    return async (config) => {
        const result = await sendRequest(
            toMemoryRequest(
                config.method ?? 'get',
                axios.getUri(config),
                config.headers.toJSON(true),
                config.data,
            ),
        );
        if (!result) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const response = {
            status: result.status,
            statusText: '',
            data: JSON.stringify(result.body),
            headers: { 'content-type': typeof result.body === 'string' ? 'text/html' : 'application/json' },
            config,
        };
        if (result.status >= 400) {
            throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    };
}
