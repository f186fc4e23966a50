import { describe, expect, it } from 'vitest';

import { createDraftCreation, generateCreation } from '../support/creationFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ env: { AI_MAX_RETRIES: '1' } });

describe('generation', () => {
    it.each([
        ['one 429', { fault: 'rate_limit', count: 1 }, ['done', 'done', 'done']],
        ['only 429', { fault: 'rate_limit' }, ['done', 'failed', 'done']],
        ['bytes that are not an image', { fault: 'malformed' }, ['done', 'failed', 'done']],
    ] as const)(
        'ends ready for review when one page gets %s',
        async (_description, fault, expectedStates) => {
            const user = await server.createUser();
            const draft = await createDraftCreation(user);
            server.fakeAi.addFault({ capability: 'image', match: draft.pages[1].sceneDescription, ...fault });

            const creation = await generateCreation(user, draft);

            expect(creation.status).toBe('ready_for_review');
            expect(creation.pages.map((page) => page.imageState)).toEqual(expectedStates);
        },
    );
});
