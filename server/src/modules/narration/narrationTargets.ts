import { and, eq, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { narrations, type ProfileRow, type UserRow } from '../../db/schema/index.js';
import { DEFAULT_VOICE_ID, STOCK_VOICES } from '../../db/stockVoices.js';
import { hashText } from '../../hashText.js';
import { includesTier } from '../account/entitlements.js';
import { findCreation, listPages } from '../creations/creationRows.js';
import { getOwnedProfile } from '../profiles/profiles.records.js';
import { applyNamePronunciation } from './pronunciation.js';

/** The audio that one page, in the draft or in `approvedContent`, should have. */
export interface NarrationTarget {
    pageId: string;
    isApproved: boolean;
    spokenText: string;
    voiceId: string;
    /** The hash of `voiceId` and `spokenText`. Pages with equal fingerprints share one audio file. */
    fingerprint: string;
    cachedAudioKey: string | undefined;
}

export function getNarrationFingerprint(voiceId: string, spokenText: string): string {
    return hashText(`${voiceId} ${spokenText}`);
}

/** Skips a cloned voice below the voice tier, so that the standard tier still has narration. */
function resolveVoiceId(creationVoiceId: string | null, profile: ProfileRow, user: UserRow): string {
    const voiceId = [creationVoiceId, profile.defaultVoiceId, user.defaultVoiceId]
        .filter((id) => id !== null)
        .find((id) => includesTier(user.tier, 'voice') || STOCK_VOICES.some((voice) => voice.id === id));
    return voiceId ?? DEFAULT_VOICE_ID;
}

/** Lists the pages whose audio is missing or outdated. Empty when `user` cannot have new narration. */
export async function listNarrationTargets(
    executor: QueryExecutor,
    user: UserRow,
    creationId: string,
): Promise<NarrationTarget[]> {
    if (!user.hasAiConsent || !includesTier(user.tier, 'standard')) {
        return [];
    }
    const creation = await findCreation(executor, user.id, creationId);
    if (!creation || creation.status === 'drafting') {
        return [];
    }
    const profile = await getOwnedProfile(executor, user.id, creation.profileId);
    const draftPages = await listPages(executor, creation.id);
    const approvedPages = creation.approvedContent?.pages ?? [];

    const targets = [
        ...draftPages.map((page) => ({ page, isApproved: false })),
        ...approvedPages.map((page) => ({ page, isApproved: true })),
    ].map(({ page, isApproved }) => {
        const voiceId = resolveVoiceId(
            isApproved ? creation.approvedVoiceId : creation.voiceId,
            profile,
            user,
        );
        const spokenText = applyNamePronunciation(page.text, profile);
        const fingerprint = getNarrationFingerprint(voiceId, spokenText);
        return { pageId: page.id, audioKey: page.audioKey, isApproved, spokenText, voiceId, fingerprint };
    });

    const fingerprints = targets.map((target) => target.fingerprint);
    const cacheRows = await executor
        .select()
        .from(narrations)
        .where(and(eq(narrations.ownerId, user.id), inArray(narrations.fingerprint, fingerprints)));
    const cachedAudioKeys = new Map(cacheRows.map((row) => [row.fingerprint, row.audioKey]));

    return targets
        .map((target) => ({ ...target, cachedAudioKey: cachedAudioKeys.get(target.fingerprint) }))
        .filter((target) => target.spokenText !== '' && target.audioKey !== target.cachedAudioKey);
}
