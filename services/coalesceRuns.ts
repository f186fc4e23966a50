import { limitAsync } from 'es-toolkit/promise';

/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never overlap,
 * and all calls made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
    let nextRun: Promise<void> | null = null;
    const runExclusively = limitAsync(() => {
        nextRun = null;
        return task();
    }, 1);
    return () => (nextRun ??= runExclusively());
}
