import { randomBytes } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import type { QueryExecutor } from '../../db/database.js';
import { creations, shares, type UserRow, users } from '../../db/schema/index.js';
import { hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import type { MediaVariant } from '../../integrations/storage/mediaStorage.js';
import { getMediaFile, type MediaFile } from '../media/media.service.js';
import { omitLockedNarration } from './lockedNarration.js';
import { serializeShare } from './shares.records.js';
import type { CreateShareRequest, Share, SharedContent } from './shares.schemas.js';

const TOKEN_BYTE_COUNT = 16;

interface ActiveShare {
    owner: Pick<UserRow, 'id' | 'tier'>;
    content: SharedContent;
}

/** Throws `not_found` for another account's creation, and `not_approved` before its first approval. */
export async function getApprovedContent(
    executor: QueryExecutor,
    ownerId: string,
    creationId: string,
): Promise<SharedContent> {
    const [creation] = await executor
        .select()
        .from(creations)
        .where(and(eq(creations.id, creationId), eq(creations.ownerId, ownerId)));
    const { type, approvedContent } = requireRecord(creation, 'creation');
    if (!approvedContent) {
        throw new ApiError('not_approved', 'The creation has no approved content.');
    }
    return { type, title: approvedContent.title, pages: approvedContent.pages };
}

export async function createShare(
    { db, config }: Dependencies,
    actor: Actor,
    { id, creationId }: CreateShareRequest,
): Promise<Share> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId, syncSequence } = write;
        await rejectDeletedRecord(write, 'share', id);
        await getApprovedContent(tx, ownerId, creationId);
        // Messaging apps drop a trailing `-` or `_` from a link, so the token is not base64url.
        const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
        await tx
            .insert(shares)
            .values({ id, ownerId, syncSequence, creationId, token })
            .onConflictDoNothing();
        const [share] = await tx
            .select()
            .from(shares)
            .where(and(eq(shares.id, id), eq(shares.creationId, creationId)));
        return serializeShare(requireRecord(share, 'share'), config);
    });
}

export async function revokeShare({ db }: Dependencies, actor: Actor, shareId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        if (await hasTombstone(write, 'share', shareId)) {
            return;
        }
        const [share] = await write.tx
            .update(shares)
            .set({ revoked: true, syncSequence: write.syncSequence })
            .where(and(eq(shares.id, shareId), eq(shares.ownerId, write.ownerId)))
            .returning();
        requireRecord(share, 'share');
    });
}

/** A deleted creation leaves no share row, so an unknown token is `share_revoked` too. */
export async function getActiveShare({ db }: Dependencies, token: string): Promise<ActiveShare> {
    const [share] = await db
        .select({ creationId: shares.creationId, owner: { id: users.id, tier: users.tier } })
        .from(shares)
        .innerJoin(users, eq(users.id, shares.ownerId))
        .where(and(eq(shares.token, token), eq(shares.revoked, false)));
    if (!share) {
        throw new ApiError('share_revoked', 'No longer shared.');
    }
    return { owner: share.owner, content: await getApprovedContent(db, share.owner.id, share.creationId) };
}

export async function getSharedContent(dependencies: Dependencies, token: string): Promise<SharedContent> {
    const { owner, content } = await getActiveShare(dependencies, token);
    return { ...content, pages: await omitLockedNarration(dependencies.db, owner.tier, content.pages) };
}

export async function getSharedMediaFile(
    dependencies: Dependencies,
    token: string,
    key: string,
    variant?: MediaVariant,
): Promise<MediaFile> {
    const { owner, content } = await getActiveShare(dependencies, token);
    requireRecord(
        content.pages.find((page) => [page.imageKey, page.audioKey, page.videoKey].includes(key)),
        'media key',
    );
    return getMediaFile(dependencies, owner, key, variant);
}
