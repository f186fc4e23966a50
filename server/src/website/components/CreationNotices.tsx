import type { ReactElement } from 'react';
import { z } from 'zod';

import { idSchema } from '../../commonSchemas.js';
import type { Creation } from '../../modules/creations/creations.schemas.js';
import { PAGE_LABELS } from './CreationSummary.js';
import { Notice } from './Notice.js';

/** The query by which a form's redirect reports its result. */
export const actionResultSchema = z
    .object({
        result: z.enum(['saved', 'approved', 'conflict', 'stale_edit', 'pages_incomplete']),
        copyId: idSchema,
    })
    .partial()
    .catch({});
export type ActionResult = z.infer<typeof actionResultSchema>;

function describeIncompletePages({ type, pages }: Creation): string {
    const missingImageCount = pages.filter((page) => page.imageState !== 'done').length;
    const pageCount = missingImageCount || pages.filter((page) => page.text === '').length;
    if (pageCount === 0) {
        return 'It wasn’t ready yet. Read it again, then approve it.';
    }
    const unit = PAGE_LABELS[type].toLowerCase();
    const subject = pageCount === 1 ? `1 ${unit} needs` : `${pageCount} ${unit}s need`;
    return `${subject} ${missingImageCount > 0 ? 'an image. You can add pictures in the app.' : 'text.'}`;
}

export function ActionResultNotice({
    creation,
    result,
    copyId,
}: ActionResult & { creation: Creation }): ReactElement | null {
    switch (result) {
        case 'saved':
            return <Notice tone="success">Your changes are saved.</Notice>;
        case 'approved':
            return <Notice tone="success">Approved. It is ready to play in the app.</Notice>;
        case 'conflict':
            return copyId && copyId !== creation.id ? (
                <Notice tone="warning">
                    This was changed somewhere else while you were editing. Nothing is lost: one version is
                    below, and the other is kept as a copy. <a href={`/library/${copyId}`}>Open the copy</a>
                </Notice>
            ) : (
                <Notice tone="warning">
                    The original was deleted while you were editing, so your changes are kept as this copy.
                </Notice>
            );
        case 'stale_edit':
            return (
                <Notice tone="danger">
                    Not approved: it changed after you opened it. Read it again, then approve it.
                </Notice>
            );
        case 'pages_incomplete':
            return <Notice tone="danger">{describeIncompletePages(creation)}</Notice>;
        case undefined:
            return null;
    }
}

export function StatusNotice({ creation }: { creation: Creation }): ReactElement | null {
    switch (creation.status) {
        case 'drafting':
            return (
                <Notice tone="info">This is still a draft. Continue the chat in the app to finish it.</Notice>
            );
        case 'generating':
            return (
                <Notice tone="info">
                    The pictures are being drawn. You can edit the words now.{' '}
                    <a href={`/library/${creation.id}`}>Check again</a>
                </Notice>
            );
        case 'failed':
            return (
                <Notice tone="warning">
                    The pictures couldn’t be started. Open it in the app to try again.
                </Notice>
            );
        case 'ready_for_review':
            return (
                creation.approvedContent && (
                    <Notice tone="info">
                        The last approved version stays in use, also in shared links and PDFs, until you
                        approve these changes.
                    </Notice>
                )
            );
        case 'approved':
            return null;
    }
}
