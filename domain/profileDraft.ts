import { differenceBy, differenceWith } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { PhotoSelection } from '@/domain/media/photoSelection';
import type { ApiSchemas, Profile, WorldItem } from '@/domain/records';

type ProfileFields = ApiSchemas['SaveProfileRequest'];

export interface WorldItemDraft extends Pick<WorldItem, 'id' | 'kind' | 'label'> {
    relation: string;
    photos: PhotoSelection[];
}

/** A validated profile that is not saved yet. Optional text that was left out is an empty string. */
export interface ProfileDraft extends Pick<
    Profile,
    'name' | 'birthYear' | 'defaultVoiceId' | 'playerSettings'
> {
    photo: PhotoSelection;
    pronouns: string;
    defaultOutfit: string;
    supportNotes: string;
    namePronunciation: string;
    worldItems: WorldItemDraft[];
}

/** `initialItems` are those that the editor opened with, so another device's later changes are left alone. */
export function diffWorldItems(
    initialItems: WorldItemDraft[],
    items: WorldItemDraft[],
): { changedItems: WorldItemDraft[]; deletedItems: WorldItemDraft[] } {
    return {
        changedItems: differenceWith(items, initialItems, isEqual),
        deletedItems: differenceBy(initialItems, items, ({ id }) => id),
    };
}

/** Returns the `fields` that differ from `initialProfile`, so a save leaves another device's changes alone. */
export function diffProfileFields(
    initialProfile: Profile | null,
    fields: ProfileFields,
): Partial<ProfileFields> {
    return omitBy(fields, (value, name) => isEqual(value, initialProfile?.[name]));
}
