import { isDeepStrictEqual } from 'node:util';

import { type AccountWrite, runAccountWrite } from '../../db/accountWrite.js';
import type { QueryExecutor } from '../../db/database.js';
import type { JobPayloads } from '../../db/jobQueue.js';
import type { PageRow, UserRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { isAiRefusal } from '../../integrations/ai/ai.errors.js';
import { shouldRetryJob } from '../../shouldRetryJob.js';
import { getActiveUser } from '../account/account.records.js';
import { requireAiConsent } from '../account/entitlements.js';
import {
    findPage,
    getOwnedCreation,
    listPages,
    loadPageContext,
    updateCreation,
} from '../creations/creationRows.js';
import { readMedia, storeMedia } from '../media/media.service.js';
import { attachMedia } from '../media/mediaAttachment.js';
import { releaseMedia } from '../media/mediaCleanup.js';
import { processMedia } from '../media/processMedia.js';
import { enqueueImages, getImageChanges, updatePageMedia } from './imageRequests.js';
import { screenScene } from './modelScreening.js';
import { describeScene, type Scene } from './scene.js';

type ImageJobPayload = JobPayloads['generatePageImage'];

interface ImageFailure {
    imageKey: null;
    imageError: NonNullable<PageRow['imageError']>;
    hasPassedScreening: boolean;
}

type ImageResult = ImageFailure | { imageKey: string; isPersonalCare: boolean };

export async function generatePageImage(
    dependencies: Dependencies,
    payload: ImageJobPayload,
    attemptNumber: number,
): Promise<void> {
    const { db } = dependencies;
    const request = await findImageRequest(db, payload);
    if (!request) {
        return;
    }
    const user = await getActiveUser(db, payload.ownerId);
    const result = await generateSceneImage(dependencies, user, request.scene, attemptNumber);

    await runAccountWrite(db, { userId: payload.ownerId }, async (write) => {
        const currentRequest = await findImageRequest(write.tx, payload);
        if (!currentRequest) {
            await releaseMedia(write, [result.imageKey]);
        } else if (!isDeepStrictEqual(currentRequest.scene, request.scene)) {
            await releaseMedia(write, [result.imageKey]);
            await enqueueImages(write, [currentRequest.page]);
        } else if (result.imageKey === null) {
            await recordImageFailure(write, currentRequest.page, result);
        } else {
            await attachMedia(write, result.imageKey, 'image');
            await updatePageMedia(write, currentRequest.page, {
                ...getImageChanges(currentRequest.page, result.imageKey, 'generated'),
                isPersonalCare: result.isPersonalCare,
            });
        }
    });
}

/** Returns undefined when the page was deleted or no longer waits for this job. */
async function findImageRequest(
    executor: QueryExecutor,
    { ownerId, pageId, imageRequestId }: ImageJobPayload,
): Promise<{ page: PageRow; scene: Scene } | undefined> {
    const page = await findPage(executor, ownerId, pageId);
    if (page?.imageRequestId !== imageRequestId) {
        return undefined;
    }
    const creation = await getOwnedCreation(executor, ownerId, page.creationId);
    const { profile, worldItems } = await loadPageContext(executor, creation);
    return { page, scene: describeScene(page, profile, worldItems) };
}

/** Throws only to make the job queue retry. Any other failure is returned, so the page offers Retry. */
async function generateSceneImage(
    dependencies: Dependencies,
    user: UserRow,
    scene: Scene,
    attemptNumber: number,
): Promise<ImageResult> {
    const { ai, config, logger } = dependencies;
    let hasPassedScreening = false;
    try {
        requireAiConsent(user);
        const { prompt, photoKeys, isPersonalCare } = await screenScene(
            ai,
            scene,
            config.AI_MAX_REFERENCE_IMAGES,
        );
        hasPassedScreening = true;

        const photos = await Promise.all(photoKeys.map((key) => readMedia(dependencies, user.id, key)));
        const image = await processMedia(await ai.generateImage(prompt, photos));
        return { imageKey: await storeMedia(dependencies, user.id, image), isPersonalCare };
    } catch (error) {
        if (shouldRetryJob(error, attemptNumber)) {
            throw error;
        }
        logger.warn({ err: error }, 'A page image could not be generated');
        return {
            imageKey: null,
            imageError: isAiRefusal(error) ? 'safety' : 'unavailable',
            hasPassedScreening,
        };
    }
}

async function recordImageFailure(
    write: AccountWrite,
    page: PageRow,
    { imageError, hasPassedScreening }: ImageFailure,
): Promise<void> {
    await updatePageMedia(write, page, {
        imageState: 'failed',
        imageError,
        imageRequestId: null,
        // Undo then returns a failed regeneration to `done` with the picture that the page still has.
        previousImageKey: page.imageKey,
        previousImageSource: page.imageSource,
    });

    const pageRows = await listPages(write.tx, page.creationId);
    const hasEveryPageFailed = pageRows.every(
        (row) => row.imageKey === null && row.imageError === 'unavailable',
    );
    if (hasEveryPageFailed && !hasPassedScreening) {
        await updateCreation(write, page.creationId, { status: 'failed' });
    }
}
