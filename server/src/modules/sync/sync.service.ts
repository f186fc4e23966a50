import { and, eq, gt, isNull, lte, type SQL, sql } from 'drizzle-orm';

import type { Config } from '../../config.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import {
    accountWrites,
    creations,
    planDays,
    profiles,
    shares,
    tombstones,
    type UserRow,
    voices,
    worldItems,
} from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { getActiveUser, serializeUser } from '../account/account.records.js';
import { loadCreations } from '../creations/creations.records.js';
import { loadPlanDays } from '../plans/plans.records.js';
import { serializeProfile, serializeWorldItem } from '../profiles/profiles.records.js';
import { serializeShare } from '../shares/shares.records.js';
import { serializeVoice } from '../voices/voices.records.js';
import { type Cursor, formatCursor, parseCursor } from './cursor.js';
import type { SyncResponse } from './sync.schemas.js';

/** A page can be larger, because it always includes the whole of its last write. */
export const SYNC_PAGE_SIZE = 100;

const SYNCED_TABLES = [profiles, worldItems, creations, planDays, voices, shares, tombstones];

type Changes = Omit<SyncResponse, 'cursor' | 'hasMore' | 'isFullSync' | 'user'>;

const NO_CHANGES: Changes = {
    profiles: [],
    worldItems: [],
    creations: [],
    planDays: [],
    voices: [],
    shares: [],
    deletions: [],
};

/** Authentication has just read `sessionUser`, so an unchanged cursor needs no further query. */
export async function readSyncPage(
    { db, config }: Dependencies,
    sessionUser: UserRow,
    since: string | undefined,
): Promise<SyncResponse> {
    if (since === formatCursor(sessionUser)) {
        return {
            cursor: since,
            hasMore: false,
            isFullSync: false,
            user: serializeUser(sessionUser, config),
            ...NO_CHANGES,
        };
    }
    return runTransaction(db, (tx) => readChangedPage(tx, config, sessionUser.id, parseCursor(since)), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
    });
}

async function readChangedPage(
    tx: Transaction,
    config: Config,
    userId: string,
    cursor: Cursor | null,
): Promise<SyncResponse> {
    const user = await getActiveUser(tx, userId);
    const isIncremental = cursor !== null && (await isCursorValid(tx, user, cursor));
    const startSequence = isIncremental ? cursor.syncSequence : 0;
    const endSequence = (await findPageEnd(tx, userId, startSequence)) ?? user.syncSequence;

    const changes = await readChanges(tx, config, { ownerId: userId, startSequence, endSequence });
    if (!isIncremental) {
        const stockVoices = await tx.select().from(voices).where(isNull(voices.ownerId)).orderBy(voices.id);
        changes.voices.unshift(...stockVoices.map(serializeVoice));
    }
    return {
        cursor: formatCursor({ syncSequence: endSequence, lastWriteId: user.lastWriteId }),
        hasMore: endSequence < user.syncSequence,
        isFullSync: !isIncremental,
        user: serializeUser(user, config),
        ...changes,
    };
}

/** After a backup restore, new writes reuse sequence numbers, so only the write id shows a stale cursor. */
async function isCursorValid(tx: Transaction, user: UserRow, cursor: Cursor): Promise<boolean> {
    if (cursor.syncSequence > user.syncSequence) {
        return false;
    }
    // A cursor from before the account's first write names no stored write.
    if (cursor.syncSequence === 0 || cursor.lastWriteId === user.lastWriteId) {
        return true;
    }
    const writeCount = await tx.$count(
        accountWrites,
        and(eq(accountWrites.id, cursor.lastWriteId), eq(accountWrites.ownerId, user.id)),
    );
    return writeCount > 0;
}

/** Returns the sequence number of the record that fills the page, or undefined when fewer records changed. */
async function findPageEnd(
    tx: Transaction,
    ownerId: string,
    startSequence: number,
): Promise<number | undefined> {
    const sequenceQueries = SYNCED_TABLES.map(
        (table) => sql`(
            select sync_sequence from ${table}
            where owner_id = ${ownerId} and sync_sequence > ${startSequence}
            order by sync_sequence limit ${SYNC_PAGE_SIZE}
        )`,
    );
    const { rows } = await tx.execute<{ sync_sequence: string }>(
        sql`${sql.join(sequenceQueries, sql` union all `)} order by sync_sequence offset ${SYNC_PAGE_SIZE - 1} limit 1`,
    );
    return rows[0] && Number(rows[0].sync_sequence);
}

async function readChanges(
    tx: Transaction,
    config: Config,
    { ownerId, startSequence, endSequence }: { ownerId: string; startSequence: number; endSequence: number },
): Promise<Changes> {
    function isInPage(table: (typeof SYNCED_TABLES)[number]): SQL | undefined {
        return and(
            eq(table.ownerId, ownerId),
            gt(table.syncSequence, startSequence),
            lte(table.syncSequence, endSequence),
        );
    }

    const profileRows = await tx
        .select()
        .from(profiles)
        .where(isInPage(profiles))
        .orderBy(profiles.createdAt);
    const itemRows = await tx
        .select()
        .from(worldItems)
        .where(isInPage(worldItems))
        .orderBy(worldItems.createdAt);
    const voiceRows = await tx.select().from(voices).where(isInPage(voices)).orderBy(voices.createdAt);
    const shareRows = await tx.select().from(shares).where(isInPage(shares)).orderBy(shares.createdAt);
    return {
        profiles: profileRows.map(serializeProfile),
        worldItems: itemRows.map(serializeWorldItem),
        creations: await loadCreations(tx, isInPage(creations)),
        planDays: await loadPlanDays(tx, isInPage(planDays)),
        voices: voiceRows.map(serializeVoice),
        shares: shareRows.map((row) => serializeShare(row, config)),
        deletions: await tx
            .select({ recordType: tombstones.recordType, id: tombstones.recordId })
            .from(tombstones)
            .where(isInPage(tombstones)),
    };
}
