import { and, eq } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import type { QueryExecutor } from '../../db/database.js';
import { type ProfileRow, profiles, type WorldItemRow } from '../../db/schema/index.js';
import { rejectDeletedRecord } from '../../db/tombstones.js';
import { requireRecord } from '../../errors.js';
import type { Profile, WorldItem } from './profiles.schemas.js';

/** Throws `not_found` for another account's profile. */
export async function getOwnedProfile(
    executor: QueryExecutor,
    ownerId: string,
    profileId: string,
): Promise<ProfileRow> {
    const [profile] = await executor
        .select()
        .from(profiles)
        .where(and(eq(profiles.id, profileId), eq(profiles.ownerId, ownerId)));
    return requireRecord(profile, 'profile');
}

/** Like `getOwnedProfile`, and throws `record_deleted` for the account's own deleted profile. */
export async function getWritableProfile(write: AccountWrite, profileId: string): Promise<ProfileRow> {
    await rejectDeletedRecord(write, 'profile', profileId);
    return getOwnedProfile(write.tx, write.ownerId, profileId);
}

export function serializeProfile(row: ProfileRow): Profile {
    return {
        id: row.id,
        ownerId: row.ownerId,
        name: row.name,
        pronouns: row.pronouns,
        birthYear: row.birthYear,
        photoKey: row.photoKey,
        defaultOutfit: row.defaultOutfit,
        defaultVoiceId: row.defaultVoiceId,
        supportNotes: row.supportNotes,
        namePronunciation: row.namePronunciation,
        playerSettings: row.playerSettings,
        createdAt: row.createdAt.toISOString(),
        updatedAt: row.updatedAt.toISOString(),
    };
}

export function serializeWorldItem({
    id,
    profileId,
    kind,
    label,
    relation,
    photoKeys,
    createdAt,
}: WorldItemRow): WorldItem {
    return { id, profileId, kind, label, relation, photoKeys, createdAt: createdAt.toISOString() };
}
