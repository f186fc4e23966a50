import { Check } from 'lucide-react';
import type { ReactElement } from 'react';

import { FormPage } from '../components/FormPage.js';
import { Layout } from '../components/Layout.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import type { FormState } from '../forms.js';
import { Field } from '../components/Field.js';
import { CurrentPasswordField, EmailField } from './AuthPages.js';

export function DeleteAccountPage({ form }: { form: FormState }): ReactElement {
    return (
        <FormPage
            title="Delete your account"
            description="This deletes your Dayleaf account with every profile, photo, story, routine, plan, recording and cloned voice. It can’t be undone."
            action="/delete-account"
            form={form}
        >
            <p className="muted">
                You are signed out everywhere and shared links stop working right away. The rest is usually
                gone within minutes, and always within 30 days.
            </p>
            <Notice tone="warning">
                A subscription keeps renewing until you cancel it in the App Store or Google Play.
            </Notice>
            <EmailField form={form} />
            <CurrentPasswordField form={form} />
            <Field form={form} name="confirmation" label="Type “delete” to confirm" autoComplete="off" />
            <button className="button destructive">Delete my account</button>
        </FormPage>
    );
}

export function AccountDeletedPage(): ReactElement {
    return (
        <Layout title="Account deleted">
            <Message
                icon={Check}
                title="Your account is deleted"
                description="Everything in it is being removed. If you had a subscription, remember to cancel it in the App Store or Google Play."
                action={{ label: 'Go to the home page', href: '/' }}
            />
        </Layout>
    );
}
