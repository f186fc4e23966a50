import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/testServer.js';
import { createExampleAccount } from './exampleAccount.js';
import { createExampleRequests, type ExampleRequest } from './exampleRequests.js';
import { operations } from './operations.js';
import { sendRequest } from './sendRequest.js';

const INVALID_VALUES = [
    undefined,
    null,
    true,
    -1,
    1.5,
    2 ** 31,
    '',
    'a\0b',
    '\ud800',
    'a'.repeat(5000),
    `'"%_\\(.*[`,
    '0000-01-01',
    '9999-12-31T23:59:59-12:00',
    'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF',
    [],
    [null],
    { length: 1 },
];

const server = await setUpTestServer();
const account = await createExampleAccount(server);
const exampleRequests = createExampleRequests(account);

/** Returns copies of `value` in each of which one field, at any depth, has one of the invalid values. */
function mutateFields<Value>(value: Value): Value[] {
    if (typeof value !== 'object' || value === null) {
        return [];
    }
    return Object.entries(value).flatMap(([key, field]) =>
        [...INVALID_VALUES, ...mutateFields(field)].map((replacement) =>
            Object.assign(structuredClone(value), { [key]: replacement }),
        ),
    );
}

function mutateRequest(request: ExampleRequest): ExampleRequest[] {
    const { file } = request;
    return [
        ...mutateFields(request.params).map((params) => ({ ...request, params })),
        ...mutateFields(request.query).map((query) => ({ ...request, query })),
        ...mutateFields(request.body).map((body) => ({ ...request, body })),
        ...(request.body || file ? [{ params: request.params }] : []),
        ...(file
            ? [0, 12, 30, 44].map((byteCount) => ({ ...request, file: file.subarray(0, byteCount) }))
            : []),
    ];
}

const cases = operations
    .map(({ name }) => [name, mutateRequest(exampleRequests[name])] as const)
    .filter(([, requests]) => requests.length > 0);

describe('generated invalid requests', () => {
    it.each(cases)('to %s cause no server error', async (name, requests) => {
        const failedRequests = [];

        for (const request of requests) {
            const { status } = await sendRequest(account.user.api, name, request);
            if (status >= 500) {
                failedRequests.push(request);
            }
        }

        expect(failedRequests).toEqual([]);
        // With an ended session, every request would pass by being rejected before its handler.
        await account.user.api.get('/sync').expect(200);
    });
});
