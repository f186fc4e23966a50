import type { AccountWrite } from '../../db/accountWrite.js';
import { hasTombstone } from '../../db/tombstones.js';
import { getUsableVoice } from '../voices/voices.records.js';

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
    return (await getUsableVoice(write.tx, write.user, requestedVoiceId)).id;
}
