import { use, type ReactElement } from 'react';

import { PAGE_LABELS } from '../components/CreationSummary.js';
import { Field } from '../components/Field.js';
import { Form } from '../components/Form.js';
import { Layout } from '../components/Layout.js';
import { LibraryPicture } from '../components/LibraryPicture.js';
import { Notice } from '../components/Notice.js';
import { getPageFieldName, type EditBase } from '../editForm.js';
import type { FormState } from '../forms.js';
import { PageContext } from '../pageContext.js';
import { CurrentPasswordField, EmailField } from './AuthPages.js';

interface EditCreationPageProps {
    creationId: string;
    base: EditBase;
    form: FormState;
}

export function EditCreationPage({ creationId, base, form }: EditCreationPageProps): ReactElement {
    const { isSignedIn } = use(PageContext);
    const hasFieldErrors = Object.keys(form.fieldErrors).length > 0;
    const error = hasFieldErrors ? 'Not saved yet. Check the marked text.' : form.error;
    return (
        <Layout title="Edit the words" stylesheet="library">
            <Form action={`/library/${creationId}/edit`} className="editor stack">
                <div className="stack tight">
                    <h1>Edit the words</h1>
                    <p className="muted">To change pictures, outfits or the voice, use the app.</p>
                </div>
                {error && <Notice tone="danger">{error}</Notice>}
                {!isSignedIn && (
                    <div className="stack">
                        <Notice tone="warning">
                            You were signed out. Your words are still here: sign in to save them.
                        </Notice>
                        <EmailField form={form} />
                        <CurrentPasswordField form={form} />
                    </div>
                )}
                <input type="hidden" name="base" value={form.values.base} />
                <Field form={form} name="title" label="Title" autoComplete="off" />
                {base.pages.map((page, index) => (
                    <div key={page.id} className="card page-row">
                        <LibraryPicture imageKey={isSignedIn ? page.imageKey : null} isThumbnail />
                        <Field
                            form={form}
                            name={getPageFieldName(index)}
                            label={`${PAGE_LABELS[base.type]} ${index + 1}`}
                            isMultiline
                        />
                    </div>
                ))}
                <div className="actions cluster">
                    <a className="button secondary" href={`/library/${creationId}`}>
                        Cancel
                    </a>
                    <button className="button">{isSignedIn ? 'Save' : 'Sign in and save'}</button>
                </div>
            </Form>
            <script type="module" src="/assets/scripts/unsavedChanges.js" />
        </Layout>
    );
}
