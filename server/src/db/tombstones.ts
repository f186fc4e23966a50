import { and, eq, sql } from 'drizzle-orm';

import { ApiError } from '../errors.js';
import type { AccountWrite } from './accountWrite.js';
import { tombstones } from './schema/index.js';

type RecordType = (typeof tombstones.$inferSelect)['recordType'];

/** Makes `GET /sync` report the records as deleted. Call it for cascaded children too. */
export async function addTombstones(
    { tx, ownerId, syncSequence }: AccountWrite,
    recordType: RecordType,
    recordIds: string[],
): Promise<void> {
    // One array parameter, because a statement takes at most 65,535 parameters.
    await tx
        .insert(tombstones)
        .select(
            sql`select ${ownerId}::uuid, ${recordType}, unnest(${sql.param(recordIds)}::uuid[]), ${syncSequence}::bigint`,
        )
        .onConflictDoUpdate({
            target: [tombstones.ownerId, tombstones.recordType, tombstones.recordId],
            set: { syncSequence },
        });
}

export async function hasTombstone(
    { tx, ownerId }: AccountWrite,
    recordType: RecordType,
    recordId: string,
): Promise<boolean> {
    const rowCount = await tx.$count(
        tombstones,
        and(
            eq(tombstones.ownerId, ownerId),
            eq(tombstones.recordType, recordType),
            eq(tombstones.recordId, recordId),
        ),
    );
    return rowCount > 0;
}

export async function rejectDeletedRecord(
    write: AccountWrite,
    recordType: RecordType,
    recordId: string,
): Promise<void> {
    if (await hasTombstone(write, recordType, recordId)) {
        throw new ApiError('record_deleted', `The ${recordType} has been deleted.`);
    }
}
