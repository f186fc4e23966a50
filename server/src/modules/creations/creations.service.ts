import { isDeepStrictEqual } from 'node:util';

import { min } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { creations, deletedCreations, type PageRow, shares } from '../../db/schema/index.js';
import { addTombstones, hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { listMediaKeys, releaseMedia } from '../media/mediaCleanup.js';
import { markLinkedPlanDaysChanged } from '../plans/planDayWrites.js';
import { storeEdit } from './conflicts.js';
import { copyCreation } from './copyCreation.js';
import { findCreation, getOwnedCreation, listPages, updateCreation } from './creationRows.js';
import { loadCreation, loadCreations } from './creations.records.js';
import type {
    ApproveCreationRequest,
    ApprovedPage,
    Creation,
    SaveCreationRequest,
    SaveCreationResponse,
} from './creations.schemas.js';

/** When the addressed creation has been deleted, `creation` and `conflictCopy` are both the copy. */
export async function saveCreation(
    { db }: Dependencies,
    actor: Actor,
    creationId: string,
    request: SaveCreationRequest,
): Promise<SaveCreationResponse> {
    return runAccountWrite(db, actor, async (write) => {
        // A device whose clock is ahead would otherwise win every tie.
        const updatedAt = min([request.updatedAt, new Date()]);
        const copyId = await storeEdit(write, { ...request, creationId, updatedAt });

        const [conflictCopy = null] =
            copyId === creationId ? [] : await loadCreations(write.tx, eq(creations.id, copyId));
        const [creation = conflictCopy] = await loadCreations(
            write.tx,
            and(eq(creations.id, creationId), eq(creations.ownerId, write.ownerId)),
        );
        if (!creation) {
            throw new ApiError('record_deleted', 'The creation was deleted after this edit was saved.');
        }
        return { creation, conflictCopy };
    });
}

export async function deleteCreation({ db }: Dependencies, actor: Actor, creationId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId } = write;
        if (await hasTombstone(write, 'creation', creationId)) {
            return;
        }
        const { profileId, type } = await getOwnedCreation(tx, ownerId, creationId);
        const mediaKeys = await listMediaKeys(write, { creationId });
        await markLinkedPlanDaysChanged(write, creationId);

        const deletedShares = await tx.delete(shares).where(eq(shares.creationId, creationId)).returning();
        await tx.delete(creations).where(eq(creations.id, creationId));
        await tx.insert(deletedCreations).values({ id: creationId, ownerId, profileId, type });
        await addTombstones(
            write,
            'share',
            deletedShares.map((share) => share.id),
        );
        await addTombstones(write, 'creation', [creationId]);
        await releaseMedia(write, mediaKeys);
    });
}

export async function duplicateCreation(
    { db }: Dependencies,
    actor: Actor,
    creationId: string,
    copyId: string,
): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId } = write;
        const source = await getOwnedCreation(tx, ownerId, creationId);
        await rejectDeletedRecord(write, 'creation', copyId);
        if (!(await findCreation(tx, ownerId, copyId))) {
            await copyCreation(write, source, { id: copyId });
        }
        return loadCreation(tx, ownerId, copyId);
    });
}

/** Approves only what the creator saw, so the supported person never gets an unreviewed text or picture. */
export async function approveCreation(
    { db }: Dependencies,
    actor: Actor,
    creationId: string,
    request: ApproveCreationRequest,
): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId } = write;
        const creation = await getOwnedCreation(tx, ownerId, creationId);
        if (request.editId !== creation.editId) {
            throw new ApiError('stale_edit', 'editId is not the latest edit of the creation.');
        }
        const approvedPages = requireCompletePages(await listPages(tx, creationId));
        const imageKeys = approvedPages.map((page) => page.imageKey);
        if (!isDeepStrictEqual(request.imageKeys, imageKeys)) {
            throw new ApiError('stale_edit', 'imageKeys are not the current images of the creation.');
        }

        await updateCreation(write, creationId, {
            status: 'approved',
            approvedContent: { title: creation.title, pages: approvedPages },
            approvedVoiceId: creation.voiceId,
            conflictSourceId: null,
        });
        return loadCreation(tx, ownerId, creationId);
    });
}

function requireCompletePages(pageRows: PageRow[]): ApprovedPage[] {
    const completePages = pageRows.flatMap(
        ({ id, text, imageKey, imageState, audioKey, videoKey, timerSeconds }) =>
            text !== '' && imageKey !== null && imageState === 'done'
                ? [{ id, text, imageKey, audioKey, videoKey, timerSeconds }]
                : [],
    );
    if (completePages.length === 0 || completePages.length < pageRows.length) {
        throw new ApiError(
            'pages_incomplete',
            `${completePages.length} of ${pageRows.length} pages have text and a finished image.`,
        );
    }
    return completePages;
}
