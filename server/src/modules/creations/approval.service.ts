import { isDeepStrictEqual } from 'node:util';
import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { type PageRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { getOwnedCreation, listPages, updateCreation } from './creationRows.js';
import { loadCreation } from './creations.records.js';
import type { ApproveCreationRequest, ApprovedPage, Creation } from './creations.schemas.js';

/** Approves only what the creator saw, so the supported person never gets unreviewed content. */
export async function approveCreation(
    { db }: Dependencies,
    actor: Actor,
    creationId: string,
    request: ApproveCreationRequest,
): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId } = write;
        const creation = await getOwnedCreation(tx, ownerId, creationId);
        if (request.editId !== creation.editId) {
            throw new ApiError('stale_edit', 'editId is not the latest edit of the creation.');
        }
        const approvedPages = requireCompletePages(await listPages(tx, creationId));
        const imageKeys = approvedPages.map((page) => page.imageKey);
        if (!isDeepStrictEqual(request.imageKeys, imageKeys)) {
            throw new ApiError('stale_edit', 'imageKeys are not the current images of the creation.');
        }
        const videoKeys = approvedPages.map((page) => page.videoKey);
        if (request.videoKeys && !isDeepStrictEqual(request.videoKeys, videoKeys)) {
            throw new ApiError('stale_edit', 'videoKeys are not the current videos of the creation.');
        }

        await updateCreation(write, creationId, {
            status: 'approved',
            approvedContent: { title: creation.title, pages: approvedPages },
            approvedVoiceId: creation.voiceId,
            conflictSourceId: null,
        });
        return loadCreation(tx, ownerId, creationId);
    });
}

function requireCompletePages(pageRows: PageRow[]): ApprovedPage[] {
    const completePages = pageRows.flatMap(
        ({ id, text, imageKey, imageState, audioKey, videoKey, timerSeconds }) =>
            text !== '' && imageKey !== null && imageState === 'done'
                ? [{ id, text, imageKey, audioKey, videoKey, timerSeconds }]
                : [],
    );
    if (completePages.length === 0 || completePages.length < pageRows.length) {
        throw new ApiError(
            'pages_incomplete',
            `${completePages.length} of ${pageRows.length} pages have text and a finished image.`,
        );
    }
    return completePages;
}
