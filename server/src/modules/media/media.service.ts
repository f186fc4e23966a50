import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';

import { type QueryExecutor, runTransaction } from '../../db/database.js';
import { media, type MediaRow, type UserRow, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createAccountDeletedError, requireRecord } from '../../errors.js';
import type { MediaVariant } from '../../integrations/storage/mediaStorage.js';
import { requireTier } from '../account/entitlements.js';
import type { ProcessedMedia } from './processedMedia.js';

export interface MediaFile {
    path: string;
    contentType: string;
}

/**
 * Returns the key. Media is immutable, so storing a key that the account already has changes nothing.
 * Opens its own transaction, so call it before `runAccountWrite`.
 */
export async function storeMedia(
    { db, mediaStorage }: Pick<Dependencies, 'db' | 'mediaStorage'>,
    ownerId: string,
    { kind, bytes, contentType, thumbnailBytes, durationSeconds }: ProcessedMedia,
    { key = randomUUID(), requiredTier }: Partial<Pick<MediaRow, 'key' | 'requiredTier'>> = {},
): Promise<string> {
    return runTransaction(db, async (tx) => {
        // The lock keeps account deletion waiting until the files are written.
        const [owner] = await tx
            .select({ id: users.id })
            .from(users)
            .where(and(eq(users.id, ownerId), isNull(users.deletedAt)))
            .for('key share');
        if (!owner) {
            throw createAccountDeletedError();
        }

        const [row] = await tx
            .insert(media)
            .values({
                key,
                ownerId,
                kind,
                contentType,
                durationSeconds,
                requiredTier,
                unreferencedSince: new Date(),
            })
            .onConflictDoNothing()
            .returning();
        if (!row) {
            return (await getOwnedMedia(tx, ownerId, key)).key;
        }

        await mediaStorage.writeFile(row, 'original', bytes);
        if (thumbnailBytes) {
            await mediaStorage.writeFile(row, 'thumbnail', thumbnailBytes);
        }
        return key;
    });
}

/** Throws `not_found` for another account's key, and `validation_failed` when `expectedKind` differs. */
export async function getOwnedMedia(
    executor: QueryExecutor,
    ownerId: string,
    key: string,
    expectedKind?: MediaRow['kind'],
): Promise<MediaRow> {
    const [row] = await executor
        .select()
        .from(media)
        .where(and(eq(media.key, key), eq(media.ownerId, ownerId)));
    const ownedMedia = requireRecord(row, 'media key');
    if (expectedKind && ownedMedia.kind !== expectedKind) {
        throw new ApiError(
            'validation_failed',
            `Media ${key} has kind ${ownedMedia.kind}, expected ${expectedKind}.`,
        );
    }
    return ownedMedia;
}

/** Reads a file for the server's own use, so the tier rule does not apply. */
export async function readMedia(
    { db, mediaStorage }: Dependencies,
    ownerId: string,
    key: string,
    variant: MediaVariant = 'original',
): Promise<Buffer> {
    return mediaStorage.readFile(await getOwnedMedia(db, ownerId, key), variant);
}

/** Locates a file to serve. Throws `tier_required` for narration that the owner's tier does not include. */
export async function getMediaFile(
    { db, mediaStorage }: Dependencies,
    owner: Pick<UserRow, 'id' | 'tier'>,
    key: string,
    variant: MediaVariant = 'original',
): Promise<MediaFile> {
    const row = await getOwnedMedia(db, owner.id, key, variant === 'thumbnail' ? 'image' : undefined);
    requireTier(owner, row.requiredTier);
    return { path: mediaStorage.getFilePath(row, variant), contentType: row.contentType };
}
