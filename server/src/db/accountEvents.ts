import { sql } from 'drizzle-orm';

import type { Transaction } from './database.js';

export const EVENT_CHANNEL = 'account_events';

export type AccountEvent =
    | { name: 'creation.updated'; data: { creationId: string } }
    | { name: 'voice.ready'; data: { voiceId: string } }
    | { name: 'account.updated'; data: Record<string, never> };

export interface EventNotification {
    userId: string;
    event: AccountEvent;
}

/** PostgreSQL delivers the notifications on commit, and identical ones only once. */
export async function publishEvents(tx: Transaction, userId: string, events: AccountEvent[]): Promise<void> {
    const notifications = events.map((event): EventNotification => ({ userId, event }));
    await tx.execute(
        sql`select pg_notify(${EVENT_CHANNEL}, payload) from json_array_elements_text(${JSON.stringify(notifications)}) as payload`,
    );
}
