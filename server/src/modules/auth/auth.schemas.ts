import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { nameSchema } from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';
import {
    currentPasswordSchema,
    emailSchema,
    newPasswordSchema,
    userSchema,
} from '../account/account.schemas.js';

const authResponseSchema = z
    .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
    .meta({ id: 'AuthResponse' });
export type AuthResponse = z.infer<typeof authResponseSchema>;

// A pasted code can carry separators, and some keyboards type full-width digits.
const resetCodeSchema = z
    .string()
    .normalize('NFKC')
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(limits.resetCodeLength);

const refreshTokenSchema = z.string().min(1);

export const registerInput = {
    body: z
        .object({ email: emailSchema, password: newPasswordSchema, displayName: nameSchema })
        .meta({ id: 'RegisterRequest' }),
};
export type RegisterRequest = z.infer<typeof registerInput.body>;

export const loginInput = {
    body: z.object({ email: emailSchema, password: currentPasswordSchema }).meta({ id: 'LoginRequest' }),
};
export type LoginRequest = z.infer<typeof loginInput.body>;

export const refreshSessionInput = {
    body: z.object({ refreshToken: refreshTokenSchema }).meta({ id: 'RefreshSessionRequest' }),
};

export const logoutInput = {
    body: z.object({ refreshToken: refreshTokenSchema }).meta({ id: 'LogoutRequest' }),
};

export const startPasswordResetInput = {
    body: z.object({ email: emailSchema }).meta({ id: 'StartPasswordResetRequest' }),
};

export const confirmPasswordResetInput = {
    body: z
        .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
        .meta({ id: 'ConfirmPasswordResetRequest' }),
};
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetInput.body>;

export const authPaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/auth/register',
        summary: 'Create an account',
        description: 'Fails with 409 `email_taken` or 429 `rate_limited`.',
        security: [],
        request: describeRequest(registerInput),
        responses: { 201: describeJsonResponse('The new session.', authResponseSchema) },
    },
    {
        method: 'post',
        path: '/auth/login',
        summary: 'Sign in',
        description: 'Fails with 401 `invalid_credentials` or 429 `rate_limited`.',
        security: [],
        request: describeRequest(loginInput),
        responses: { 200: describeJsonResponse('The new session.', authResponseSchema) },
    },
    {
        method: 'post',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for new tokens',
        description:
            'A refresh token stays valid until a token issued for it is used, so the request can be repeated. ' +
            'Fails with 401 `invalid_token` or `account_deleted`.',
        security: [],
        request: describeRequest(refreshSessionInput),
        responses: { 200: describeJsonResponse('The new tokens.', authResponseSchema) },
    },
    {
        method: 'post',
        path: '/auth/logout',
        summary: 'End a session',
        security: [],
        request: describeRequest(logoutInput),
        responses: { 204: { description: 'The session has ended.' } },
    },
    {
        method: 'post',
        path: '/auth/password-reset',
        summary: 'Send a password reset code by email',
        security: [],
        request: describeRequest(startPasswordResetInput),
        responses: { 202: { description: 'Accepted, whether or not the account exists.' } },
    },
    {
        method: 'post',
        path: '/auth/password-reset/confirm',
        summary: 'Set a new password',
        description: 'Fails with 400 `invalid_reset_code`.',
        security: [],
        request: describeRequest(confirmPasswordResetInput),
        responses: { 204: { description: 'The password is changed and every session has ended.' } },
    },
];
