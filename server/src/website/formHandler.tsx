import type { Request, RequestHandler, Response } from 'express';
import type { ComponentType } from 'react';
import type { z } from 'zod';

import { createRejectedForm, type FormState, parseForm, readFormValues } from './forms.js';
import { sendPage } from './sendPage.js';

/** Passes the parsed body to `submit`. If either rejects it, renders `Page` with the errors and the input. */
export function createFormHandler<Input>(
    Page: ComponentType<{ form: FormState }>,
    schema: z.ZodType<Input>,
    submit: (input: Input, request: Request, response: Response) => Promise<void>,
): RequestHandler {
    return async (request, response) => {
        const values = readFormValues(request.body);
        try {
            await submit(parseForm(schema, values), request, response);
        } catch (error) {
            const form = createRejectedForm(values, error);
            sendPage(response, <Page form={form} />, form.status);
        }
    };
}
