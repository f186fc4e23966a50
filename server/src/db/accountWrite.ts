import { randomUUID } from 'node:crypto';

import { and, eq, isNull, sql } from 'drizzle-orm';

import { createAccountDeletedError } from '../errors.js';
import { type AccountEvent, publishEvents } from './accountEvents.js';
import { type Database, runTransaction, type Transaction } from './database.js';
import { accountWrites, type UserRow, users } from './schema/index.js';

/** The account that a write is made for. Jobs and the website pass `{ userId }`. */
export interface Actor {
    userId: string;
    idempotencyKey?: string;
}

export interface AccountWrite {
    tx: Transaction;
    ownerId: string;
    /** The account's row, locked until the transaction ends. */
    user: UserRow;
    /** The value to store in `syncSequence` of every changed record. */
    syncSequence: number;
    /** Published on commit. When the list is empty, `account.updated` is published. */
    events: AccountEvent[];
}

/**
 * Runs `applyChanges` in a transaction that holds the account's row lock, so the writes of one account
 * commit in the order of their sequence numbers.
 *
 * A repeated `actor.idempotencyKey` skips `applyChanges` and returns the first result. That result is
 * stored as JSON, so return an API record or nothing, and make one call per request.
 */
export async function runAccountWrite<Result>(
    db: Database,
    { userId, idempotencyKey }: Actor,
    applyChanges: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
    return runTransaction(db, async (tx) => {
        const earlierWrite = idempotencyKey && (await findEarlierWrite(tx, userId, idempotencyKey));
        if (earlierWrite) {
            return (earlierWrite.result ?? undefined) as Result;
        }

        const user = await incrementSyncSequence(tx, userId);
        const events: AccountEvent[] = [];
        const result = await applyChanges({
            tx,
            ownerId: userId,
            user,
            syncSequence: user.syncSequence,
            events,
        });

        await tx.insert(accountWrites).values({
            id: user.lastWriteId,
            ownerId: userId,
            idempotencyKey,
            result: idempotencyKey ? result : null,
        });
        await publishEvents(tx, userId, events.length > 0 ? events : [{ name: 'account.updated', data: {} }]);
        return result;
    });
}

/** Call it when deleting a record, so that its text does not survive in the result of an earlier write. */
export async function eraseStoredResults({ tx, ownerId }: AccountWrite, recordId: string): Promise<void> {
    await tx
        .update(accountWrites)
        .set({ result: {} })
        .where(
            and(
                eq(accountWrites.ownerId, ownerId),
                sql`strpos(${accountWrites.result}::text, ${recordId}) > 0`,
            ),
        );
}

async function findEarlierWrite(
    tx: Transaction,
    userId: string,
    idempotencyKey: string,
): Promise<{ result: unknown } | undefined> {
    // The lock makes a concurrent repeat wait until the first request has committed.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const [earlierWrite] = await tx
        .select({ result: accountWrites.result })
        .from(accountWrites)
        .where(and(eq(accountWrites.ownerId, userId), eq(accountWrites.idempotencyKey, idempotencyKey)));
    return earlierWrite;
}

async function incrementSyncSequence(tx: Transaction, userId: string): Promise<UserRow> {
    const [user] = await tx
        .update(users)
        .set({ syncSequence: sql`${users.syncSequence} + 1`, lastWriteId: randomUUID() })
        .where(and(eq(users.id, userId), isNull(users.deletedAt)))
        .returning();
    if (!user) {
        throw createAccountDeletedError();
    }
    return user;
}
