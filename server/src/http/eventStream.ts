import type { Response } from 'express';

import type { AccountEventListener } from '../db/eventListener.js';

const HEARTBEAT_INTERVAL_MS = 20_000;
const HEARTBEAT_EVENT = { name: 'heartbeat', data: {} };

/** Sends the events of the authenticated account until its access token expires or the client leaves. */
export function streamAccountEvents(response: Response, eventListener: AccountEventListener): void {
    // The client can leave during authentication, in which case `close` has already been emitted.
    if (response.destroyed) {
        return;
    }

    function sendEvent({ name, data }: { name: string; data: object }): void {
        response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
    }

    function endStream(): void {
        unsubscribe();
        clearInterval(heartbeatTimer);
        clearTimeout(expiryTimer);
        response.end();
    }

    const { user, accessTokenExpiresAt } = response.locals;
    const unsubscribe = eventListener.subscribe(user.id, { onEvent: sendEvent, onStop: endStream });
    const heartbeatTimer = setInterval(sendEvent, HEARTBEAT_INTERVAL_MS, HEARTBEAT_EVENT);
    const expiryTimer = setTimeout(endStream, accessTokenExpiresAt.getTime() - Date.now());
    response.once('close', endStream);

    // nginx buffers a response unless `X-Accel-Buffering` is `no`.
    response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    sendEvent(HEARTBEAT_EVENT);
}
