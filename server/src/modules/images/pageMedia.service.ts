import { type AccountWrite, type Actor, runAccountWrite } from '../../db/accountWrite.js';
import type { PageRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { getOwnedCreation, getRequestedPage } from '../creations/creationRows.js';
import { rejectDraftingStatus } from '../creations/creationRules.js';
import { loadCreation } from '../creations/creations.records.js';
import type { Creation } from '../creations/creations.schemas.js';
import { attachMedia } from '../media/mediaAttachment.js';
import { getImageChanges, updatePageMedia } from './imageRequests.js';

async function getEditablePage({ tx, ownerId }: AccountWrite, pageId: string): Promise<PageRow> {
    const page = await getRequestedPage(tx, ownerId, pageId);
    const creation = await getOwnedCreation(tx, ownerId, page.creationId);
    rejectDraftingStatus(creation.status);
    return page;
}

export async function setPagePhoto(
    { db }: Dependencies,
    actor: Actor,
    pageId: string,
    imageKey: string,
): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const page = await getEditablePage(write, pageId);
        await attachMedia(write, imageKey, 'image');
        if (page.imageKey !== imageKey || page.imageState !== 'done') {
            await updatePageMedia(write, page, getImageChanges(page, imageKey, 'photo'));
        }
        return loadCreation(write.tx, write.ownerId, page.creationId);
    });
}

export async function setPageVideo(
    { db }: Dependencies,
    actor: Actor,
    pageId: string,
    videoKey: string | null,
): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const page = await getEditablePage(write, pageId);
        if (videoKey !== null) {
            await attachMedia(write, videoKey, 'video');
        }
        if (page.videoKey !== videoKey) {
            await updatePageMedia(write, page, { videoKey });
        }
        return loadCreation(write.tx, write.ownerId, page.creationId);
    });
}

/** Changes nothing when the page has no previous image, so a repeated request is harmless. */
export async function undoPageImage({ db }: Dependencies, actor: Actor, pageId: string): Promise<Creation> {
    return runAccountWrite(db, actor, async (write) => {
        const page = await getEditablePage(write, pageId);
        if (page.previousImageKey !== null) {
            await updatePageMedia(write, page, {
                ...getImageChanges(page, page.previousImageKey, page.previousImageSource ?? 'generated'),
                previousImageKey: null,
            });
        }
        return loadCreation(write.tx, write.ownerId, page.creationId);
    });
}
