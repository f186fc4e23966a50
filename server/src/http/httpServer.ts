import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Config } from '../config.js';
import { StartupError } from '../errors.js';

// Longer than the 60 seconds after which common proxies close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface HttpServer {
    port: number;
    stop(): Promise<void>;
}

export async function startHttpServer(app: RequestListener, { HOST, PORT }: Config): Promise<HttpServer> {
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(PORT, HOST);
    try {
        await once(server, 'listening');
    } catch (error) {
        throw new StartupError(`Cannot listen on PORT ${PORT}. ${String(error)}`);
    }

    return {
        port: (server.address() as AddressInfo).port,
        async stop() {
            // `close()` ends only the connections that are idle at that moment.
            const idleCheckTimer = setInterval(() => {
                server.closeIdleConnections();
            }, IDLE_CHECK_INTERVAL_MS);
            await once(server.close(), 'close');
            clearInterval(idleCheckTimer);
        },
    };
}
