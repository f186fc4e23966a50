import { compareAsc, isFuture } from 'date-fns';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { type PurchaseRow, purchases, type UserRow, users } from '../../db/schema/index.js';
import type { VerifiedPurchase } from '../../integrations/billing/purchaseVerifier.js';
import { enqueueAccountNarration } from '../narration/narration.service.js';

type PurchaseKey = Pick<PurchaseRow, 'billingStore' | 'storePurchaseId'>;

export function isEntitled({ isRevoked, expiresAt }: Pick<PurchaseRow, 'isRevoked' | 'expiresAt'>): boolean {
    return !isRevoked && isFuture(expiresAt);
}

export async function enqueueSubscriptionRefresh(executor: QueryExecutor, userId: string): Promise<void> {
    await enqueueJob(executor, 'refreshSubscription', { userId }, { jobKey: `subscription:${userId}` });
}

function matchPurchase({ billingStore, storePurchaseId }: PurchaseKey): SQL | undefined {
    return and(eq(purchases.billingStore, billingStore), eq(purchases.storePurchaseId, storePurchaseId));
}

/** Returns the account that the store names, else the account that already holds the purchase. */
export async function findPurchaseOwnerId(
    executor: QueryExecutor,
    purchase: VerifiedPurchase,
): Promise<string | undefined> {
    if (purchase.userId !== null) {
        return purchase.userId;
    }
    const [stored] = await executor.select().from(purchases).where(matchPurchase(purchase));
    return stored?.userId;
}

/**
 * Signed states can be saved and replayed, and notifications arrive in any order. The period is compared
 * first, because the refund of an earlier period is signed after the current period was paid.
 */
function canOverwrite(stored: PurchaseRow, incoming: VerifiedPurchase): boolean {
    const isReplacedToken = stored.billingStore === 'google_play' && stored.isRevoked;
    const comparison =
        compareAsc(incoming.periodStartedAt, stored.periodStartedAt) ||
        compareAsc(incoming.signedAt, stored.signedAt);
    return !isReplacedToken && comparison > 0;
}

/** Stores `purchase` unless a newer state is stored, and returns the resulting row. */
export async function savePurchase(
    { tx, ownerId }: AccountWrite,
    purchase: VerifiedPurchase,
): Promise<PurchaseRow> {
    const [stored] = await tx.select().from(purchases).where(matchPurchase(purchase)).for('update');
    if (stored && !canOverwrite(stored, purchase)) {
        return stored;
    }
    // The App Store reuses `originalTransactionId` when one Apple Account subscribes for a second account.
    if (stored && stored.userId !== ownerId) {
        await enqueueSubscriptionRefresh(tx, stored.userId);
    }

    const { replacedPurchaseId, requiresAcknowledgement, ...state } = purchase;
    if (replacedPurchaseId && isEntitled(purchase)) {
        const replacedKey = { billingStore: purchase.billingStore, storePurchaseId: replacedPurchaseId };
        const [replaced] = await tx
            .update(purchases)
            .set({ isRevoked: true })
            .where(and(matchPurchase(replacedKey), eq(purchases.isRevoked, false)))
            .returning();
        if (replaced && replaced.userId !== ownerId) {
            await enqueueSubscriptionRefresh(tx, replaced.userId);
        }
    }

    const values = { ...state, userId: ownerId, verifiedAt: new Date() };
    return getOnlyRow(
        await tx
            .insert(purchases)
            .values(values)
            .onConflictDoUpdate({ target: [purchases.billingStore, purchases.storePurchaseId], set: values })
            .returning(),
    );
}

/** Sets the account's tier to the highest one that its stored purchases grant. */
export async function updateTier(write: AccountWrite): Promise<UserRow> {
    const { tx, ownerId } = write;
    const rows = await tx
        .select()
        .from(purchases)
        .where(eq(purchases.userId, ownerId))
        .orderBy(desc(purchases.expiresAt));
    const entitledPurchases = rows.filter(isEntitled);
    const purchase = entitledPurchases.find(({ tier }) => tier === 'voice') ?? entitledPurchases[0];
    const subscription = purchase && {
        billingStore: purchase.billingStore,
        expiresAt: purchase.expiresAt.toISOString(),
        isInGracePeriod: purchase.isInGracePeriod,
    };
    const user = getOnlyRow(
        await tx
            .update(users)
            .set({ tier: purchase?.tier ?? 'free', subscription: subscription ?? null })
            .where(eq(users.id, ownerId))
            .returning(),
    );
    // A downgrade to the standard tier needs stock narration in place of the cloned voice.
    if (user.tier !== write.user.tier) {
        await enqueueAccountNarration(tx, ownerId);
    }
    return user;
}
