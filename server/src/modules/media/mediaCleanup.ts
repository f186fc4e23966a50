import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import { type AccountWrite, runAccountWrite } from '../../db/accountWrite.js';
import type { Database } from '../../db/database.js';
import { enqueueJob, UNLIMITED_ATTEMPTS } from '../../db/jobQueue.js';
import { deletedMedia, media, users } from '../../db/schema/index.js';

/** Every use of a media key. A column that is missing here has its files deleted while they are in use. */
const mediaReferences = sql`(
    select owner_id, photo_key as key from profiles
    union all
    select owner_id, unnest(photo_keys) from world_items
    union all
    select owner_id, unnest(array[image_key, previous_image_key, audio_key, video_key]) from pages
    union all
    select owner_id, unnest(array[page ->> 'imageKey', page ->> 'audioKey', page ->> 'videoKey'])::uuid
    from creations, jsonb_array_elements(approved_content -> 'pages') as page
    union all
    select owner_id, unnest(array[image_key, (replaced_activity ->> 'imageKey')::uuid])
    from activities join plan_days on plan_days.id = plan_day_id
    union all
    select owner_id, (choice_option ->> 'imageKey')::uuid
    from activities join plan_days on plan_days.id = plan_day_id, jsonb_array_elements(choice_options) as choice_option
    union all
    select owner_id, sample_key from voices
    union all
    select owner_id, image_key from reports
) as reference`;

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

/** Deletes the account's files that a record once used and none uses now, replaced ones included. */
export async function releaseDetachedMedia(write: AccountWrite): Promise<void> {
    const rows = await write.tx
        .select({ key: media.key })
        .from(media)
        .where(and(eq(media.ownerId, write.ownerId), isNull(media.unreferencedSince)));
    const keys = rows.map((row) => row.key);
    await releaseMedia(write, keys);
}

/** Deletes every account's detached files, and the uploads from before `uploadCutoff` that were never used. */
export async function deleteUnreferencedMedia(db: Database, uploadCutoff: Date): Promise<void> {
    const accounts = await db
        .select({ userId: media.ownerId, keys: sql<string[]>`array_agg(${media.key})` })
        .from(media)
        .innerJoin(users, and(eq(users.id, media.ownerId), isNull(users.deletedAt)))
        .where(
            and(
                or(isNull(media.unreferencedSince), lt(media.unreferencedSince, uploadCutoff)),
                sql`not exists (select from ${mediaReferences} where reference.key = ${media.key})`,
            ),
        )
        .groupBy(media.ownerId);

    for (const { userId, keys } of accounts) {
        await runAccountWrite(db, { userId }, (write) => releaseMedia(write, keys));
    }
}
