import { and, eq, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';

import { type AccountWrite, runAccountWrite } from '../../db/accountWrite.js';
import type { Database } from '../../db/database.js';
import { enqueueJob, UNLIMITED_ATTEMPTS } from '../../db/jobQueue.js';
import { deletedMedia, media, users } from '../../db/schema/index.js';

/** Every use of a media key. A column that is missing here has its files deleted while they are in use. */
const mediaReferences = sql`(
    select owner_id, id as profile_id, null::uuid as creation_id, photo_key as key from profiles
    union all
    select owner_id, profile_id, null, unnest(photo_keys) from world_items
    union all
    select creations.owner_id, profile_id, creation_id, unnest(array[image_key, previous_image_key, audio_key, video_key])
    from pages join creations on creations.id = creation_id
    union all
    select owner_id, profile_id, id, unnest(array[page ->> 'imageKey', page ->> 'audioKey', page ->> 'videoKey'])::uuid
    from creations, jsonb_array_elements(approved_content -> 'pages') as page
    union all
    select owner_id, profile_id, null, unnest(array[image_key, (replaced_activity ->> 'imageKey')::uuid])
    from activities join plan_days on plan_days.id = plan_day_id
    union all
    select owner_id, profile_id, null, (choice_option ->> 'imageKey')::uuid
    from activities join plan_days on plan_days.id = plan_day_id, jsonb_array_elements(choice_options) as choice_option
    union all
    select owner_id, null, null, sample_key from voices
    union all
    select owner_id, null, null, image_key from reports
) as reference`;

/** Lists the keys that a profile or a creation uses, children included. Call it before deleting the record. */
export async function listMediaKeys(
    { tx, ownerId }: AccountWrite,
    scope: { profileId: string } | { creationId: string },
): Promise<string[]> {
    const isInScope =
        'profileId' in scope ? sql`profile_id = ${scope.profileId}` : sql`creation_id = ${scope.creationId}`;
    const { rows } = await tx.execute<{ key: string }>(
        sql`select distinct key from ${mediaReferences} where owner_id = ${ownerId} and ${isInScope} and key is not null`,
    );
    return rows.map((row) => row.key);
}

/** Deletes those of `keys` that no record refers to. A job removes the files after the commit. */
export async function releaseMedia({ tx, ownerId }: AccountWrite, keys: (string | null)[]): Promise<void> {
    if (keys.every((key) => key === null)) {
        return;
    }
    const { rows } = await tx.execute<{ key: string }>(sql`
        with released as (
            delete from ${media}
            where owner_id = ${ownerId} and key in (
                select unnest(${sql.param(keys)}::uuid[])
                except select key from ${mediaReferences} where owner_id = ${ownerId}
            )
            returning owner_id, key
        ), recorded as (
            insert into ${deletedMedia} (owner_id, key) select owner_id, key from released on conflict do nothing
        )
        select key from released
    `);
    if (rows.length > 0) {
        const payload = { ownerId, keys: rows.map((row) => row.key) };
        await enqueueJob(tx, 'deleteMediaFiles', payload, { maxAttempts: UNLIMITED_ATTEMPTS });
    }
}

/** Deletes replaced files and unused uploads that have had no reference since before `cutoff`. */
export async function deleteAbandonedMedia(db: Database, cutoff: Date): Promise<void> {
    const isReferenced = sql`exists (select from ${mediaReferences} where reference.key = ${media.key})`;
    await db
        .update(media)
        .set({ unreferencedSince: null })
        .where(and(isNotNull(media.unreferencedSince), isReferenced));
    await db
        .update(media)
        .set({ unreferencedSince: new Date() })
        .where(and(isNull(media.unreferencedSince), not(isReferenced)));

    const accounts = await db
        .select({ userId: media.ownerId, keys: sql<string[]>`array_agg(${media.key})` })
        .from(media)
        .innerJoin(users, eq(users.id, media.ownerId))
        .where(and(lt(media.unreferencedSince, cutoff), isNull(users.deletedAt)))
        .groupBy(media.ownerId);
    for (const { userId, keys } of accounts) {
        await runAccountWrite(db, { userId }, (write) => releaseMedia(write, keys));
    }
}
