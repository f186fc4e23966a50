import { eq } from 'drizzle-orm';

import { type Actor, runAccountWrite } from '../../db/accountWrite.js';
import { getOnlyRow } from '../../db/database.js';
import { enqueueJob, UNLIMITED_ATTEMPTS } from '../../db/jobQueue.js';
import { shares, type UserRow, users, voices } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { verifyPassword } from '../auth/auth.service.js';
import { endAllSessions } from '../auth/sessions.service.js';
import { enqueueAccountNarration } from '../narration/narration.service.js';
import { serializeUser } from './account.records.js';
import type { UpdateAccountRequest, User } from './account.schemas.js';
import { resolveVoiceSelection } from './voiceSelection.js';

export async function updateAccount(
    { db, config }: Dependencies,
    actor: Actor,
    request: UpdateAccountRequest,
): Promise<User> {
    return runAccountWrite(db, actor, async (write) => {
        const { tx, user } = write;
        const voiceId = await resolveVoiceSelection(write, request.defaultVoiceId, user.defaultVoiceId);
        const updatedUser = getOnlyRow(
            await tx
                .update(users)
                .set({ ...request, defaultVoiceId: voiceId ?? user.defaultVoiceId })
                .where(eq(users.id, user.id))
                .returning(),
        );
        if (request.defaultVoiceId || request.hasAiConsent) {
            await enqueueAccountNarration(tx, user.id);
        }
        return serializeUser(updatedUser, config);
    });
}

/** Ends the sessions and shares at once, and leaves the removal of the data to a job. */
export async function requestAccountDeletion(
    dependencies: Dependencies,
    user: UserRow,
    password: string,
): Promise<void> {
    await verifyPassword(dependencies, user, password);

    const userId = user.id;
    await runAccountWrite(dependencies.db, { userId }, async ({ tx }) => {
        await tx.update(users).set({ deletedAt: new Date() }).where(eq(users.id, userId));
        await tx.update(shares).set({ revoked: true }).where(eq(shares.ownerId, userId));
        await endAllSessions(tx, userId);

        const clonedVoices = await tx.select().from(voices).where(eq(voices.ownerId, userId));
        const providerVoiceNames = clonedVoices.flatMap((voice) => voice.providerVoiceName ?? []);
        await enqueueJob(
            tx,
            'deleteAccount',
            { userId, providerVoiceNames },
            { maxAttempts: UNLIMITED_ATTEMPTS },
        );
    });
}
