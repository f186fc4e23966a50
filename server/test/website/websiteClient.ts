import { load } from 'cheerio';
import supertest from 'supertest';

import type { TestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

/** A browser without JavaScript: it keeps cookies, follows redirects and submits the forms of a page. */
export function createWebsiteClient(server: TestServer) {
    const agent = supertest.agent(server.url);

    function parsePage(response: supertest.Response) {
        const $ = load(response.text);
        return {
            $,
            status: response.status,
            heading: $('h1').text(),
            text: $('body').text(),
            getFieldValue: (name: string) => $(`[name="${name}"]`).val(),
            getFieldError: (name: string) => $(`.field-error[id="${name}-description"]`).text(),
            async submitForm(buttonLabel: string, values: Record<string, string> = {}) {
                const form = $(`form:has(button:contains("${buttonLabel}"))`);
                const initialValues = Object.fromEntries(
                    form.serializeArray().map(({ name, value }) => [name, value]),
                );
                return parsePage(
                    await agent
                        .post(form.attr('action'))
                        .type('form')
                        .send({ ...initialValues, ...values })
                        .redirects(1),
                );
            },
        };
    }

    return {
        agent,
        openPage: async (path: string) => parsePage(await agent.get(path).accept('html').redirects(1)),
    };
}

export async function signInToWebsite(server: TestServer, { email, password }: TestUser) {
    const client = createWebsiteClient(server);
    await (await client.openPage('/sign-in')).submitForm('Sign in', { email, password });
    return client;
}
