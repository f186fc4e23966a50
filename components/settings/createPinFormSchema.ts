import type { TFunction } from 'i18next';
import { z } from 'zod';

import { PIN_LENGTH } from '@/hooks/player/usePlayerPin';

interface PinForm {
    pin: string;
    repeatedPin: string;
}

export function createPinFormSchema(t: TFunction): z.ZodType<PinForm, PinForm> {
    const message = t('settings.pin.invalid', { length: PIN_LENGTH });
    const digitsSchema = z
        .string()
        .overwrite((digits) => digits.replace(/\s/g, ''))
        .regex(/^\d*$/, message)
        .length(PIN_LENGTH, message);
    return z
        .object({ pin: digitsSchema, repeatedPin: digitsSchema })
        .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
            path: ['repeatedPin'],
            error: t('settings.pin.mismatch'),
        });
}
