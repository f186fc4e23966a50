import { and, eq, ne } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { worldItems } from '../../db/schema/index.js';
import { addTombstones, hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { getOwnedMedia } from '../media/media.service.js';
import { releaseMedia } from '../media/mediaCleanup.js';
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
        for (const photoKey of request.photoKeys) {
            await getOwnedMedia(tx, ownerId, photoKey, 'image');
        }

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

        const values = { ...request, syncSequence };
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
        await releaseMedia(write, requireRecord(row, 'world item').photoKeys);
        await addTombstones(write, 'worldItem', [itemId]);
    });
}
