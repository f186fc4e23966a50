import { randomUUID } from 'node:crypto';

import type { AccountWrite } from '../../db/accountWrite.js';
import { chatMessages, type CreationRow, type PageRow, pages } from '../../db/schema/index.js';
import { enqueueNarration } from '../narration/narration.service.js';
import { insertCreation, listMessages, listPages } from './creationRows.js';

function copyPage(page: PageRow, copy: CreationRow): PageRow {
    // Later requests carry the page ids of `conflictSourceId`, also when `page` is itself in a copy.
    const sourcePageId = page.creationId === copy.conflictSourceId ? page.id : page.sourcePageId;
    return {
        ...page,
        id: randomUUID(),
        creationId: copy.id,
        sourcePageId: copy.conflictSourceId === null ? null : sourcePageId,
        // An outstanding image job belongs to the source.
        imageRequestId: null,
        ...(page.imageKey !== null && { imageState: 'done', imageError: null }),
    };
}

/** The copy keeps the pictures, is unapproved and does not count against the quota. */
export async function copyCreation(
    write: AccountWrite,
    source: CreationRow,
    overrides: Pick<CreationRow, 'id'> & Partial<CreationRow>,
): Promise<CreationRow> {
    const { tx } = write;
    const copy = await insertCreation(write, {
        profileId: source.profileId,
        type: source.type,
        requestedType: source.requestedType,
        title: source.title,
        voiceId: source.voiceId,
        status: source.status === 'drafting' ? 'drafting' : 'ready_for_review',
        // No job answers the copy's last message, so the copy offers Retry.
        replyState: source.replyState === 'idle' ? 'idle' : 'failed',
        ...overrides,
    });

    const sourcePages = await listPages(tx, source.id);
    if (sourcePages.length > 0) {
        await tx.insert(pages).values(sourcePages.map((page) => copyPage(page, copy)));
    }
    const messages = source.status === 'drafting' ? await listMessages(tx, source.id) : [];
    if (messages.length > 0) {
        await tx
            .insert(chatMessages)
            .values(messages.map((message) => ({ ...message, id: randomUUID(), creationId: copy.id })));
    }
    await enqueueNarration(tx, write.user, copy.id);
    return copy;
}
