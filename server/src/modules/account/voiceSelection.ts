import { and, eq, isNull, or } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { voices } from '../../db/schema/index.js';
import { hasTombstone } from '../../db/tombstones.js';
import { ApiError, requireRecord } from '../../errors.js';
import { requireTier } from './entitlements.js';

/**
 * Returns the voice id to store for a request that selects `requestedVoiceId`. An unchanged selection
 * passes after a lapse, and the account's own deleted voice becomes null, so neither blocks an edit.
 */
export async function resolveVoiceSelection(
    write: AccountWrite,
    requestedVoiceId: string | null | undefined,
    storedVoiceId: string | null,
): Promise<string | null> {
    if (requestedVoiceId === undefined || requestedVoiceId === storedVoiceId) {
        return storedVoiceId;
    }
    if (requestedVoiceId === null || (await hasTombstone(write, 'voice', requestedVoiceId))) {
        return null;
    }

    const [row] = await write.tx
        .select()
        .from(voices)
        .where(
            and(
                eq(voices.id, requestedVoiceId),
                or(isNull(voices.ownerId), eq(voices.ownerId, write.ownerId)),
            ),
        );
    const voice = requireRecord(row, 'voice');
    if (voice.kind === 'cloned') {
        requireTier(write.user, 'voice');
    }
    if (voice.state !== 'ready') {
        throw new ApiError('invalid_status', `The voice is ${voice.state}, not ready.`);
    }
    return voice.id;
}
