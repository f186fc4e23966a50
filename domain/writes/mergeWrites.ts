import { isContentSave, type QueuedWrite } from '@/domain/writes/queuedWrite';
import { getTargetId } from '@/domain/writes/writeOrder';
import type { Write } from '@/domain/writes/writeSchema';

/** Returns one write with the effect of both, or null unless both save the same record. */
function mergeWrites(earlier: Write, later: Write): Write | null {
    if (getTargetId(earlier) !== getTargetId(later)) {
        return null;
    }
    if (earlier.type === 'saveCreation' && later.type === 'saveCreation') {
        // The server never sees the earlier edit, so the merged request continues from that edit's base.
        const { baseEditId, version } = earlier.body;
        return { ...later, body: { ...later.body, baseEditId, version } };
    }
    if (earlier.type === 'saveProfile' && later.type === 'saveProfile') {
        return { ...later, body: { ...earlier.body, ...later.body } };
    }
    if (earlier.type === 'saveWorldItem' && later.type === 'saveWorldItem') {
        return { ...later, body: { ...earlier.body, ...later.body } };
    }
    if (earlier.type === 'saveActivity' && later.type === 'saveActivity') {
        return { ...later, content: { ...earlier.content, ...later.content } };
    }
    if (earlier.type === 'updateAccount' && later.type === 'updateAccount') {
        return { ...later, body: { ...earlier.body, ...later.body } };
    }
    return null;
}

interface Append {
    write: Write;
    /** The entries of the queue that `write` replaces. */
    superseded: QueuedWrite[];
}

function getPageId(write: Write): string | null {
    return 'pageId' in write ? write.pageId : null;
}

/**
 * Decides what appending `write` to `queue` stores. It merges with an unsent save directly before it, or with
 * a failed save that it corrects, and it replaces a dropped request of the same kind.
 */
export function resolveAppend(queue: QueuedWrite[], write: Write): Append {
    const related = queue.filter((entry) => getTargetId(entry.write) === getTargetId(write));
    const previous = related.at(-1);
    const isCorrection = previous?.status === 'failed' && isContentSave(write);
    if (isCorrection || (previous?.status === 'unsent' && previous === queue.at(-1))) {
        const mergedWrite = mergeWrites(previous.write, write);
        if (mergedWrite) {
            return { write: mergedWrite, superseded: [previous] };
        }
    }
    const superseded = related.filter(
        (entry) =>
            entry.status === 'dropped' &&
            entry.write.type === write.type &&
            getPageId(entry.write) === getPageId(write),
    );
    return { write, superseded };
}

/** Returns the save that is based on `removed`, moved to the base of `removed`, which is never sent. */
export function rebaseNextSave(queue: QueuedWrite[], removed: Write): QueuedWrite | null {
    if (removed.type !== 'saveCreation') {
        return null;
    }
    const next = queue.find(
        ({ write }) => write.type === 'saveCreation' && write.body.baseEditId === removed.body.editId,
    );
    const write = next && mergeWrites(removed, next.write);
    return write ? { ...next, write } : null;
}
