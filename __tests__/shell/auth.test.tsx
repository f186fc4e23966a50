import { screen } from '@testing-library/react-native';

import { actAndSettle } from '@/__tests__/support/device';
import { buildUser, PASSWORD } from '@/__tests__/support/factories';
import { enterText, pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';
import type { Fault } from '@/dev/memoryServer/createMemoryServer';

const { email: EMAIL } = buildUser();

/** Enters each value of `textsByLabel` in the field with that label. */
async function fillForm(textsByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

async function expectHome(): Promise<void> {
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
}

describe('sign-in', () => {
    const unreachableFaults: Fault[] = ['network', { status: 500, code: 'internal_error' }];

    async function renderSignInForm(password = PASSWORD): Promise<TestApp> {
        const app = await renderApp({ url: '/sign-in', session: 'signed_out' });
        await fillForm({ Email: EMAIL, Password: password });
        return app;
    }

    it('opens Home', async () => {
        await renderSignInForm();

        await pressButton('Sign in');

        await expectHome();
    });

    it('shows an error for wrong credentials, and keeps the email', async () => {
        await renderSignInForm('incorrect password');

        await pressButton('Sign in');

        expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is incorrect.');
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });

    it('is busy until the server answers', async () => {
        const app = await renderSignInForm();
        const releaseResponse = app.server.holdResponses('POST /auth/login');

        await pressButton('Sign in');

        expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
        await actAndSettle(releaseResponse);
    });

    it.each(unreachableFaults)('shows the retry banner after the fault %j', async (fault) => {
        const app = await renderSignInForm();
        app.server.failNextRequest('POST /auth/login', fault);

        await pressButton('Sign in');

        expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t reach Dayleaf/);
    });

    it.each(unreachableFaults)('is still signed out after the fault %j and a restart', async (fault) => {
        const app = await renderSignInForm();
        app.server.failNextRequest('POST /auth/login', fault);
        await pressButton('Sign in');

        await app.restart();

        expect(screen.getByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
        expect(app.disk.tokens).toBeNull();
    });

    it('succeeds on Retry once the phone is back online', async () => {
        const app = await renderSignInForm();
        await app.setOnline(false);
        await pressButton('Sign in');
        await app.setOnline(true);

        await pressButton('Retry');

        await expectHome();
    });

    it('explains an expired session', async () => {
        const app = await renderApp();
        app.server.revokeSessions();

        await app.pushRecords({});

        expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
    });
});

describe('registration', () => {
    async function renderRegistrationForm(overrides: Record<string, string> = {}): Promise<TestApp> {
        const app = await renderApp({ url: '/register', session: 'signed_out' });
        await fillForm({ 'Your name': 'Dana', Email: EMAIL, Password: PASSWORD, ...overrides });
        return app;
    }

    it.each([
        ['a name of spaces', { 'Your name': '   ' }, 'Enter your name.'],
        ['a name of 41 characters', { 'Your name': 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
        ['an email without a domain', { Email: 'dana@' }, 'Enter an email address, like ana@example.com.'],
        ['a password of 7 characters', { Password: 'a'.repeat(7) }, 'Use 8 to 128 characters.'],
        ['a password of 129 characters', { Password: 'a'.repeat(129) }, 'Use 8 to 128 characters.'],
    ])('rejects %s without a request', async (_description, overrides, expectedMessage) => {
        const app = await renderRegistrationForm(overrides);

        await pressButton('Create account');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
        expect(app.server.getRequests('POST /auth/register')).toEqual([]);
    });

    it('trims the name and the email, and not the password', async () => {
        const app = await renderRegistrationForm({
            'Your name': ' Dana ',
            Email: ` ${EMAIL} `,
            Password: ` ${PASSWORD} `,
        });

        await pressButton('Create account');

        expect(app.server.getRequests('POST /auth/register')).toMatchObject([
            { body: { displayName: 'Dana', email: EMAIL, password: ` ${PASSWORD} ` } },
        ]);
    });

    it('says when the email already has an account', async () => {
        const app = await renderRegistrationForm();
        app.server.failNextRequest('POST /auth/register', { status: 409, code: 'email_taken' });

        await pressButton('Create account');

        expect(await screen.findByRole('alert')).toHaveTextContent(/already an account with this email/);
    });
});

describe('password reset', () => {
    const newPassword = 'a different passphrase';

    async function renderNewPasswordForm(code: string): Promise<TestApp> {
        const app = await renderApp({ url: '/sign-in', session: 'signed_out' });
        await enterText('Email', EMAIL);
        await pressButton('Forgot your password?');
        await pressButton('Send code');
        await screen.findByText('Check your email');
        await fillForm({ Code: code, 'New password': newPassword });
        return app;
    }

    it('signs in with the new password', async () => {
        await renderNewPasswordForm('123456');

        await pressButton('Set password');

        await expectHome();
    });

    it('accepts a code that was pasted with spaces', async () => {
        const app = await renderNewPasswordForm(' 123 456\n');

        await pressButton('Set password');

        expect(app.server.getRequests('POST /auth/password-reset/confirm')).toMatchObject([
            { body: { email: EMAIL, code: '123456', password: newPassword } },
        ]);
    });

    it('rejects an incomplete code', async () => {
        await renderNewPasswordForm('12345');

        await pressButton('Set password');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6 digits from the email.');
    });

    it('shows an error for a wrong code', async () => {
        const app = await renderNewPasswordForm('123456');
        app.server.failNextRequest('POST /auth/password-reset/confirm', {
            status: 400,
            code: 'invalid_reset_code',
        });

        await pressButton('Set password');

        expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
    });

    it('returns to the sign-in form when the sign-in after the reset fails', async () => {
        const app = await renderNewPasswordForm('123456');
        app.server.failNextRequest('POST /auth/login', 'network');

        await pressButton('Set password');

        expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    });

    it('keeps the email for a new code', async () => {
        await renderNewPasswordForm('');

        await pressButton('Get a new code');

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });
});

describe('consent', () => {
    const user = buildUser({ hasAcceptedDisclaimer: false, hasAiConsent: false });

    it('shows the disclaimer before any creator screen', async () => {
        await renderApp({ url: '/library', user });

        expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
    });

    it('names the AI provider', async () => {
        await renderApp({ user });

        expect(screen.getByText(/recordings you add to Example AI/)).toBeOnTheScreen();
    });

    it.each([
        ['Agree and continue', true],
        ['Continue without AI', false],
    ])('stores the answer "%s"', async (answer, hasAiConsent) => {
        const app = await renderApp({ user });

        await pressButton(answer);

        expect(app.server.getUser()).toMatchObject({ hasAcceptedDisclaimer: true, hasAiConsent });
    });

    it('does not ask again after an offline answer and a restart', async () => {
        const app = await renderApp({ user, isOnline: false });
        await pressButton('Agree and continue');

        await app.restart();

        await expectHome();
    });
});

describe('an unknown link', () => {
    it.each([
        ['Welcome', { session: 'signed_out' }, 'Create an account'],
        ['the consent screen', { user: buildUser({ hasAcceptedDisclaimer: false }) }, 'Agree and continue'],
        ['Home', {}, 'Create a profile'],
    ] as const)('leads back to %s', async (_destination, options, expectedButtonName) => {
        await renderApp({ url: '/unknown', ...options });

        await pressButton('Go back');

        expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
    });
});
