import { once } from 'node:events';
import { get } from 'node:http';

import { onTestFinished } from 'vitest';

import { waitUntil } from './waitUntil.js';

/** Subscribes to `GET /events` until the test finishes. */
export async function openEventStream(serverUrl: string, accessToken: string) {
    const request = get(`${serverUrl}/events`, { headers: { Authorization: `Bearer ${accessToken}` } });
    const [response] = await once(request, 'response');
    onTestFinished(() => void response.destroy());
    let receivedText = '';
    response.on('data', (chunk: Buffer) => (receivedText += chunk));

    function getEvents() {
        return [...receivedText.matchAll(/event: (.+)\ndata: (.+)\n\n/g)].map(([, name, data]) => ({
            name,
            data: JSON.parse(data),
        }));
    }

    return {
        getEvents,
        waitForEvent: (name: string) => waitUntil(() => getEvents().find((event) => event.name === name)),
        waitForEnd: () => waitUntil(() => response.complete),
    };
}
