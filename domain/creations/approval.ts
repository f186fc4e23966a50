import type { UnsavedText } from '@/domain/creations/unsavedText';
import type { Page } from '@/domain/records';

export interface ApprovalBlocker {
    reason: 'invalidText' | 'missingText' | 'missingImage' | 'queuedImage';
    count: number;
}

/** Returns what prevents approval. `invalidTexts` are the creation's unsaved texts that have an error. */
export function listApprovalBlockers(pages: Page[], invalidTexts: UnsavedText[]): ApprovalBlocker[] {
    const countPages = (isBlocking: (page: Page) => boolean): number => pages.filter(isBlocking).length;
    // The text of a deleted page can no longer be corrected.
    const visibleTexts = invalidTexts.filter(
        ({ pageId }) => pageId === null || pages.some(({ id }) => id === pageId),
    );
    const blockers: ApprovalBlocker[] = [
        { reason: 'invalidText', count: visibleTexts.length },
        { reason: 'missingText', count: countPages((page) => page.text === '') },
        {
            reason: 'missingImage',
            count: countPages((page) => page.imageState !== 'done' && !page.isImageQueued),
        },
        { reason: 'queuedImage', count: countPages((page) => page.isImageQueued) },
    ];
    return blockers.filter(({ count }) => count > 0);
}
