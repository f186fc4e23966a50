import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import { requestAccountDeletion } from '../modules/account/account.service.js';
import { loginInput } from '../modules/auth/auth.schemas.js';
import { verifyCredentials } from '../modules/auth/auth.service.js';
import { createFormHandler } from './formHandler.js';
import { createFormState } from './forms.js';
import { AccountDeletedPage, DeleteAccountPage } from './pages/DeleteAccountPages.js';
import { sendPage } from './sendPage.js';
import { signOut } from './session.js';

const deleteAccountFormSchema = loginInput.body.extend({
    confirmation: z
        .string()
        .refine((text) => text.trim().toLowerCase() === 'delete', 'Type the word “delete”.'),
});

/** The form takes the credentials itself, so it also works for someone who has removed the app. */
export function createAccountPageRouter(dependencies: Dependencies): Router {
    const router = Router();

    router.get('/delete-account', (_request, response) => {
        const form = createFormState({ email: response.locals.websiteUser?.email ?? '' });
        sendPage(response, <DeleteAccountPage form={form} />);
    });

    router.post(
        '/delete-account',
        createFormHandler(DeleteAccountPage, deleteAccountFormSchema, async (input, request, response) => {
            const user = await verifyCredentials(dependencies, input, request.ip);
            await requestAccountDeletion(dependencies, user, input.password);
            await signOut(dependencies, response);
            response.redirect(303, '/delete-account/done');
        }),
    );

    router.get('/delete-account/done', (_request, response) => {
        sendPage(response, <AccountDeletedPage />);
    });

    return router;
}
