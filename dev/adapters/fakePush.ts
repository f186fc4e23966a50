import type { Push, PushEvent } from '@/domain/adapters';

export interface FakePush extends Push {
    emitEvent: (event: PushEvent) => void;
}

/** Passes on the events of `push`, and emits others on demand. */
export function createFakePush(push: Push): FakePush {
    const handlers = new Set<(event: PushEvent) => void>();

    function emitEvent(event: PushEvent): void {
        for (const handler of handlers) {
            handler(event);
        }
    }

    push.onEvent(emitEvent);
    return {
        emitEvent,
        register: push.register,
        onEvent(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
}
