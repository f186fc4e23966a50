import { eq, inArray } from 'drizzle-orm';

import { type AccountWrite, type Actor, eraseStoredResults, runAccountWrite } from '../../db/accountWrite.js';
import { creations, planDays, profiles, shares, worldItems } from '../../db/schema/index.js';
import { addTombstones, hasTombstone, rejectDeletedRecord } from '../../db/tombstones.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../errors.js';
import { limits } from '../../limits.js';
import { resolveVoiceSelection } from '../account/voiceSelection.js';
import { attachImageUnlessDeleted } from '../media/mediaAttachment.js';
import { releaseDetachedMedia } from '../media/mediaCleanup.js';
import { enqueueAccountNarration } from '../narration/narration.service.js';
import { getOwnedProfile, serializeProfile } from './profiles.records.js';
import type { Profile, SaveProfileRequest } from './profiles.schemas.js';

const NARRATION_FIELDS = ['name', 'namePronunciation', 'defaultVoiceId'] as const;

export async function saveProfile(
    { db }: Dependencies,
    actor: Actor,
    profileId: string,
    request: SaveProfileRequest,
): Promise<Profile> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, ownerId, syncSequence } = write;
        await rejectDeletedRecord(write, 'profile', profileId);
        const attachedKey = await attachImageUnlessDeleted(write, request.photoKey);

        const [storedProfile] = await tx.select().from(profiles).where(eq(profiles.id, profileId));
        const photoKey = requireRecord(attachedKey ?? storedProfile?.photoKey, 'media key');
        if (
            !storedProfile &&
            (await tx.$count(profiles, eq(profiles.ownerId, ownerId))) >= limits.profileMaxCount
        ) {
            throw new ApiError(
                'profile_limit_exceeded',
                `The limit is ${limits.profileMaxCount} profiles per account.`,
            );
        }

        const defaultVoiceId = await resolveVoiceSelection(
            write,
            request.defaultVoiceId,
            storedProfile?.defaultVoiceId ?? null,
        );
        const values = { ...request, photoKey, defaultVoiceId, syncSequence, updatedAt: new Date() };
        const [row] = await tx
            .insert(profiles)
            .values({ id: profileId, ownerId, ...values })
            .onConflictDoUpdate({ target: profiles.id, set: values, setWhere: eq(profiles.ownerId, ownerId) })
            .returning();
        const profile = requireRecord(row, 'profile');

        if (storedProfile && NARRATION_FIELDS.some((field) => storedProfile[field] !== profile[field])) {
            await enqueueAccountNarration(tx, ownerId);
        }
        return serializeProfile(profile);
    });
}

export async function deleteProfile({ db }: Dependencies, actor: Actor, profileId: string): Promise<void> {
    await runAccountWrite(db, actor, async (write) => {
        if (await hasTombstone(write, 'profile', profileId)) {
            return;
        }
        await getOwnedProfile(write.tx, write.ownerId, profileId);

        await addChildTombstones(write, profileId);
        await addTombstones(write, 'profile', [profileId]);
        await write.tx.delete(profiles).where(eq(profiles.id, profileId));
        await releaseDetachedMedia(write);
        await eraseStoredResults(write, profileId);
    });
}

async function addChildTombstones(write: AccountWrite, profileId: string): Promise<void> {
    const { tx } = write;
    const creationIds = tx
        .select({ id: creations.id })
        .from(creations)
        .where(eq(creations.profileId, profileId));
    const children = [
        [
            'worldItem',
            tx.select({ id: worldItems.id }).from(worldItems).where(eq(worldItems.profileId, profileId)),
        ],
        ['planDay', tx.select({ id: planDays.id }).from(planDays).where(eq(planDays.profileId, profileId))],
        ['share', tx.select({ id: shares.id }).from(shares).where(inArray(shares.creationId, creationIds))],
        ['creation', creationIds],
    ] as const;
    for (const [recordType, idQuery] of children) {
        const ids = (await idQuery).map((row) => row.id);
        await addTombstones(write, recordType, ids);
    }
}
