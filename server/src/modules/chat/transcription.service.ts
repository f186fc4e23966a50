import { runTransaction } from '../../db/database.js';
import { type UserRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { consumeDailyLimit } from '../account/dailyLimit.js';
import { requireAiConsent } from '../account/entitlements.js';
import { processMedia } from '../media/processMedia.js';

/** The recording is passed to the AI service and is not stored. */
export async function transcribeRecording(
    { db, config, ai }: Dependencies,
    user: UserRow,
    bytes: Buffer,
): Promise<string> {
    requireAiConsent(user);
    const recording = await processMedia(bytes);
    if (recording.kind !== 'audio') {
        throw new ApiError('unsupported_media', `The file has kind ${recording.kind}, expected audio.`);
    }
    await runTransaction(db, (tx) => consumeDailyLimit({ tx, user }, config, 'transcription'));
    return ai.transcribeAudio(recording);
}
