import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeText } from '@/domain/textNormalization';

/** Returns the form schema of a text field, normalized and counted as the server does it. */
export function createTextSchema(t: TFunction, maxLength: number, requiredMessage?: string): z.ZodString {
    const schema = z.string().overwrite(normalizeText).max(maxLength, t('common.tooLong', { maxLength }));
    return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
