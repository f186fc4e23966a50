import type { ReactElement, ReactNode } from 'react';

import type { FormState } from '../forms.js';
import { Form } from './Form.js';
import { Layout } from './Layout.js';
import { Notice } from './Notice.js';

interface FormPageProps {
    title: string;
    description: string;
    action: string;
    form: FormState;
    children: ReactNode;
}

export function FormPage({ title, description, action, form, children }: FormPageProps): ReactElement {
    return (
        <Layout title={title}>
            <Form action={action} className="card form-card stack">
                <div className="stack tight">
                    <h1>{title}</h1>
                    <p className="muted">{description}</p>
                </div>
                {form.error && <Notice tone="danger">{form.error}</Notice>}
                {children}
            </Form>
        </Layout>
    );
}
