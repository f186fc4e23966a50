import { min } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { type Actor, eraseStoredResults, runAccountWrite } from '../../db/accountWrite.js';
import { creations, deletedCreations, shares } from '../../db/schema/index.js';
import { addTombstones, hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { releaseDetachedMedia } from '../media/mediaCleanup.js';
import { markLinkedPlanDaysChanged } from '../plans/planDayWrites.js';
import { storeEdit } from './conflicts.js';
import { copyCreation } from './copyCreation.js';
import { findCreation, getOwnedCreation } from './creationRows.js';
import { getDuplicateTitle } from './creationRules.js';
import { loadCreation, loadCreations } from './creations.records.js';
import type { Creation, SaveCreationRequest, SaveCreationResponse } from './creations.schemas.js';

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
        await releaseDetachedMedia(write);
        await eraseStoredResults(write, creationId);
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
            await copyCreation(write, source, { id: copyId, title: getDuplicateTitle(source.title) });
        }
        return loadCreation(tx, ownerId, copyId);
    });
}
