import { pick } from 'es-toolkit/object';
import { useState } from 'react';

import {
    diffProfileFields,
    diffWorldItems,
    type ProfileDraft,
    type WorldItemDraft,
} from '@/domain/profileDraft';
import { useImportPhoto } from '@/hooks/media/useImportPhoto';

import { useProfile, useProfileActions } from './useProfiles';

/** Returns a function that queues a profile and its world items, each after the upload of its photos. */
export function useSaveProfile(
    profileId: string,
    initialWorldItems: WorldItemDraft[],
): (draft: ProfileDraft) => Promise<void> {
    const { saveProfile, saveWorldItem, deleteWorldItem } = useProfileActions();
    const importPhoto = useImportPhoto();
    const profile = useProfile(profileId);
    const [initialProfile] = useState(profile);

    return async ({ photo, worldItems, ...draft }) => {
        const fields = {
            ...draft,
            photoKey: await importPhoto(photo),
            pronouns: draft.pronouns || null,
            defaultOutfit: draft.defaultOutfit || null,
            supportNotes: draft.supportNotes || null,
            namePronunciation: draft.namePronunciation || null,
        };
        const requiredFields = pick(profile ?? fields, ['name', 'photoKey']);
        await saveProfile(profileId, { ...requiredFields, ...diffProfileFields(initialProfile, fields) });

        const { changedItems, deletedItems } = diffWorldItems(initialWorldItems, worldItems);
        // Deletions go first, so that swapping an item at the limit does not exceed it.
        for (const { id } of deletedItems) {
            await deleteWorldItem(id);
        }
        for (const { id, kind, label, relation, photos } of changedItems) {
            const photoKeys = await Promise.all(photos.map(importPhoto));
            await saveWorldItem(id, { profileId, kind, label, relation: relation || null, photoKeys });
        }
    };
}
