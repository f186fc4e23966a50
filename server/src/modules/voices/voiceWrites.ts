import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import type { QueryExecutor } from '../../db/database.js';
import { enqueueJob, UNLIMITED_ATTEMPTS } from '../../db/jobQueue.js';
import { creations, media, pages, profiles, users, type VoiceRow, voices } from '../../db/schema/index.js';
import { DEFAULT_VOICE_ID } from '../../db/stockVoices.js';
import { addTombstones } from '../../db/tombstones.js';
import { releaseMedia } from '../media/mediaCleanup.js';
import { enqueueAccountNarration } from '../narration/narration.service.js';

export async function enqueueProviderVoiceDeletion(
    executor: QueryExecutor,
    providerVoiceName: string,
): Promise<void> {
    await enqueueJob(
        executor,
        'deleteProviderVoice',
        { providerVoiceName },
        { maxAttempts: UNLIMITED_ATTEMPTS },
    );
}

/** Deletes `voice` here and at the AI service. Each selection of it moves to `replacementId`, or is cleared. */
export async function removeVoice(
    write: AccountWrite,
    voice: VoiceRow,
    replacementId: string | null,
): Promise<void> {
    const { tx, ownerId, syncSequence } = write;
    await tx
        .update(users)
        .set({ defaultVoiceId: replacementId ?? DEFAULT_VOICE_ID })
        .where(and(eq(users.id, ownerId), eq(users.defaultVoiceId, voice.id)));
    await tx
        .update(profiles)
        .set({ defaultVoiceId: replacementId, syncSequence })
        .where(and(eq(profiles.ownerId, ownerId), eq(profiles.defaultVoiceId, voice.id)));
    await tx
        .update(creations)
        .set({ voiceId: replacementId, syncSequence })
        .where(and(eq(creations.ownerId, ownerId), eq(creations.voiceId, voice.id)));
    await tx
        .update(creations)
        .set({ approvedVoiceId: replacementId })
        .where(and(eq(creations.ownerId, ownerId), eq(creations.approvedVoiceId, voice.id)));

    await tx.delete(voices).where(eq(voices.id, voice.id));
    await addTombstones(write, 'voice', [voice.id]);
    await releaseMedia(write, [voice.sampleKey]);
    if (voice.providerVoiceName !== null) {
        await enqueueProviderVoiceDeletion(tx, voice.providerVoiceName);
    }
    await enqueueAccountNarration(tx, ownerId);
}

/** Makes every profile and creation inherit `voiceId` from the account. */
export async function selectVoiceEverywhere(
    { tx, ownerId, syncSequence }: AccountWrite,
    voiceId: string,
): Promise<void> {
    await tx.update(users).set({ defaultVoiceId: voiceId }).where(eq(users.id, ownerId));
    await tx
        .update(profiles)
        .set({ defaultVoiceId: null, syncSequence })
        .where(and(eq(profiles.ownerId, ownerId), isNotNull(profiles.defaultVoiceId)));
    await tx
        .update(creations)
        .set({ voiceId: null, approvedVoiceId: null, syncSequence })
        .where(
            and(
                eq(creations.ownerId, ownerId),
                or(isNotNull(creations.voiceId), isNotNull(creations.approvedVoiceId)),
            ),
        );
    await enqueueAccountNarration(tx, ownerId);
}

/** Deletes all audio that was spoken in a cloned voice, so that it does not outlive the voice. */
export async function removeClonedAudio(write: AccountWrite): Promise<void> {
    const { tx, ownerId, syncSequence } = write;
    const audioKeyQuery = tx
        .select({ key: media.key })
        .from(media)
        .where(and(eq(media.ownerId, ownerId), eq(media.requiredTier, 'voice')));
    const audioKeys = new Set<string | null>((await audioKeyQuery).map((row) => row.key));

    const clearedPages = await tx
        .update(pages)
        .set({ audioKey: null })
        .where(and(eq(pages.ownerId, ownerId), inArray(pages.audioKey, audioKeyQuery)))
        .returning({ creationId: pages.creationId });
    const clearedCreationIds = new Set(clearedPages.map((page) => page.creationId));

    const creationRows = await tx.select().from(creations).where(eq(creations.ownerId, ownerId));
    for (const { id, approvedContent } of creationRows) {
        const approvedPages = approvedContent?.pages.filter((page) => audioKeys.has(page.audioKey)) ?? [];
        for (const page of approvedPages) {
            page.audioKey = null;
        }
        if (approvedPages.length > 0 || clearedCreationIds.has(id)) {
            await tx.update(creations).set({ approvedContent, syncSequence }).where(eq(creations.id, id));
        }
    }
    await releaseMedia(write, [...audioKeys]);
}
