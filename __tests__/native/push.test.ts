import { AppState, type AppStateStatus } from 'react-native';

import {
    getLastRequest,
    interceptNativeRequests,
    type NativeRequest,
} from '@/__tests__/native/nativeNetwork';
import type { PushEvent } from '@/domain/adapters';
import { createServerEventPush } from '@/native/push';

const HEARTBEAT = 'event: heartbeat\ndata: {}\n\n';

interface ConnectedPush {
    requests: NativeRequest[];
    stream: NativeRequest;
    events: PushEvent[];
    connectionChanges: boolean[];
    unregister: () => void;
}

function openStream(requests: NativeRequest[]): NativeRequest {
    const stream = getLastRequest(requests);
    stream.sendStatus(200);
    stream.sendText(HEARTBEAT);
    return stream;
}

async function connectPush(): Promise<ConnectedPush> {
    const requests = interceptNativeRequests();
    const events: PushEvent[] = [];
    const connectionChanges: boolean[] = [];
    let accessToken = 'first';
    const push = createServerEventPush();
    push.onEvent((event) => events.push(event));
    const unregister = push.register({
        url: 'https://dayleaf.test/events',
        getAccessToken: () => accessToken,
        renewAccessToken(rejectedToken) {
            accessToken = `after-${rejectedToken}`;
            return Promise.resolve();
        },
        onConnectionChange: (isConnected) => connectionChanges.push(isConnected),
    });
    await jest.advanceTimersByTimeAsync(1);
    return { requests, stream: openStream(requests), events, connectionChanges, unregister };
}

async function changeAppState(state: AppStateStatus): Promise<void> {
    jest.spyOn(AppState, 'addEventListener').mock.lastCall?.[1](state);
    await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => {
    jest.useFakeTimers();
});

afterEach(() => {
    jest.clearAllTimers();
});

describe('server event push', () => {
    it('delivers an event that arrives in two chunks, and no heartbeat', async () => {
        const { stream, events } = await connectPush();

        stream.sendText('event: voice.ready\ndata: {"voice');
        stream.sendText(`Id":"voice-1"}\n\n${HEARTBEAT}`);

        expect(events).toEqual([{ type: 'voice.ready', voiceId: 'voice-1' }]);
    });

    it('stays disconnected in the background', async () => {
        const { requests } = await connectPush();

        await changeAppState('background');
        await jest.advanceTimersByTimeAsync(600_000);

        expect(requests).toMatchObject([{ isAborted: true }]);
    });

    it('reports a new connection on foreground, so that the app syncs', async () => {
        const { requests, connectionChanges } = await connectPush();
        await changeAppState('background');

        await changeAppState('active');
        openStream(requests);

        expect(connectionChanges).toEqual([true, true]);
    });

    it('reconnects after a dropped connection', async () => {
        const { requests, stream, connectionChanges } = await connectPush();

        stream.end('The network connection was lost.');
        await jest.advanceTimersByTimeAsync(5_000);
        openStream(requests);

        expect(requests).toHaveLength(2);
        expect(connectionChanges).toEqual([true, false, true]);
    });

    it('backs off while the server is unreachable', async () => {
        const { requests } = await connectPush();

        for (let second = 0; second < 60; second += 1) {
            getLastRequest(requests).end('Could not connect to the server.');
            await jest.advanceTimersByTimeAsync(1_000);
        }

        expect(requests).toHaveLength(6);
    });

    it('replaces a connection whose heartbeats stop', async () => {
        const { requests } = await connectPush();

        await jest.advanceTimersByTimeAsync(50_000);

        expect(requests).toMatchObject([{ isAborted: true }, { isAborted: false }]);
    });

    it('keeps a connection whose heartbeats arrive', async () => {
        const { requests, stream } = await connectPush();

        for (let heartbeatIndex = 0; heartbeatIndex < 10; heartbeatIndex += 1) {
            await jest.advanceTimersByTimeAsync(20_000);
            stream.sendText(HEARTBEAT);
        }

        expect(requests).toMatchObject([{ isAborted: false }]);
    });

    it('renews the token after the server ends the stream at its expiry', async () => {
        const { requests, stream } = await connectPush();

        stream.end();
        await jest.advanceTimersByTimeAsync(1_000);
        const rejected = getLastRequest(requests);
        rejected.sendStatus(401);
        rejected.sendText('{"code":"invalid_token"}');
        rejected.end();
        await jest.advanceTimersByTimeAsync(5_000);

        expect(requests.map(({ headers }) => headers.authorization)).toEqual([
            'Bearer first',
            'Bearer first',
            'Bearer after-first',
        ]);
    });

    it('bounds its memory by replacing a stream after 500 events', async () => {
        const { requests, stream } = await connectPush();

        stream.sendText('event: account.updated\ndata: {}\n\n'.repeat(500));
        await jest.advanceTimersByTimeAsync(10);

        expect(requests).toMatchObject([{ isAborted: true }, { isAborted: false }]);
    });

    it('does not reconnect after it is unregistered', async () => {
        const { requests, stream, unregister } = await connectPush();
        stream.end('The network connection was lost.');

        unregister();
        await jest.advanceTimersByTimeAsync(600_000);

        expect(requests).toHaveLength(1);
    });
});
