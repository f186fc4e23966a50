import { eq } from 'drizzle-orm';

import { type AccountWrite, runAccountWrite } from '../../db/accountWrite.js';
import type { JobPayloads } from '../../db/jobQueue.js';
import { type UserRow, type VoiceRow, voices } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { isAccountDeletedError } from '../../errors.js';
import { shouldRetryJob } from '../../shouldRetryJob.js';
import { getActiveUser } from '../account/account.records.js';
import { requireAiConsent } from '../account/entitlements.js';
import { getOwnedMedia, readMedia } from '../media/media.service.js';
import { releaseMedia } from '../media/mediaCleanup.js';
import { trimSample } from './trimSample.js';
import { listClonedVoices } from './voices.records.js';
import { enqueueProviderVoiceDeletion, removeVoice } from './voiceWrites.js';

type ClonePayload = JobPayloads['cloneVoice'];
type CloneOutcome = VoiceRow['state'] | 'deleted';

export async function cloneVoice(
    dependencies: Dependencies,
    payload: ClonePayload,
    attemptNumber: number,
): Promise<void> {
    const outcome = await processVoice(dependencies, payload, attemptNumber).catch(
        (error: unknown): CloneOutcome => {
            if (isAccountDeletedError(error)) {
                return 'deleted';
            }
            throw error;
        },
    );
    // The service may hold a clone after a timeout, or one that finished after its deletion was requested.
    if (outcome !== 'ready') {
        await enqueueProviderVoiceDeletion(dependencies.db, payload.providerVoiceName);
    }
}

export async function deleteProviderVoice(
    { ai }: Dependencies,
    { providerVoiceName }: JobPayloads['deleteProviderVoice'],
): Promise<void> {
    await ai.deleteVoice(providerVoiceName);
}

async function processVoice(
    dependencies: Dependencies,
    payload: ClonePayload,
    attemptNumber: number,
): Promise<CloneOutcome> {
    const { db, logger } = dependencies;
    const user = await getActiveUser(db, payload.ownerId);
    const [voice] = await db.select().from(voices).where(eq(voices.id, payload.voiceId));
    if (voice?.state !== 'processing' || voice.sampleKey === null) {
        return voice?.state ?? 'deleted';
    }
    let state: 'ready' | 'failed' = 'ready';
    try {
        await uploadSample(dependencies, user, voice.sampleKey, payload);
    } catch (error) {
        if (shouldRetryJob(error, attemptNumber)) {
            throw error;
        }
        logger.warn({ err: error }, 'A voice could not be cloned');
        state = 'failed';
    }
    return runAccountWrite(db, { userId: user.id }, (write) => storeVoiceState(write, voice.id, state));
}

async function uploadSample(
    dependencies: Dependencies,
    user: UserRow,
    sampleKey: string,
    { voiceId, providerVoiceName }: ClonePayload,
): Promise<void> {
    requireAiConsent(user);
    const { contentType } = await getOwnedMedia(dependencies.db, user.id, sampleKey);
    const sample = await trimSample(await readMedia(dependencies, user.id, sampleKey), contentType);
    await dependencies.ai.cloneVoice({ providerVoiceName, sample, consentId: voiceId });
}

async function storeVoiceState(
    write: AccountWrite,
    voiceId: string,
    state: 'ready' | 'failed',
): Promise<CloneOutcome> {
    const { tx, ownerId, syncSequence } = write;
    const clonedVoices = await listClonedVoices(tx, ownerId);
    const voice = clonedVoices.find(({ id }) => id === voiceId);
    if (!voice) {
        return 'deleted';
    }
    // The recording is needed only for cloning.
    await tx.update(voices).set({ state, sampleKey: null, syncSequence }).where(eq(voices.id, voiceId));
    await releaseMedia(write, [voice.sampleKey]);

    if (state === 'ready') {
        for (const replacedVoice of clonedVoices.filter(({ id }) => id !== voiceId)) {
            await removeVoice(write, replacedVoice, voiceId);
        }
        write.events.push({ name: 'voice.ready', data: { voiceId } });
    }
    return state;
}
