import { eq } from 'drizzle-orm';

import type { JobPayloads } from '../../db/jobQueue.js';
import { media } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';

export async function deleteMediaFiles(
    { db, mediaStorage }: Dependencies,
    { ownerId, keys }: JobPayloads['deleteMediaFiles'],
): Promise<void> {
    for (const key of keys) {
        const isUploadedAgain = (await db.$count(media, eq(media.key, key))) > 0;
        if (!isUploadedAgain) {
            await mediaStorage.deleteFiles({ ownerId, key });
        }
    }
}
