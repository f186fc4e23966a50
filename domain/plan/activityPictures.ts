import { uniqBy } from 'es-toolkit/array';

import type { Creation, WorldItem } from '@/domain/records';
import { createQueryMatcher, normalizeSearchText } from '@/domain/searchText';

export interface LabeledPicture {
    id: string;
    label: string;
    imageKey: string;
    /** Normalized once, so that a keystroke only compares strings. */
    searchText: string;
}

/** Returns the first picture of each approved creation, with the creation's id. */
export function listCreationCovers(creations: Creation[]): LabeledPicture[] {
    return creations.flatMap(({ id, approvedContent }) => {
        const imageKey = approvedContent?.pages[0]?.imageKey;
        if (!imageKey) return [];
        return {
            id,
            label: approvedContent.title,
            imageKey,
            searchText: normalizeSearchText(approvedContent.title),
        };
    });
}

function listWorldItemPictures({ label, relation, photoKeys }: WorldItem): LabeledPicture[] {
    const searchText = normalizeSearchText(`${label} ${relation ?? ''}`);
    return photoKeys.map((imageKey) => ({ id: imageKey, label, imageKey, searchText }));
}

function listApprovedPictures({ approvedContent }: Creation): LabeledPicture[] {
    if (!approvedContent) return [];
    return approvedContent.pages.map(({ text, imageKey }) => ({
        id: imageKey,
        label: text,
        imageKey,
        searchText: normalizeSearchText(`${approvedContent.title} ${text}`),
    }));
}

/** A duplicate shares its pictures with the original, and each is listed once. */
export function listProfilePictures(worldItems: WorldItem[], creations: Creation[]): LabeledPicture[] {
    const pictures = [
        ...worldItems.flatMap(listWorldItemPictures),
        ...creations.flatMap(listApprovedPictures),
    ];
    return uniqBy(pictures, ({ imageKey }) => imageKey);
}

export function searchPictures(pictures: LabeledPicture[], query: string): LabeledPicture[] {
    const matchesQuery = createQueryMatcher(query);
    return pictures.filter(({ searchText }) => matchesQuery(searchText));
}
