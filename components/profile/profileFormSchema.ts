import type { TFunction } from 'i18next';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/components/ui/createTextSchema';
import type { PhotoSelection } from '@/domain/media/photoSelection';
import type { ProfileDraft, WorldItemDraft } from '@/domain/profileDraft';
import { DEFAULT_PLAYER_SETTINGS, type Profile, type WorldItem } from '@/domain/records';
import { playerSettingsSchema, worldItemKindSchema } from '@/domain/recordSchemas';
import limits from '@/generated/limits.json';

export interface ProfileFormValues extends Omit<ProfileDraft, 'photo' | 'birthYear'> {
    photo: PhotoSelection | null;
    birthYear: string;
}

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileDraft>;
export type ProfileControl = Control<ProfileFormValues, unknown, ProfileDraft>;

function createBirthYearSchema(t: TFunction): z.ZodType<number | null, string> {
    const min = limits.birthYearMin;
    // The server compares with the UTC year.
    const max = new Date().getUTCFullYear();
    const message = t('profile.birthYearInvalid', { min, max });
    return z
        .string()
        .trim()
        .regex(/^(\d{4})?$/, message)
        .transform((text) => (text === '' ? null : Number(text)))
        .pipe(z.number().min(min, message).max(max, message).nullable());
}

export function createProfileSchema(t: TFunction): z.ZodType<ProfileDraft, ProfileFormValues> {
    return z.object({
        photo: z
            .custom<PhotoSelection | null>()
            .refine((photo) => photo !== null, t('profile.photo.required')),
        name: createTextSchema(t, limits.nameMaxLength, t('profile.nameRequired')),
        pronouns: createTextSchema(t, limits.pronounsMaxLength),
        birthYear: createBirthYearSchema(t),
        defaultOutfit: createTextSchema(t, limits.outfitMaxLength),
        supportNotes: createTextSchema(t, limits.supportNotesMaxLength),
        namePronunciation: createTextSchema(t, limits.namePronunciationMaxLength),
        defaultVoiceId: z.string().nullable(),
        playerSettings: playerSettingsSchema,
        worldItems: z.custom<WorldItemDraft[]>(),
    });
}

export function createWorldItemSchema(t: TFunction): z.ZodType<WorldItemDraft, WorldItemDraft> {
    return z.object({
        id: z.string(),
        kind: worldItemKindSchema,
        label: createTextSchema(t, limits.labelMaxLength, t('profile.nameRequired')),
        relation: createTextSchema(t, limits.relationMaxLength),
        photos: z
            .array(z.custom<PhotoSelection>())
            .min(limits.worldItemPhotoMinCount, t('profile.photo.required')),
    });
}

export function getProfileFormValues(profile: Profile | null, worldItems: WorldItem[]): ProfileFormValues {
    return {
        photo: profile && { mediaKey: profile.photoKey },
        name: profile?.name ?? '',
        pronouns: profile?.pronouns ?? '',
        birthYear: profile?.birthYear?.toString() ?? '',
        defaultOutfit: profile?.defaultOutfit ?? '',
        supportNotes: profile?.supportNotes ?? '',
        namePronunciation: profile?.namePronunciation ?? '',
        defaultVoiceId: profile?.defaultVoiceId ?? null,
        playerSettings: profile?.playerSettings ?? DEFAULT_PLAYER_SETTINGS,
        worldItems: worldItems.map(({ id, kind, label, relation, photoKeys }) => ({
            id,
            kind,
            label,
            relation: relation ?? '',
            photos: photoKeys.map((mediaKey) => ({ mediaKey })),
        })),
    };
}
