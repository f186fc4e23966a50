import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { creationEdits, type CreationRow, deletedCreations } from '../../db/schema/index.js';
import { rejectDeletedRecord } from '../../db/tombstones.js';
import { requireRecord } from '../../errors.js';
import { applyEdit, type Edit } from './applyEdit.js';
import { copyCreation } from './copyCreation.js';
import { findCreation, insertCreation } from './creationRows.js';

/**
 * Stores `edit` without losing it or the stored edit. Returns the id of the conflict copy that holds the
 * loser, or `edit.creationId` when there is no conflict.
 */
export async function storeEdit(write: AccountWrite, edit: Edit): Promise<string> {
    const replayTargetId = await findEditTargetId(write, edit.creationId, edit.editId);
    if (replayTargetId) {
        return replayTargetId;
    }

    // An edit that is based on a losing edit follows it into its copy.
    const targetId = (await findEditTargetId(write, edit.creationId, edit.baseEditId)) ?? edit.creationId;
    const target = await findCreation(write.tx, write.ownerId, targetId);
    if (!target) {
        return acceptEdit(write, await replaceDeletedTarget(write, edit), edit);
    }
    if (target.editId === edit.editId) {
        return target.id;
    }
    if (target.editId === edit.baseEditId) {
        return acceptEdit(write, target, { ...edit, version: Math.max(edit.version, target.version + 1) });
    }

    const copy = await createConflictCopy(write, target, edit);
    if (!isWinningEdit(edit, target)) {
        return acceptEdit(write, copy, edit);
    }
    await recordEditTarget(write, edit.creationId, target.editId, copy.id);
    await acceptEdit(write, target, edit);
    return copy.id;
}

function isWinningEdit(edit: Edit, stored: CreationRow): boolean {
    return edit.version === stored.version
        ? edit.updatedAt > stored.updatedAt
        : edit.version > stored.version;
}

async function acceptEdit(write: AccountWrite, target: CreationRow, edit: Edit): Promise<string> {
    await applyEdit(write, target, edit);
    await recordEditTarget(write, edit.creationId, edit.editId, target.id);
    return target.id;
}

async function createConflictCopy(
    write: AccountWrite,
    source: CreationRow,
    edit: Edit,
): Promise<CreationRow> {
    const { editId, version, updatedAt } = source;
    return copyCreation(write, source, {
        id: randomUUID(),
        conflictSourceId: edit.creationId,
        editId,
        version,
        updatedAt,
    });
}

/** Creates the copy for an edit whose target, the addressed creation or an earlier copy, was deleted. */
async function replaceDeletedTarget(write: AccountWrite, edit: Edit): Promise<CreationRow> {
    const { tx, ownerId } = write;
    const original = await findCreation(tx, ownerId, edit.creationId);
    if (original) {
        return createConflictCopy(write, original, edit);
    }

    const [deletedCreation] = await tx
        .select()
        .from(deletedCreations)
        .where(and(eq(deletedCreations.id, edit.creationId), eq(deletedCreations.ownerId, ownerId)));
    if (!deletedCreation) {
        // A creation that was deleted with its profile has a tombstone only.
        await rejectDeletedRecord(write, 'creation', edit.creationId);
    }
    const { profileId, type } = requireRecord(deletedCreation, 'creation');
    return insertCreation(write, {
        id: randomUUID(),
        conflictSourceId: edit.creationId,
        profileId,
        type,
        requestedType: type,
        title: edit.title,
        status: edit.pages.length > 0 ? 'ready_for_review' : 'drafting',
    });
}

async function findEditTargetId(
    { tx, ownerId }: AccountWrite,
    creationId: string,
    editId: string,
): Promise<string | undefined> {
    const [row] = await tx
        .select()
        .from(creationEdits)
        .where(
            and(
                eq(creationEdits.ownerId, ownerId),
                eq(creationEdits.creationId, creationId),
                eq(creationEdits.editId, editId),
            ),
        );
    return row?.targetCreationId;
}

async function recordEditTarget(
    { tx, ownerId }: AccountWrite,
    creationId: string,
    editId: string,
    targetCreationId: string,
): Promise<void> {
    await tx
        .insert(creationEdits)
        .values({ ownerId, creationId, editId, targetCreationId })
        .onConflictDoUpdate({
            target: [creationEdits.creationId, creationEdits.editId],
            set: { targetCreationId },
        });
}
