import { subDays } from 'date-fns';
import { and, eq, gt, lt, or, type SQL, sql } from 'drizzle-orm';

import { runAccountWrite } from '../../db/accountWrite.js';
import type { JobPayloads } from '../../db/jobQueue.js';
import { type PurchaseRow, purchases, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import {
    PurchaseVerificationError,
    type VerifiedPurchase,
} from '../../integrations/billing/purchaseVerifier.js';
import { enqueueSubscriptionRefresh, savePurchase, updateTier } from './purchaseWrites.js';

/** A lapsed Google Play subscription can resume under the same token: a pause lasts up to three months. */
const RESUMABLE_DAY_COUNT = 100;

/** Google Play sends this server no notifications, so its purchases are polled. */
function matchPolledPurchases(): SQL | undefined {
    return and(
        eq(purchases.billingStore, 'google_play'),
        eq(purchases.isRevoked, false),
        gt(purchases.expiresAt, subDays(new Date(), RESUMABLE_DAY_COUNT)),
    );
}

/** Finds the accounts whose subscription has reached its expiry or was last verified over a day ago. */
export async function enqueueDueSubscriptions({ db }: Dependencies): Promise<void> {
    const dueUsers = await db
        .selectDistinct({ id: users.id })
        .from(users)
        .innerJoin(purchases, eq(purchases.userId, users.id))
        .where(
            or(
                sql`(${users.subscription} ->> 'expiresAt')::timestamptz <= now()`,
                and(matchPolledPurchases(), lt(purchases.verifiedAt, subDays(new Date(), 1))),
            ),
        );
    for (const user of dueUsers) {
        await enqueueSubscriptionRefresh(db, user.id);
    }
}

/** Returns null for a token that the store no longer knows. Its stored period then runs out. */
async function verifyStoredPurchase(
    { db, purchaseVerifier }: Dependencies,
    row: PurchaseRow,
): Promise<VerifiedPurchase | null> {
    try {
        return await purchaseVerifier.verifyPurchase(row.billingStore, row.storePurchaseId);
    } catch (error) {
        if (!(error instanceof PurchaseVerificationError) || error.reason === 'unavailable') {
            throw error;
        }
        await db.update(purchases).set({ verifiedAt: new Date() }).where(eq(purchases.id, row.id));
        return null;
    }
}

/** Fails while the store is unavailable, so an outage never ends a subscription that may have renewed. */
export async function refreshSubscription(
    dependencies: Dependencies,
    { userId }: JobPayloads['refreshSubscription'],
): Promise<void> {
    const { db, purchaseVerifier } = dependencies;
    const rows = await db
        .select()
        .from(purchases)
        .where(and(eq(purchases.userId, userId), matchPolledPurchases()));
    const results = await Promise.all(rows.map((row) => verifyStoredPurchase(dependencies, row)));
    const verifiedPurchases = results.filter((purchase) => purchase !== null);

    await runAccountWrite(db, { userId }, async (write) => {
        for (const purchase of verifiedPurchases) {
            await savePurchase(write, purchase);
        }
        await updateTier(write);
    });
    for (const purchase of verifiedPurchases.filter(
        ({ requiresAcknowledgement }) => requiresAcknowledgement,
    )) {
        await purchaseVerifier.acknowledgePurchase(purchase);
    }
}
