import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idSchema, nameSchema, normalizeLine, timestampSchema } from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';

const tierSchema = z.enum(['free', 'standard', 'voice']).meta({ id: 'Tier' });
export type Tier = z.infer<typeof tierSchema>;

export const billingStoreSchema = z.enum(['app_store', 'google_play']).meta({ id: 'BillingStore' });
export type BillingStore = z.infer<typeof billingStoreSchema>;

const subscriptionSchema = z
    .object({ billingStore: billingStoreSchema, expiresAt: timestampSchema, isInGracePeriod: z.boolean() })
    .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const userSchema = z
    .object({
        id: idSchema,
        email: z.string(),
        displayName: z.string(),
        tier: tierSchema,
        freeCreationsUsed: z.int(),
        defaultVoiceId: idSchema,
        hasAcceptedDisclaimer: z.boolean(),
        hasAiConsent: z.boolean(),
        aiProviderName: z.string(),
        subscription: z.union([subscriptionSchema, z.null()]),
        createdAt: timestampSchema,
    })
    .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const emailSchema = z
    .string()
    .overwrite(normalizeLine)
    .toLowerCase()
    .max(limits.emailMaxLength)
    .pipe(z.email())
    .meta({ format: 'email' });

// Keyboards differ in how they compose accented letters. Whitespace is part of a password.
const passwordSchema = z.string().normalize('NFC').max(limits.passwordMaxLength);
export const currentPasswordSchema = passwordSchema.min(1);
export const newPasswordSchema = passwordSchema.min(limits.passwordMinLength);

export const updateAccountInput = {
    body: z
        .object({
            displayName: nameSchema,
            defaultVoiceId: idSchema,
            hasAcceptedDisclaimer: z.boolean(),
            hasAiConsent: z.boolean(),
        })
        .partial()
        .meta({ id: 'UpdateAccountRequest' }),
};
export type UpdateAccountRequest = z.infer<typeof updateAccountInput.body>;

export const verifyPasswordInput = {
    body: z.object({ password: currentPasswordSchema }).meta({ id: 'VerifyPasswordRequest' }),
};

export const deleteAccountInput = {
    body: z.object({ password: currentPasswordSchema }).meta({ id: 'DeleteAccountRequest' }),
};

export const accountPaths: RouteConfig[] = [
    {
        method: 'patch',
        path: '/account',
        summary: 'Update account settings',
        request: describeRequest(updateAccountInput),
        responses: { 200: describeJsonResponse('The updated user.', userSchema) },
    },
    {
        method: 'post',
        path: '/account/password-verification',
        summary: 'Verify the account password',
        description: 'Fails with 403 `invalid_password`.',
        request: describeRequest(verifyPasswordInput),
        responses: { 204: { description: 'The password is correct.' } },
    },
    {
        method: 'delete',
        path: '/account',
        summary: 'Delete the account',
        description: 'Fails with 403 `invalid_password`.',
        request: describeRequest(deleteAccountInput),
        responses: { 202: { description: 'Sessions and shares have ended, and data removal is queued.' } },
    },
];
