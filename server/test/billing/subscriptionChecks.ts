import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import { enqueueJob } from '../../src/db/jobQueue.js';
import { purchases, users } from '../../src/db/schema/index.js';
import type { TestServer } from '../support/testServer.js';
import type { TestUser } from '../support/testUser.js';

export async function getAccount(user: TestUser) {
    return (await user.sync()).user;
}

/** Moves the stored expiry into the past, which has the same effect as waiting for it. */
export async function expireStoredSubscription(server: TestServer, user: TestUser) {
    const expiresAt = subMinutes(new Date(), 1);
    const { subscription } = await getAccount(user);
    await server.db.update(purchases).set({ expiresAt }).where(eq(purchases.userId, user.id));
    await server.db
        .update(users)
        .set({ subscription: { ...subscription, expiresAt: expiresAt.toISOString() } })
        .where(eq(users.id, user.id));
}

/** Runs the scheduled job now, and waits for the jobs that it enqueues. */
export async function runSubscriptionCheck(server: TestServer) {
    await enqueueJob(server.db, 'enqueueDueSubscriptions', {});
    await server.waitForJobs();
}
