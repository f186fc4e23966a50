import { and, eq, isNull, or } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { type UserRow, type VoiceRow, voices } from '../../db/schema/index.js';
import { STOCK_VOICES } from '../../db/stockVoices.js';
import { ApiError, requireRecord } from '../../errors.js';
import type { SpeechVoice } from '../../integrations/ai/ai.types.js';
import { requireTier } from '../account/entitlements.js';
import type { Voice } from './voices.schemas.js';

export function serializeVoice({ id, kind, name, ownerId, state }: VoiceRow): Voice {
    return { id, kind, name, ownerId, state };
}

/** Returns a ready stock voice, or the account's ready cloned voice if its tier includes cloning. */
export async function getUsableVoice(
    executor: QueryExecutor,
    user: UserRow,
    voiceId: string,
): Promise<VoiceRow> {
    const [row] = await executor
        .select()
        .from(voices)
        .where(and(eq(voices.id, voiceId), or(isNull(voices.ownerId), eq(voices.ownerId, user.id))));
    const voice = requireRecord(row, 'voice');
    if (voice.kind === 'cloned') {
        requireTier(user, 'voice');
    }
    if (voice.state !== 'ready') {
        throw new ApiError('invalid_status', `The voice is ${voice.state}, not ready.`);
    }
    return voice;
}

export async function listClonedVoices(executor: QueryExecutor, ownerId: string): Promise<VoiceRow[]> {
    return executor.select().from(voices).where(eq(voices.ownerId, ownerId));
}

export function getSpeechVoice({ id, providerVoiceName }: VoiceRow): SpeechVoice {
    return providerVoiceName === null
        ? { kind: 'stock', stockVoiceIndex: STOCK_VOICES.findIndex((voice) => voice.id === id) }
        : { kind: 'cloned', providerVoiceName };
}
