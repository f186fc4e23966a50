import { desc, eq, inArray } from 'drizzle-orm';

import { type AccountWrite, runAccountWrite } from '../../db/accountWrite.js';
import type { JobPayloads } from '../../db/jobQueue.js';
import { creations, narrations, pages, type UserRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { isAiRefusal } from '../../integrations/ai/ai.errors.js';
import { getActiveUser } from '../account/account.records.js';
import { getOwnedCreation, updateCreation } from '../creations/creationRows.js';
import { storeMedia } from '../media/media.service.js';
import { attachMedia } from '../media/mediaAttachment.js';
import { releaseMedia } from '../media/mediaCleanup.js';
import { processMedia } from '../media/processMedia.js';
import { getSpeechVoice, getUsableVoice } from '../voices/voices.records.js';
import { BACKFILL_PRIORITY, enqueueNarration } from './narration.service.js';
import { listNarrationTargets, type NarrationTarget } from './narrationTargets.js';

export async function narrateAccount(
    { db }: Dependencies,
    { ownerId }: JobPayloads['narrateAccount'],
): Promise<void> {
    const user = await getActiveUser(db, ownerId);
    const creationRows = await db
        .select({ id: creations.id })
        .from(creations)
        .where(eq(creations.ownerId, ownerId))
        .orderBy(desc(creations.updatedAt));
    for (const { id } of creationRows) {
        await enqueueNarration(db, user, id, BACKFILL_PRIORITY);
    }
}

/** Narration has no Retry button, so a failure is thrown and the job queue retries it. */
export async function narrateText(
    dependencies: Dependencies,
    { ownerId, creationId, fingerprint }: JobPayloads['narrateText'],
): Promise<void> {
    const { db } = dependencies;
    const user = await getActiveUser(db, ownerId);
    const targets = await listNarrationTargets(db, user, creationId);
    const target = targets.find((candidate) => candidate.fingerprint === fingerprint);
    const audioKey = target && (target.cachedAudioKey ?? (await synthesizeAudio(dependencies, user, target)));
    if (!audioKey) {
        return;
    }

    await runAccountWrite(db, { userId: ownerId }, async (write) => {
        // The text or voice may have changed, or another job may have finished, during the synthesis.
        const currentTargets = (await listNarrationTargets(write.tx, write.user, creationId)).filter(
            (candidate) => candidate.fingerprint === fingerprint,
        );
        const [currentTarget] = currentTargets;
        if (currentTarget) {
            await attachMedia(write, audioKey, 'audio');
            await write.tx
                .insert(narrations)
                .values({ ownerId, fingerprint, audioKey })
                .onConflictDoNothing();
            await setAudioKey(write, creationId, currentTargets, currentTarget.cachedAudioKey ?? audioKey);
        } else {
            await releaseMedia(write, [audioKey]);
        }
    });
}

/** Returns the media key, or null when the AI service refuses the text. */
async function synthesizeAudio(
    dependencies: Dependencies,
    user: UserRow,
    { spokenText, voiceId }: NarrationTarget,
): Promise<string | null> {
    const voice = await getUsableVoice(dependencies.db, user, voiceId);
    try {
        const { bytes } = await dependencies.ai.synthesizeSpeech(spokenText, getSpeechVoice(voice));
        const requiredTier = voice.kind === 'cloned' ? 'voice' : 'standard';
        return await storeMedia(dependencies, user.id, await processMedia(bytes), { requiredTier });
    } catch (error) {
        if (isAiRefusal(error)) {
            return null;
        }
        throw error;
    }
}

async function setAudioKey(
    write: AccountWrite,
    creationId: string,
    targets: NarrationTarget[],
    audioKey: string,
): Promise<void> {
    const draftPageIds = targets.filter((target) => !target.isApproved).map((target) => target.pageId);
    const approvedPageIds = targets.filter((target) => target.isApproved).map((target) => target.pageId);
    await write.tx.update(pages).set({ audioKey }).where(inArray(pages.id, draftPageIds));

    const { approvedContent } = await getOwnedCreation(write.tx, write.ownerId, creationId);
    await updateCreation(write, creationId, {
        approvedContent: approvedContent && {
            ...approvedContent,
            pages: approvedContent.pages.map((page) =>
                approvedPageIds.includes(page.id) ? { ...page, audioKey } : page,
            ),
        },
    });
}
