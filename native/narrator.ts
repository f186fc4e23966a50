import { createStore, type StoreApi } from 'zustand/vanilla';

import { playNarration, type Narration } from '@/native/narration';

export interface Utterance extends Narration {
    id: string;
}

/** Plays one utterance at a time. */
export interface Narrator {
    /** The first utterance of `queue` is playing. */
    store: StoreApi<{ queue: Utterance[] }>;
    /** Interrupts what is playing. */
    play: (utterance: Utterance) => void;
    /** Lets what is playing finish first. */
    enqueue: (utterance: Utterance) => void;
    stop: () => void;
}

export function createNarrator(): Narrator {
    const store = createStore<{ queue: Utterance[] }>(() => ({ queue: [] }));
    let abortController = new AbortController();

    function playQueue(queue: Utterance[]): void {
        abortController.abort();
        abortController = new AbortController();
        const { signal } = abortController;
        store.setState({ queue });
        if (!queue[0]) return;
        void playNarration(queue[0], signal).then(() => {
            if (!signal.aborted) playQueue(store.getState().queue.slice(1));
        });
    }

    return {
        store,
        play: (utterance) => playQueue([utterance]),
        enqueue(utterance) {
            const { queue } = store.getState();
            if (queue.length === 0) playQueue([utterance]);
            else store.setState({ queue: [...queue, utterance] });
        },
        stop: () => playQueue([]),
    };
}
