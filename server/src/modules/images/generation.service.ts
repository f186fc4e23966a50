import { eq } from 'drizzle-orm';

import type { Config } from '../../config.js';
import { type AccountWrite, type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { type CreationRow, type PageRow, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { consumeDailyLimit } from '../account/dailyLimit.js';
import { requireAiConsent } from '../account/entitlements.js';
import {
    findCreation,
    getOwnedCreation,
    getRequestedPage,
    listPages,
    loadPageContext,
    updateCreation,
} from '../creations/creationRows.js';
import { type PageContext, rejectDraftingStatus } from '../creations/creationRules.js';
import { enqueueNarration } from '../narration/narration.service.js';
import { enqueueImages } from './imageRequests.js';
import { describeScene } from './scene.js';

/** Requests an image for each page that has none. A repeated request changes nothing. */
export async function generateCreation(
    { db, config }: Dependencies,
    actor: Actor,
    creationId: string,
): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        const creation = await getOwnedCreation(write.tx, write.ownerId, creationId);
        const pageRows = await listPages(write.tx, creationId);
        if (pageRows.length === 0) {
            throw new ApiError('outline_missing', 'The creation has no pages.');
        }
        const pagesWithoutImage = pageRows.filter(
            (page) => page.imageKey === null && page.imageRequestId === null && page.imageError !== 'safety',
        );
        if (pagesWithoutImage.length > 0) {
            await requestImages(write, config, creation, pagesWithoutImage);
            await enqueueNarration(write.tx, write.user, creationId);
        }
    });
}

export async function regeneratePageImage(
    { db, config }: Dependencies,
    actor: Actor,
    pageId: string,
): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        const page = await getRequestedPage(write.tx, write.ownerId, pageId);
        const creation = await getOwnedCreation(write.tx, write.ownerId, page.creationId);
        rejectDraftingStatus(creation.status);
        // An outstanding job already draws the page's latest scene.
        if (page.imageRequestId === null) {
            // The app could not warn about the quota of a conflict copy that it had not received yet.
            const countsAgainstQuota =
                creation.countsAgainstQuota ||
                (page.id !== pageId && (await isSourceCounted(write, creation)));
            await requestImages(write, config, { ...creation, countsAgainstQuota }, [page]);
        }
    });
}

async function isSourceCounted(
    { tx, ownerId }: AccountWrite,
    { conflictSourceId }: CreationRow,
): Promise<boolean> {
    const source = conflictSourceId ? await findCreation(tx, ownerId, conflictSourceId) : undefined;
    return source?.countsAgainstQuota ?? false;
}

async function requestImages(
    write: AccountWrite,
    config: Config,
    creation: CreationRow,
    pageRows: PageRow[],
): Promise<void> {
    requireAiConsent(write.user);
    if (!creation.countsAgainstQuota) {
        await consumeFreeCreation(write);
    }
    requireDrawableScenes(pageRows, await loadPageContext(write.tx, creation));
    await consumeDailyLimit(write, config, 'image', pageRows.length);
    await enqueueImages(write, pageRows);

    const isRegeneration =
        creation.countsAgainstQuota && ['ready_for_review', 'approved'].includes(creation.status);
    await updateCreation(write, creation.id, {
        countsAgainstQuota: true,
        status: isRegeneration ? 'ready_for_review' : 'generating',
        // Discards a pending assistant reply, which would replace the pages that are being drawn.
        replyState: 'idle',
    });
}

/** `user` is locked for the transaction, so simultaneous requests cannot pass the limit together. */
async function consumeFreeCreation({ tx, user }: AccountWrite): Promise<void> {
    if (user.tier !== 'free') {
        return;
    }
    if (user.freeCreationsUsed >= limits.freeCreationCount) {
        throw new ApiError('quota_exceeded', `The free tier includes ${limits.freeCreationCount} creations.`);
    }
    await tx
        .update(users)
        .set({ freeCreationsUsed: user.freeCreationsUsed + 1 })
        .where(eq(users.id, user.id));
}

function requireDrawableScenes(pageRows: PageRow[], { profile, worldItems }: PageContext): void {
    for (const page of pageRows) {
        const scene = describeScene(page, profile, worldItems);
        const field = `pages.${page.order}.sceneDescription`;
        if (scene.sceneDescription === '') {
            throw new ApiError('validation_failed', `${field}: Required`, {
                fieldErrors: { [field]: 'Required' },
            });
        }
        if (scene.termCategory === 'refused') {
            throw new ApiError('safety', `${field}: Refused by screening`, {
                fieldErrors: { [field]: 'Refused by screening' },
            });
        }
    }
}
