import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on a loopback port until the test finishes. */
export async function startSmtpServer({ isAvailable = true } = {}) {
    const messages: string[] = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onConnect: (_session, callback) => callback(isAvailable ? null : new Error('Service unavailable')),
        async onData(stream, _session, callback) {
            messages.push(await text(stream));
            callback();
        },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
    return { url: `smtp://127.0.0.1:${listener.address().port}`, messages };
}
