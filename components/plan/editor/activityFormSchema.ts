import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/components/ui/createTextSchema';
import type { PhotoSelection } from '@/domain/media/photoSelection';
import type { ActivityDraft, ChoiceOptionDraft } from '@/domain/plan/activityDraft';
import limits from '@/generated/limits.json';

export type ActivityControl = Control<ActivityDraft>;

/** Validates only the fields that the selected `kind` shows. */
export function createActivitySchema(t: TFunction): z.ZodType<ActivityDraft, ActivityDraft> {
    const pictureSchema = z.custom<PhotoSelection | null>();
    const baseSchema = z.object({
        title: createTextSchema(t, limits.titleMaxLength, t('plan.editor.titleRequired')),
        picture: pictureSchema,
        creationId: z.string().nullable(),
        options: z.custom<ChoiceOptionDraft[]>(),
        time: z.string().nullable(),
        timerSeconds: z.number().nullable(),
    });
    const optionSchema = z.object({
        optionId: z.string().nullable(),
        title: createTextSchema(t, limits.titleMaxLength, t('plan.editor.optionTitleRequired')),
        picture: pictureSchema.refine(Boolean, t('plan.editor.optionPictureRequired')),
    });
    return z.discriminatedUnion('kind', [
        baseSchema.extend({ kind: z.literal('text') }),
        baseSchema.extend({
            kind: z.literal('creation'),
            creationId: z.string(t('plan.editor.creationRequired')),
        }),
        baseSchema.extend({ kind: z.literal('choice'), options: z.array(optionSchema) }),
    ]);
}
