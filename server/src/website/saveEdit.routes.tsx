import { type NextFunction, type Request, type Response, Router } from 'express';
import { idInput } from '../commonSchemas.js';
import type { Dependencies } from '../dependencies.js';
import { validate } from '../http/validate.js';
import { loginInput } from '../modules/auth/auth.schemas.js';
import { verifyCredentials } from '../modules/auth/auth.service.js';
import type { SaveCreationResponse } from '../modules/creations/creations.schemas.js';
import { saveCreation } from '../modules/creations/creations.service.js';
import { buildSaveRequest, hasChanges, readEditBase } from './editForm.js';
import { createFormState, createRejectedForm, type FormState, parseForm, readFormValues } from './forms.js';
import { EditCreationPage } from './pages/EditCreationPage.js';
import { sendPage } from './sendPage.js';
import { isCsrfError, signIn } from './session.js';

/** Comes before `requireSignIn`: when the session has ended, the form keeps its text and asks for credentials. */
export function createSaveEditRouter(dependencies: Dependencies): Router {
    return Router().post('/library/:id/edit', validate(idInput), async ({ params, body, ip }, response) => {
        const { websiteUser } = response.locals;
        const values = readFormValues(body);
        const base = readEditBase(values);
        if (!websiteUser && values.password === undefined) {
            sendEditPage(response, params.id, createFormState(values), 401);
            return;
        }

        try {
            const edit = buildSaveRequest(base, values);
            const user =
                websiteUser ??
                (await verifyCredentials(dependencies, parseForm(loginInput.body, values), ip));
            // Saving an unchanged form would return an approved creation to review.
            const resultUrl = hasChanges(base, edit)
                ? getResultUrl(await saveCreation(dependencies, { userId: user.id }, params.id, edit))
                : `/library/${params.id}`;
            if (!websiteUser) {
                await signIn(dependencies, response, user.id);
            }
            response.redirect(303, resultUrl);
        } catch (error) {
            const form = createRejectedForm(values, error);
            sendEditPage(response, params.id, form, form.status);
        }
    });
}

/** A change of session invalidates an open form's CSRF token, so this returns its text with a new token. */
export function resendExpiredEditForm(
    error: unknown,
    request: Request,
    response: Response,
    next: NextFunction,
): void {
    const values = readFormValues(request.body);
    if (!isCsrfError(error) || values.base === undefined || request.get('Sec-Fetch-Site') === 'cross-site') {
        next(error);
        return;
    }
    const message =
        response.locals.websiteUser && 'Not saved yet, because this page had expired. Save again.';
    const { id } = parseForm(idInput.params, request.params);
    sendEditPage(response, id, { ...createFormState(values), error: message }, 403);
}

function sendEditPage(response: Response, creationId: string, form: FormState, status: number): void {
    sendPage(
        response,
        <EditCreationPage creationId={creationId} base={readEditBase(form.values)} form={form} />,
        status,
    );
}

function getResultUrl({ creation, conflictCopy }: SaveCreationResponse): string {
    const query = conflictCopy ? `result=conflict&copyId=${conflictCopy.id}` : 'result=saved';
    return `/library/${creation.id}?${query}`;
}
