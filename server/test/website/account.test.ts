import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { websiteSessions } from '../../src/db/schema/index.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createWebsiteClient, signInToWebsite } from './websiteClient.js';

const SIGN_IN_HEADING = 'Welcome back';
const NEW_PASSWORD = 'a new password';

const server = await setUpTestServer();

function openPageSignedOut(path: string) {
    return createWebsiteClient(server).openPage(path);
}

async function requestResetCode(email: string) {
    const page = await (await openPageSignedOut('/password-reset')).submitForm('Send code', { email });
    const mail = await waitUntil(() => server.sentMail.find(({ to }) => to === email));
    return { page, code: /\d{6}/.exec(mail.text)[0] };
}

describe('sign-in', () => {
    it('opens the library for an account made in the app, however the email is typed', async () => {
        const { email, password } = await server.createUser();
        const page = await openPageSignedOut('/sign-in');

        const result = await page.submitForm('Sign in', { email: ` ${email.toUpperCase()} `, password });

        expect(result.heading).toBe('Library');
    });

    it('reports wrong credentials and keeps only the email', async () => {
        const { email } = await server.createUser();
        const page = await openPageSignedOut('/sign-in');

        const result = await page.submitForm('Sign in', { email, password: 'wrong password' });

        expect(result.$('[role=alert]').text()).toContain('don’t match');
        expect(result.getFieldValue('email')).toBe(email);
        expect(result.$.html()).not.toContain('wrong password');
    });

    it.each([
        ['/library/abc/edit', '/library/abc/edit'],
        ['//elsewhere.invalid', '/library'],
        ['https://elsewhere.invalid/library', '/library'],
    ])('redirects returnTo=%s to %s', async (returnTo, expectedLocation) => {
        const { email, password } = await server.createUser();
        const client = createWebsiteClient(server);
        const csrfToken = (await client.openPage('/sign-in')).getFieldValue('csrfToken');

        const response = await client.agent
            .post('/sign-in')
            .type('form')
            .send({ email, password, csrfToken, returnTo })
            .redirects(0);

        expect(response.headers.location).toBe(expectedLocation);
    });
});

describe('a session', () => {
    it('ends on sign-out', async () => {
        const user = await server.createUser();
        const client = await signInToWebsite(server, user);

        await (await client.openPage('/library')).submitForm('Sign out');

        expect(await server.db.$count(websiteSessions, eq(websiteSessions.userId, user.id))).toBe(0);
    });

    it('ends at its expiry', async () => {
        const client = await signInToWebsite(server, await server.createUser());
        await server.db.update(websiteSessions).set({ expiresAt: new Date(0) });

        const page = await client.openPage('/library');

        expect(page.heading).toBe(SIGN_IN_HEADING);
    });

    it('ends when the password is reset', async () => {
        const user = await server.createUser();
        const client = await signInToWebsite(server, user);
        const { page, code } = await requestResetCode(user.email);

        await page.submitForm('Change password', { code, password: NEW_PASSWORD });

        expect((await client.openPage('/library')).heading).toBe(SIGN_IN_HEADING);
    });

    it('does not authenticate API requests', async () => {
        const client = await signInToWebsite(server, await server.createUser());

        const response = await client.agent.get('/sync');

        expect(response.status).toBe(401);
    });
});

describe('CSRF protection', () => {
    it.each([
        '/sign-in',
        '/sign-out',
        '/register',
        '/password-reset',
        '/password-reset/confirm',
        '/delete-account',
        '/library/id/edit',
        '/library/id/approve',
    ])('rejects POST %s without a token', async (path) => {
        const client = await signInToWebsite(server, await server.createUser());

        const response = await client.agent.post(path).type('form').send({ title: 'Changed' });

        expect(response.status).toBe(403);
    });

    it("rejects another visitor's token", async () => {
        const client = await signInToWebsite(server, await server.createUser());
        const csrfToken = (await openPageSignedOut('/sign-in')).getFieldValue('csrfToken');

        const result = await (await client.openPage('/library')).submitForm('Sign out', { csrfToken });

        expect(result.heading).toBe('This page has expired');
    });
});

describe('registration', async () => {
    const existingUser = await server.createUser({ email: 'taken@example.com' });

    function buildRegistration() {
        return { displayName: 'Dana', email: `${randomUUID()}@example.com`, password: NEW_PASSWORD };
    }

    it('creates an account that works in the app', async () => {
        const registration = buildRegistration();

        await (await openPageSignedOut('/register')).submitForm('Create account', registration);

        expect((await server.api.post('/auth/login').send(registration)).status).toBe(200);
    });

    it.each([
        ['displayName', '   ', 'Please fill this in.'],
        ['displayName', 'x'.repeat(41), 'Use at most 40 characters.'],
        ['email', 'dana', 'Enter an email address like name@example.com.'],
        ['email', existingUser.email, 'This email already has an account. Try signing in.'],
        ['password', 'short', 'Use at least 8 characters.'],
    ])('shows an error beside %s for "%s"', async (name, value, expectedError) => {
        const page = await openPageSignedOut('/register');

        const result = await page.submitForm('Create account', { ...buildRegistration(), [name]: value });

        expect(result.getFieldError(name)).toBe(expectedError);
    });
});

describe('password reset', () => {
    it('accepts a pasted code with spaces', async () => {
        const { email } = await server.createUser();
        const { page, code } = await requestResetCode(email);

        await page.submitForm('Change password', {
            code: ` ${[...code].join(' ')} `,
            password: NEW_PASSWORD,
        });

        expect((await server.api.post('/auth/login').send({ email, password: NEW_PASSWORD })).status).toBe(
            200,
        );
    });

    it('reports a wrong code beside the field', async () => {
        const { page, code } = await requestResetCode((await server.createUser()).email);
        const wrongCode = code === '000000' ? '111111' : '000000';

        const result = await page.submitForm('Change password', { code: wrongCode, password: NEW_PASSWORD });

        expect(result.getFieldError('code')).toBe('That code is wrong or has expired.');
    });
});

describe('account deletion', () => {
    async function submitDeletion(overrides = {}) {
        const user = await server.createUser();
        const page = await openPageSignedOut('/delete-account');
        await page.submitForm('Delete my account', {
            email: user.email,
            password: user.password,
            confirmation: 'Delete ',
            ...overrides,
        });
        return user;
    }

    it('deletes the account for the app too', async () => {
        const user = await submitDeletion();

        expect((await user.api.get('/sync')).body.code).toBe('account_deleted');
    });

    it.each([{ password: 'wrong password' }, { confirmation: '' }])(
        'deletes nothing with %o',
        async (overrides) => {
            const user = await submitDeletion(overrides);

            expect((await user.api.get('/sync')).status).toBe(200);
        },
    );
});
