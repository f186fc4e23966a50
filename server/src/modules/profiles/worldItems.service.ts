import { and, eq, ne } from 'drizzle-orm';

import { type AccountWrite, type Actor, eraseStoredResults, runAccountWrite } from '../../db/accountWrite.js';
import { worldItems } from '../../db/schema/index.js';
import { addTombstones, hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { attachImageUnlessDeleted } from '../media/mediaAttachment.js';
import { releaseDetachedMedia } from '../media/mediaCleanup.js';
import { getWritableProfile, serializeWorldItem } from './profiles.records.js';
import type { SaveWorldItemRequest, WorldItem } from './profiles.schemas.js';

export async function saveWorldItem(
    { db }: Dependencies,
    actor: Actor,
    itemId: string,
    request: SaveWorldItemRequest,
): Promise<WorldItem> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId, syncSequence } = write;
        await rejectDeletedRecord(write, 'worldItem', itemId);
        await getWritableProfile(write, request.profileId);
        const photoKeys = await attachPhotos(write, itemId, request.photoKeys);

        const otherItemCount = await tx.$count(
            worldItems,
            and(eq(worldItems.profileId, request.profileId), ne(worldItems.id, itemId)),
        );
        if (otherItemCount >= limits.worldItemMaxCount) {
            throw new ApiError(
                'world_item_limit_exceeded',
                `The limit is ${limits.worldItemMaxCount} world items per profile.`,
            );
        }

        const values = { ...request, photoKeys, syncSequence };
        const [row] = await tx
            .insert(worldItems)
            .values({ id: itemId, ownerId, ...values })
            .onConflictDoUpdate({
                target: worldItems.id,
                set: values,
                setWhere: eq(worldItems.ownerId, ownerId),
            })
            .returning();
        return serializeWorldItem(requireRecord(row, 'world item'));
    });
}

export async function deleteWorldItem({ db }: Dependencies, actor: Actor, itemId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        if (await hasTombstone(write, 'worldItem', itemId)) {
            return;
        }
        const [row] = await write.tx
            .delete(worldItems)
            .where(and(eq(worldItems.id, itemId), eq(worldItems.ownerId, write.ownerId)))
            .returning();
        requireRecord(row, 'world item');
        await addTombstones(write, 'worldItem', [itemId]);
        await releaseDetachedMedia(write);
        await eraseStoredResults(write, itemId);
    });
}

/** Omits the photos that another device has replaced. When none remains, the item keeps its stored ones. */
async function attachPhotos(write: AccountWrite, itemId: string, requestedKeys: string[]): Promise<string[]> {
    const photoKeys: string[] = [];
    for (const key of requestedKeys) {
        if (await attachImageUnlessDeleted(write, key)) {
            photoKeys.push(key);
        }
    }
    if (photoKeys.length > 0) {
        return photoKeys;
    }

    const [storedItem] = await write.tx
        .select()
        .from(worldItems)
        .where(and(eq(worldItems.id, itemId), eq(worldItems.ownerId, write.ownerId)));
    return requireRecord(storedItem?.photoKeys, 'media key');
}
