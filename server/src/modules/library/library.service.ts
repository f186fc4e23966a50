import { count, desc, eq, sql } from 'drizzle-orm';

import { creations, pages, profiles, type ProfileRow, type UserRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { loadCreation } from '../creations/creations.records.js';
import type { Creation } from '../creations/creations.schemas.js';
import { omitLockedNarration } from '../shares/lockedNarration.js';

/** An empty string matches everything. */
export interface LibraryFilter {
    search: string;
    profileId: string;
}

export interface LibraryItem extends Pick<Creation, 'id' | 'type' | 'title' | 'status' | 'conflictSourceId'> {
    coverImageKey: string | null;
    pageCount: number;
}

export interface Library {
    profiles: Pick<ProfileRow, 'id' | 'name' | 'photoKey'>[];
    items: LibraryItem[];
    unfilteredItemCount: number;
}

/** Uppercasing also equates ß with ss and the two forms of sigma, which lowercasing does not. */
function foldCaseAndAccents(text: string): string {
    return text.normalize('NFKD').replace(/\p{M}/gu, '').replaceAll('’', "'").toUpperCase();
}

export async function getLibrary(
    { db }: Dependencies,
    userId: string,
    filter: LibraryFilter,
): Promise<Library> {
    const accountProfiles = await db
        .select({ id: profiles.id, name: profiles.name, photoKey: profiles.photoKey })
        .from(profiles)
        .where(eq(profiles.ownerId, userId))
        .orderBy(profiles.createdAt);
    const allItems = await db
        .select({
            id: creations.id,
            profileId: creations.profileId,
            type: creations.type,
            title: creations.title,
            status: creations.status,
            conflictSourceId: creations.conflictSourceId,
            coverImageKey: sql<
                string | null
            >`(array_remove(array_agg(${pages.imageKey} order by ${pages.order}), null))[1]`,
            pageCount: count(pages.id),
            pageText: sql<string>`coalesce(string_agg(${pages.text}, ' '), '')`,
        })
        .from(creations)
        .leftJoin(pages, eq(pages.creationId, creations.id))
        .where(eq(creations.ownerId, userId))
        .groupBy(creations.id)
        .orderBy(desc(creations.updatedAt));

    const searchTerms = foldCaseAndAccents(filter.search).split(/\s+/);
    const items = allItems
        .filter((item) => filter.profileId === '' || item.profileId === filter.profileId)
        .filter((item) => {
            const text = foldCaseAndAccents(`${item.title} ${item.pageText}`);
            return searchTerms.every((term) => text.includes(term));
        });
    return { profiles: accountProfiles, items, unfilteredItemCount: allItems.length };
}

export async function getLibraryCreation(
    { db }: Dependencies,
    user: UserRow,
    creationId: string,
): Promise<Creation> {
    const creation = await loadCreation(db, user.id, creationId);
    return { ...creation, pages: await omitLockedNarration(db, user.tier, creation.pages) };
}
