import { randomUUID } from 'node:crypto';

import { and, eq, isNotNull } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { type PageRow, pages } from '../../db/schema/index.js';
import { getOwnedCreation, listPages, updateCreation } from '../creations/creationRows.js';
import { getStatusAfterChange } from '../creations/creationRules.js';

/** A job's priority is its owner's count of outstanding images, so one account cannot starve another. */
export async function enqueueImages({ tx, ownerId }: AccountWrite, pageRows: PageRow[]): Promise<void> {
    const outstandingCount = await tx.$count(
        pages,
        and(eq(pages.ownerId, ownerId), isNotNull(pages.imageRequestId)),
    );
    for (const [index, { id: pageId }] of pageRows.entries()) {
        const imageRequestId = randomUUID();
        await tx
            .update(pages)
            .set({ imageRequestId, imageState: 'pending', imageError: null })
            .where(eq(pages.id, pageId));
        await enqueueJob(
            tx,
            'generatePageImage',
            { ownerId, pageId, imageRequestId },
            { priority: outstandingCount + index },
        );
    }
}

/** Returns the changes that give `page` a new image, keep the old one for undo and cancel its image job. */
export function getImageChanges(
    page: PageRow,
    imageKey: string,
    imageSource: PageRow['imageSource'],
): Partial<PageRow> {
    return {
        imageKey,
        imageSource,
        imageState: 'done',
        imageError: null,
        imageRequestId: null,
        ...(page.imageKey !== imageKey && {
            previousImageKey: page.imageKey,
            previousImageSource: page.imageSource,
        }),
    };
}

/** Leaves `version` and `editId` unchanged, so a change of media never conflicts with an edit. */
export async function updatePageMedia(
    write: AccountWrite,
    page: PageRow,
    changes: Partial<PageRow>,
): Promise<void> {
    const { tx, ownerId } = write;
    await tx.update(pages).set(changes).where(eq(pages.id, page.id));

    const { status } = await getOwnedCreation(tx, ownerId, page.creationId);
    const pageRows = await listPages(tx, page.creationId);
    await updateCreation(write, page.creationId, { status: getStatusAfterChange(status, pageRows) });
}
