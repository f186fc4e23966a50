import { randomBytes } from 'node:crypto';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { voices } from '../../db/schema/index.js';
import { hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { requireAiConsent, requireTier } from '../account/entitlements.js';
import { attachMedia } from '../media/mediaAttachment.js';
import { getUsableVoice, listClonedVoices } from './voices.records.js';
import type { CreateVoiceRequest } from './voices.schemas.js';
import { removeClonedAudio, removeVoice, selectVoiceEverywhere } from './voiceWrites.js';

// The recorder's timer and the duration of its file differ slightly.
const DURATION_TOLERANCE_SECONDS = 0.9;

export async function createVoice(
    { db }: Dependencies,
    actor: Actor,
    { id, name, sampleKey }: CreateVoiceRequest,
): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId, user, syncSequence } = write;
        const earlierVoices = await listClonedVoices(tx, ownerId);
        if (earlierVoices.some((voice) => voice.id === id)) {
            return;
        }
        requireTier(user, 'voice');
        requireAiConsent(user);
        await rejectDeletedRecord(write, 'voice', id);
        const sample = await attachMedia(write, sampleKey, 'audio');
        requireSampleDuration(sample.durationSeconds ?? 0);

        const providerVoiceName = createProviderVoiceName();
        const [row] = await tx
            .insert(voices)
            .values({
                id,
                ownerId,
                syncSequence,
                kind: 'cloned',
                name,
                state: 'processing',
                providerVoiceName,
                sampleKey,
                consentedAt: new Date(),
            })
            .onConflictDoNothing()
            .returning();
        requireRecord(row, 'voice');

        // The ready voice stays in use until the new one is ready.
        for (const unfinishedVoice of earlierVoices.filter((voice) => voice.state !== 'ready')) {
            await removeVoice(write, unfinishedVoice, null);
        }
        await enqueueJob(tx, 'cloneVoice', { ownerId, voiceId: id, providerVoiceName });
    });
}

/** Works on every tier and without AI consent, so that a recorded voice can always be removed. */
export async function deleteVoice({ db }: Dependencies, actor: Actor, voiceId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        if (await hasTombstone(write, 'voice', voiceId)) {
            return;
        }
        const clonedVoices = await listClonedVoices(write.tx, write.ownerId);
        const voice = requireRecord(
            clonedVoices.find(({ id }) => id === voiceId),
            'voice',
        );
        await removeVoice(write, voice, null);
        if (voice.state === 'ready') {
            await removeClonedAudio(write);
        }
    });
}

export async function applyVoice({ db }: Dependencies, actor: Actor, voiceId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        await getUsableVoice(write.tx, write.user, voiceId);
        await selectVoiceEverywhere(write, voiceId);
    });
}

/** Random, so that the name reveals nothing about the account to the AI service. */
export function createProviderVoiceName(): string {
    return `dayleaf${randomBytes(12).toString('hex')}`;
}

function requireSampleDuration(durationSeconds: number): void {
    const { voiceSampleMinSeconds: minSeconds, voiceSampleMaxSeconds: maxSeconds } = limits;
    if (
        durationSeconds < minSeconds - DURATION_TOLERANCE_SECONDS ||
        durationSeconds > maxSeconds + DURATION_TOLERANCE_SECONDS
    ) {
        throw new ApiError(
            'invalid_sample_duration',
            `The sample lasts ${durationSeconds.toFixed(1)} seconds, expected ${minSeconds} to ${maxSeconds}.`,
        );
    }
}
