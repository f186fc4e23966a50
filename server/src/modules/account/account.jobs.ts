import { eq } from 'drizzle-orm';

import type { JobPayloads } from '../../db/jobQueue.js';
import { users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';

/**
 * The order matters. Deleting the row waits for running media writes and makes later ones fail, so no file
 * appears after the directory is removed. The AI service is last, so its outage delays nothing else.
 */
export async function deleteAccount(
    { db, mediaStorage, ai }: Dependencies,
    { userId, providerVoiceNames }: JobPayloads['deleteAccount'],
): Promise<void> {
    await db.delete(users).where(eq(users.id, userId));
    await mediaStorage.deleteAccountFiles(userId);
    for (const providerVoiceName of providerVoiceNames) {
        await ai.deleteVoice(providerVoiceName);
    }
}
