import pg from 'pg';
import type { Logger } from 'pino';

import { type AccountEvent, EVENT_CHANNEL, type EventNotification } from './accountEvents.js';

const RECONNECT_DELAY_MS = 1000;

interface Subscriber {
    onEvent(event: AccountEvent): void;
    onStop(): void;
}

/** Receives the events of every process through one `LISTEN` connection. */
export class AccountEventListener {
    private readonly subscribersByUserId = new Map<string, Set<Subscriber>>();
    private client: pg.Client | undefined;
    private reconnectTimer: NodeJS.Timeout | undefined;
    private isStopped = false;

    constructor(
        private readonly databaseUrl: string,
        private readonly logger: Logger,
    ) {}

    /** Connects, and connects again whenever the attempt fails or the connection ends. */
    async start(): Promise<void> {
        const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
        this.client = client;
        client.on('error', (error) => {
            this.logger.warn({ err: error }, 'The LISTEN connection was lost');
        });
        client.on('notification', ({ payload = '' }) => {
            this.dispatchEvent(JSON.parse(payload) as EventNotification);
        });
        client.once('end', () => {
            if (!this.isStopped) {
                this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
            }
        });

        try {
            await client.connect();
            await client.query(`listen ${EVENT_CHANNEL}`);
        } catch (error) {
            this.logger.warn({ err: error }, 'The LISTEN connection could not be opened');
            await client.end();
            return;
        }

        // Notifications sent while there was no connection are lost, so every subscriber must sync.
        for (const userId of this.subscribersByUserId.keys()) {
            this.dispatchEvent({ userId, event: { name: 'account.updated', data: {} } });
        }
    }

    /** Returns a function that removes the subscriber. */
    subscribe(userId: string, subscriber: Subscriber): () => void {
        const subscribers = this.subscribersByUserId.get(userId) ?? new Set();
        this.subscribersByUserId.set(userId, subscribers.add(subscriber));
        return () => {
            if (subscribers.delete(subscriber) && subscribers.size === 0) {
                this.subscribersByUserId.delete(userId);
            }
        };
    }

    async stop(): Promise<void> {
        this.isStopped = true;
        clearTimeout(this.reconnectTimer);
        for (const subscribers of this.subscribersByUserId.values()) {
            for (const subscriber of subscribers) {
                subscriber.onStop();
            }
        }
        await this.client?.end();
    }

    private dispatchEvent({ userId, event }: EventNotification): void {
        for (const subscriber of this.subscribersByUserId.get(userId) ?? []) {
            subscriber.onEvent(event);
        }
    }
}
