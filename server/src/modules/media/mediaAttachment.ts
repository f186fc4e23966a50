import { and, eq, isNull } from 'drizzle-orm';
import type { AccountWrite } from '../../db/accountWrite.js';
import { deletedMedia, media, type MediaRow } from '../../db/schema/index.js';
import { getOwnedMedia } from './media.service.js';

/**
 * Call it before storing `key` in a record. It checks the owner and the kind, and ends the retention that
 * keeps an upload until its record arrives.
 */
export async function attachMedia(
    { tx, ownerId }: AccountWrite,
    key: string,
    expectedKind: MediaRow['kind'],
): Promise<MediaRow> {
    const row = await getOwnedMedia(tx, ownerId, key, expectedKind);
    if (row.unreferencedSince !== null) {
        await tx.update(media).set({ unreferencedSince: null }).where(eq(media.key, key));
    }
    return row;
}

/** Returns `key`, or null for an image that was deleted while the writing phone was offline. */
export async function attachImageUnlessDeleted(write: AccountWrite, key: string): Promise<string | null> {
    const [deletedFile] = await write.tx
        .select({ key: deletedMedia.key })
        .from(deletedMedia)
        .leftJoin(media, eq(media.key, deletedMedia.key))
        .where(and(eq(deletedMedia.ownerId, write.ownerId), eq(deletedMedia.key, key), isNull(media.key)));
    return deletedFile ? null : (await attachMedia(write, key, 'image')).key;
}
