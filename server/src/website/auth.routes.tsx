import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import {
    confirmPasswordResetInput,
    loginInput,
    registerInput,
    startPasswordResetInput,
} from '../modules/auth/auth.schemas.js';
import { registerUser, verifyCredentials } from '../modules/auth/auth.service.js';
import { confirmPasswordReset, requestPasswordReset } from '../modules/auth/passwordReset.service.js';
import { createFormHandler } from './formHandler.js';
import { createFormState, readFormValues } from './forms.js';
import { NewPasswordPage, PasswordResetPage, RegisterPage, SignInPage } from './pages/AuthPages.js';
import { sendPage } from './sendPage.js';
import { signIn, signOut } from './session.js';

const signInFormSchema = loginInput.body.extend({
    // Only library paths, so that a crafted link cannot redirect to another site.
    returnTo: z
        .string()
        .regex(/^\/library[\w/-]*$/)
        .catch('/library'),
});

export function createAuthPageRouter(dependencies: Dependencies): Router {
    const router = Router();

    router.get('/sign-in', (request, response) => {
        sendPage(response, <SignInPage form={createFormState(readFormValues(request.query))} />);
    });

    router.post(
        '/sign-in',
        createFormHandler(SignInPage, signInFormSchema, async (input, request, response) => {
            const user = await verifyCredentials(dependencies, input, request.ip);
            await signIn(dependencies, response, user.id);
            response.redirect(303, input.returnTo);
        }),
    );

    router.post('/sign-out', async (_request, response) => {
        await signOut(dependencies, response);
        response.redirect(303, '/');
    });

    router.get('/register', (_request, response) => {
        sendPage(response, <RegisterPage form={createFormState()} />);
    });

    router.post(
        '/register',
        createFormHandler(RegisterPage, registerInput.body, async (input, request, response) => {
            const user = await registerUser(dependencies, input, request.ip);
            await signIn(dependencies, response, user.id);
            response.redirect(303, '/library');
        }),
    );

    router.get('/password-reset{/confirm}', (_request, response) => {
        sendPage(response, <PasswordResetPage form={createFormState()} />);
    });

    router.post(
        '/password-reset',
        createFormHandler(
            PasswordResetPage,
            startPasswordResetInput.body,
            async (input, request, response) => {
                await requestPasswordReset(dependencies, input.email, request.ip);
                // A redirect would put the email address in the URL, and so in the browser's history.
                sendPage(response, <NewPasswordPage form={createFormState(input)} />);
            },
        ),
    );

    router.post(
        '/password-reset/confirm',
        createFormHandler(
            NewPasswordPage,
            confirmPasswordResetInput.body,
            async (input, request, response) => {
                await confirmPasswordReset(dependencies, input, request.ip);
                response.redirect(303, '/sign-in?notice=password_changed');
            },
        ),
    );

    return router;
}
