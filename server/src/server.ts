import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { AccountEventListener } from './db/eventListener.js';
import type { Dependencies } from './dependencies.js';
import { startHttpServer } from './http/httpServer.js';
import { createAiClient } from './integrations/ai/ai.client.js';
import { MediaStorage } from './integrations/storage/mediaStorage.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { importTokenKey } from './modules/auth/tokens.js';

interface ServerOptions extends Pick<Dependencies, 'config' | 'mailer' | 'purchaseVerifier'> {
    logger?: Logger;
    /** Runs before the routes. */
    middleware?: RequestHandler[];
}

export interface RunningServer {
    dependencies: Dependencies;
    /** Null when `PROCESS_ROLE` is `worker`. */
    port: number | null;
    /** Waits for active requests and jobs, then closes every connection. */
    stop: () => Promise<void>;
}

/** Starts the HTTP server and the worker on a migrated database. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
    const { config, mailer, purchaseVerifier, middleware, logger = createLogger(config.LOG_LEVEL) } = options;
    const dependencies: Dependencies = {
        config,
        logger,
        db: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
        eventListener: new AccountEventListener(config.DATABASE_URL, logger),
        tokenKey: await importTokenKey(config.TOKEN_SECRET),
        mediaStorage: await MediaStorage.open(config.MEDIA_DIRECTORY),
        ai: createAiClient(config),
        mailer,
        purchaseVerifier,
    };

    const servesHttp = config.PROCESS_ROLE !== 'worker';
    if (servesHttp) {
        await dependencies.eventListener.start();
    }
    const httpServer = servesHttp ? await startHttpServer(createApp(dependencies, middleware), config) : null;
    const worker = config.PROCESS_ROLE === 'api' ? null : startWorker(dependencies);
    logger.info({ role: config.PROCESS_ROLE, port: httpServer?.port }, 'Server started');

    async function stop(): Promise<void> {
        // The listener ends the event streams, which would otherwise keep the HTTP server open.
        await Promise.all([httpServer?.stop(), dependencies.eventListener.stop(), worker?.stop()]);
        await dependencies.db.$client.end();
    }

    return { dependencies, port: httpServer?.port ?? null, stop };
}
