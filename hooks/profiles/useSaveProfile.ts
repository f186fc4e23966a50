import { diffWorldItems, type ProfileDraft, type WorldItemDraft } from '@/domain/profileDraft';
import { useImportPhoto } from '@/hooks/media/useImportPhoto';

import { useProfileActions } from './useProfiles';

/** Returns a function that queues a profile and its world items, each after the upload of its photos. */
export function useSaveProfile(
    profileId: string,
    initialWorldItems: WorldItemDraft[],
): (draft: ProfileDraft) => Promise<void> {
    const { saveProfile, saveWorldItem, deleteWorldItem } = useProfileActions();
    const importPhoto = useImportPhoto();

    return async ({ photo, worldItems, ...fields }) => {
        await saveProfile(profileId, {
            ...fields,
            photoKey: await importPhoto(photo),
            pronouns: fields.pronouns || null,
            defaultOutfit: fields.defaultOutfit || null,
            supportNotes: fields.supportNotes || null,
            namePronunciation: fields.namePronunciation || null,
        });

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
