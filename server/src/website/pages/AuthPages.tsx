import type { ReactElement } from 'react';

import { limits } from '../../limits.js';
import { Field } from '../components/Field.js';
import { FormPage } from '../components/FormPage.js';
import { Notice } from '../components/Notice.js';
import type { FormState } from '../forms.js';

interface FormProps {
    form: FormState;
}

export function EmailField({ form }: FormProps): ReactElement {
    return <Field form={form} name="email" label="Email" type="email" autoComplete="username" />;
}

export function CurrentPasswordField({ form }: FormProps): ReactElement {
    return (
        <Field form={form} name="password" label="Password" type="password" autoComplete="current-password" />
    );
}

function NewPasswordField({ form, label }: FormProps & { label: string }): ReactElement {
    return (
        <Field
            form={form}
            name="password"
            label={label}
            type="password"
            autoComplete="new-password"
            hint={`At least ${limits.passwordMinLength} characters.`}
        />
    );
}

export function SignInPage({ form }: FormProps): ReactElement {
    return (
        <FormPage
            title="Welcome back"
            description="Use the same account as in the app."
            action="/sign-in"
            form={form}
        >
            {form.values.notice === 'password_changed' && (
                <Notice tone="success">Your password is changed. Sign in with the new one.</Notice>
            )}
            <input type="hidden" name="returnTo" value={form.values.returnTo ?? ''} />
            <EmailField form={form} />
            <CurrentPasswordField form={form} />
            <button className="button">Sign in</button>
            <a className="button secondary" href="/register">
                Create an account
            </a>
            <a className="button compact ghost" href="/password-reset">
                Forgot your password?
            </a>
        </FormPage>
    );
}

export function RegisterPage({ form }: FormProps): ReactElement {
    return (
        <FormPage
            title="Create an account"
            description="For parents, caregivers, teachers and therapists. It works in the app too."
            action="/register"
            form={form}
        >
            <Field form={form} name="displayName" label="Your name" autoComplete="name" />
            <EmailField form={form} />
            <NewPasswordField form={form} label="Password" />
            <button className="button">Create account</button>
            <p className="caption centered">
                By creating an account you agree to the <a href="/terms">Terms</a> and the{' '}
                <a href="/privacy">Privacy notice</a>.
            </p>
        </FormPage>
    );
}

export function PasswordResetPage({ form }: FormProps): ReactElement {
    return (
        <FormPage
            title="Reset your password"
            description="We’ll email you a code so you can choose a new one."
            action="/password-reset"
            form={form}
        >
            <EmailField form={form} />
            <button className="button">Send code</button>
        </FormPage>
    );
}

export function NewPasswordPage({ form }: FormProps): ReactElement {
    const email = form.values.email ?? '';
    return (
        <FormPage
            title="Check your email"
            description={`If ${email} has an account, a code is on its way. It works for ${limits.resetCodeLifetimeMinutes} minutes.`}
            action="/password-reset/confirm"
            form={form}
        >
            <input type="hidden" name="email" value={email} />
            <Field form={form} name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" />
            <NewPasswordField form={form} label="New password" />
            <button className="button">Change password</button>
            <button className="button secondary" formAction="/password-reset">
                Send a new code
            </button>
        </FormPage>
    );
}
