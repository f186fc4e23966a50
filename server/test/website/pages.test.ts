import { describe, expect, it } from 'vitest';

import { setUpShare } from '../shares/setUpShare.js';
import { createProfile } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { signInToWebsite } from './websiteClient.js';

const MARKUP = '"></title></textarea><marquee>&amp;';

const server = await setUpTestServer({ env: { DAILY_LIMIT_FREE: '123' } });
const { user, creation, share } = await setUpShare(await server.createUser({ tier: 'standard' }), {
    title: MARKUP,
    pageTexts: Array(4).fill(MARKUP),
    hasNarration: true,
});
await createProfile(user, { name: MARKUP });
const client = await signInToWebsite(server, user);

describe.each([
    ['the library', `/library?search=${encodeURIComponent(MARKUP)}`],
    ['a creation', `/library/${creation.id}`],
    ['the edit form', `/library/${creation.id}/edit`],
    ['the share page', `/s/${share.token}`],
])('%s', (_name, path) => {
    it('shows markup in titles, names and page text as text', async () => {
        const page = await client.openPage(path);

        expect(page.text).toContain(MARKUP);
        expect(page.$('marquee')).toHaveLength(0);
    });

    it('allows no inline code and no other origin', async () => {
        const response = await client.agent.get(path);

        expect(response.headers['content-security-policy']).toMatch(
            /^default-src 'none'(;[a-z-]+ '(self|none)')+$/,
        );
    });
});

describe('the share page', () => {
    it('holds the picture and narration of every page in its HTML', async () => {
        const { $ } = await client.openPage(`/s/${share.token}`);

        const { urls } = $.extract({ urls: [{ selector: 'main img, main audio', value: 'src' }] });

        const keys = creation.pages.flatMap((page) => [page.imageKey, page.audioKey]);
        expect(urls).toEqual(keys.map((key) => `/shared/${share.token}/media/${key}`));
    });

    it.each([
        ['A4 PDF', `/shared/${share.token}/pdf?paperSize=a4`],
        ['Open in app', `dayleaf://s/${share.token}`],
    ])('has the link "%s"', async (label, expectedUrl) => {
        const { $ } = await client.openPage(`/s/${share.token}`);

        expect($(`a:contains("${label}")`).attr('href')).toBe(expectedUrl);
    });

    it('sets no cookie', async () => {
        const response = await server.api.get(`/s/${share.token}`);

        expect(response.headers['set-cookie']).toBeUndefined();
    });

    it('shows "No longer shared." after revocation', async () => {
        const { share: revokedShare } = await setUpShare(user);
        await user.api.delete(`/shares/${revokedShare.id}`);

        const page = await client.openPage(`/s/${revokedShare.token}`);

        expect(page.heading).toBe('No longer shared.');
    });
});

describe('public pages', () => {
    it.each([
        ['/', 'not a medical device'],
        ['/privacy', 'Example Operator'],
        ['/privacy', 'operator@example.com'],
        ['/privacy', server.env.AI_PROVIDER_NAME],
        ['/terms', 'Example Operator'],
        ['/terms', '123 pictures a day'],
    ])('%s mentions "%s"', async (path, expectedText) => {
        expect((await client.openPage(path)).text).toContain(expectedText);
    });

    it.each([
        ['text/html', 'text/html'],
        ['*/*', 'application/json'],
    ])('answers an unknown path that accepts %s with a 404 in %s', async (accept, type) => {
        const response = await server.api.get('/unknown').set('Accept', accept);

        expect(response).toMatchObject({ status: 404, type });
    });
});
