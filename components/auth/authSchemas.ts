import type { TFunction } from 'i18next';
import { z } from 'zod';

import limits from '@/generated/limits.json';

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
    const message = t('auth.emailInvalid');
    return z.string().trim().pipe(z.email(message).max(limits.emailMaxLength, message));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
    const message = t('auth.passwordLength', limits);
    return z.string().min(limits.passwordMinLength, message).max(limits.passwordMaxLength, message);
}

/** Accepts a code that was pasted with spaces or a dash. */
export function createResetCodeSchema(t: TFunction): z.ZodString {
    return z
        .string()
        .overwrite((code) => code.replace(/\D/g, ''))
        .length(limits.resetCodeLength, t('auth.resetForm.codeInvalid', limits));
}
