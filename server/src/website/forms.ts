import { z } from 'zod';

import { ApiError, type ErrorCode } from '../errors.js';

export type FormValues = Record<string, string>;

export interface FormState {
    values: FormValues;
    fieldErrors: Record<string, string>;
    error?: string;
}

/** Service errors that the visitor can act on. One without a `field` is shown above the form. */
const FORM_ERRORS: Partial<Record<ErrorCode, { field?: string; message: string }>> = {
    invalid_credentials: { message: 'That email and password don’t match. Check them and try again.' },
    email_taken: { field: 'email', message: 'This email already has an account. Try signing in.' },
    invalid_reset_code: { field: 'code', message: 'That code is wrong or has expired.' },
    rate_limited: { message: 'Too many attempts. Wait a while, then try again.' },
    not_found: { message: 'This can’t be saved, because it belongs to another account.' },
    record_deleted: { message: 'This can’t be saved, because its profile was deleted.' },
};

const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

/** Reads a request body or query. A repeated field counts as empty. */
export function readFormValues(input: unknown): FormValues {
    return formValuesSchema.parse(input);
}

export function createFormState(values: FormValues = {}): FormState {
    return { values, fieldErrors: {} };
}

function describeIssue(issue: z.core.$ZodIssue): string {
    if (issue.code === 'too_small' && issue.minimum !== 1) {
        return `Use ${issue.exact ? 'exactly' : 'at least'} ${issue.minimum} characters.`;
    }
    if (issue.code === 'too_big') {
        return `Use ${issue.exact ? 'exactly' : 'at most'} ${issue.maximum} characters.`;
    }
    if (issue.code === 'invalid_format' && issue.format === 'email') {
        return 'Enter an email address like name@example.com.';
    }
    return issue.code === 'custom' ? issue.message : 'Please fill this in.';
}

/** Throws `validation_failed` with messages that are worded for the visitor. */
export function parseForm<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (!result.success) {
        const fieldErrors = Object.fromEntries(
            result.error.issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]),
        );
        throw new ApiError('validation_failed', 'The form is not valid.', { fieldErrors });
    }
    return result.data;
}

/** Returns the form with `error` placed in it. Rethrows an error that the form cannot show. */
export function createRejectedForm(values: FormValues, error: unknown): FormState & { status: number } {
    if (!(error instanceof ApiError)) {
        throw error;
    }
    const { status, code, details } = error;
    const formError = FORM_ERRORS[code];
    if (formError?.field) {
        return { status, values, fieldErrors: { [formError.field]: formError.message } };
    }
    if (formError) {
        return { status, values, fieldErrors: {}, error: formError.message };
    }
    if (details.fieldErrors) {
        return { status, values, fieldErrors: details.fieldErrors };
    }
    throw error;
}
