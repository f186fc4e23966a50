import { AppState } from 'react-native';
import EventSource from 'react-native-sse';

import type { Push, PushEvent, PushRegistration, Unsubscribe } from '@/domain/adapters';
import { getBackoffDelay } from '@/domain/sync/backoff';

const EVENT_TYPES = ['creation.updated', 'voice.ready', 'account.updated'] as const;

/** The server sends a heartbeat every 20 seconds. A connection that dies silently raises no error. */
const HEARTBEAT_TIMEOUT_MS = 45_000;

/** The delay after which react-native-sse reopens a stream that the server ended. */
const REOPEN_DELAY_MS = 1_000;

/** XMLHttpRequest keeps the whole stream in memory, so a long one is replaced. */
const MAX_EVENTS_PER_CONNECTION = 500;

type StreamEventType = PushEvent['type'] | 'heartbeat';

/** Keeps one event stream open while the app is in the foreground. */
function maintainConnection(
    registration: PushRegistration,
    emitEvent: (event: PushEvent) => void,
): Unsubscribe {
    let source: EventSource<StreamEventType> | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let eventCount = 0;

    function restartTimer(callback: () => void, delayMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    }

    function disconnect(): void {
        clearTimeout(timer);
        source?.removeAllEventListeners();
        source?.close();
        source = null;
    }

    function handleFailure(): void {
        disconnect();
        failureCount += 1;
        restartTimer(connect, getBackoffDelay(failureCount));
        registration.onConnectionChange(false);
    }

    function recordActivity(): void {
        eventCount += 1;
        if (eventCount < MAX_EVENTS_PER_CONNECTION) {
            restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
        } else {
            restartTimer(connect, 0);
        }
    }

    function connect(): void {
        disconnect();
        eventCount = 0;
        const accessToken = registration.getAccessToken();
        source = new EventSource<StreamEventType>(registration.url, {
            headers: { Authorization: `Bearer ${accessToken}` },
            timeoutBeforeConnection: 0,
            pollingInterval: REOPEN_DELAY_MS,
            lineEndingCharacter: '\n',
        });
        source.addEventListener('open', () => {
            failureCount = 0;
            registration.onConnectionChange(true);
        });
        source.addEventListener('error', (event) => {
            handleFailure();
            if (event.type === 'error' && event.xhrStatus === 401) {
                // After a failed renewal, the next attempt gets another 401 and renews again.
                registration.renewAccessToken(accessToken).catch(() => undefined);
            }
        });
        source.addEventListener('heartbeat', recordActivity);
        for (const type of EVENT_TYPES) {
            source.addEventListener(type, ({ data }) => {
                recordActivity();
                emitEvent({ ...JSON.parse(data ?? '{}'), type } as PushEvent);
            });
        }
        restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    }

    const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') {
            disconnect();
        } else if (state === 'active' && !source) {
            connect();
        }
    });
    connect();

    return () => {
        appStateSubscription.remove();
        disconnect();
    };
}

export function createServerEventPush(): Push {
    const handlers = new Set<(event: PushEvent) => void>();
    return {
        register: (registration) =>
            maintainConnection(registration, (event) => {
                for (const handler of handlers) {
                    handler(event);
                }
            }),
        onEvent(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
}
