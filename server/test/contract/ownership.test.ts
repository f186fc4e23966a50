import { isDeepStrictEqual } from 'node:util';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/testServer.js';
import { createExampleAccount } from './exampleAccount.js';
import { createExampleRequests } from './exampleRequests.js';
import { operations } from './operations.js';
import { sendRequest } from './sendRequest.js';

const server = await setUpTestServer();
const account = await createExampleAccount(server);
const otherAccount = await createExampleAccount(server);
const ownRequests = createExampleRequests(account);

// One case for each id in each request: the account's own request, with that id taken from the other account.
const foreignIdCases = Object.entries(otherAccount.ids).flatMap(([idName, foreignId]) =>
    Object.entries(createExampleRequests({ ...account, ids: { ...account.ids, [idName]: foreignId } }))
        .filter(([name, request]) => !isDeepStrictEqual(request, ownRequests[name]))
        .map(([name, request]) => [name, idName, request] as const),
);

describe('ownership', () => {
    it('is tested for every operation in openapi.json', () => {
        expect(Object.keys(ownRequests).sort()).toEqual(operations.map(({ name }) => name).sort());
    });

    it.each(operations.filter(({ isPublic }) => !isPublic).map(({ name }) => name))(
        '%s requires an access token',
        async (name) => {
            const response = await sendRequest(server.api, name, ownRequests[name]);

            expect(response.status).toBe(401);
        },
    );

    it.each(foreignIdCases)("%s is a 404 with another account's %s", async (name, _idName, request) => {
        const response = await sendRequest(account.user.api, name, request);

        expect(response.status).toBe(404);
    });

    it.each([...new Set(foreignIdCases.map(([name]) => name))])(
        "%s accepts the account's own ids",
        async (name) => {
            const owner = await createExampleAccount(server);

            const response = await sendRequest(owner.user.api, name, createExampleRequests(owner)[name]);

            expect(response.status).not.toBeOneOf([400, 404]);
        },
    );

    it("GET /sync returns none of another account's records", async () => {
        const responseText = JSON.stringify(await account.user.sync());

        expect(Object.values(otherAccount.ids).filter((id) => responseText.includes(id))).toEqual([]);
    });
});
