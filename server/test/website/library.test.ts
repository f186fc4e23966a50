import { describe, expect, it } from 'vitest';

import { createProfile, insertApprovedCreation } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpLibrary } from './setUpLibrary.js';
import { createWebsiteClient, signInToWebsite } from './websiteClient.js';

const server = await setUpTestServer();

describe('the library', async () => {
    const { user, creation, client } = await setUpLibrary(server);
    const otherProfile = await createProfile(user, { name: 'Zoë' });
    await insertApprovedCreation(user, otherProfile.id, {
        type: 'routine',
        title: 'Zoë’s café',
        pageTexts: ['I order a crêpe.', 'I pay.'],
    });
    const privatePaths = [
        ['page', `/library/${creation.id}`],
        ['edit form', `/library/${creation.id}/edit`],
        ['PDF', `/library/${creation.id}/pdf`],
        ['picture', `/library/media/${creation.pages[0].imageKey}`],
    ];

    async function listTitles(query: Record<string, string>) {
        const { $ } = await client.openPage(`/library?${new URLSearchParams(query)}`);
        return $.extract({ titles: ['.creation-card strong'] }).titles;
    }

    it.each([
        ['', ['Zoë’s café', 'The park']],
        [" CAFE  zoe's ", ['Zoë’s café']],
        ['crepe', ['Zoë’s café']],
        ['swings', ['The park']],
        ['%', []],
    ])('finds for the search "%s" the titles %j', async (search, expectedTitles) => {
        expect(await listTitles({ search })).toEqual(expectedTitles);
    });

    it('filters by profile', async () => {
        expect(await listTitles({ profileId: otherProfile.id })).toEqual(['Zoë’s café']);
    });

    it('shows the empty state to a new account', async () => {
        const newClient = await signInToWebsite(server, await server.createUser());

        const page = await newClient.openPage('/library');

        expect(page.text).toContain('No stories or routines yet');
    });

    it.each(privatePaths)("serves a creation's %s to its owner", async (_name, path) => {
        expect((await client.agent.get(path)).status).toBe(200);
    });

    it.each(privatePaths)("hides a creation's %s from another account", async (_name, path) => {
        const otherClient = await signInToWebsite(server, await server.createUser());

        expect((await otherClient.agent.get(path)).status).toBe(404);
    });

    it.each(privatePaths)("asks for sign-in before a creation's %s", async (_name, path) => {
        const page = await createWebsiteClient(server).openPage(path);

        expect(page.getFieldValue('returnTo')).toBe(path);
    });
});
