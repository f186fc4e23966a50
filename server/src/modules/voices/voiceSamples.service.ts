import { type UserRow } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import type { AudioFile } from '../../integrations/ai/ai.types.js';
import { requireAiConsent } from '../account/entitlements.js';
import { getSpeechVoice, getUsableVoice } from './voices.records.js';

const SAMPLE_SENTENCE = 'Hello. This is how I sound when I read your stories.';

/** Stock samples contain no personal data, so they need no consent and are cached for all accounts. */
export function createVoiceSampleLoader({
    db,
    ai,
}: Dependencies): (user: UserRow, voiceId: string) => Promise<AudioFile> {
    const stockSamples = new Map<string, AudioFile>();

    return async (user, voiceId) => {
        const voice = getSpeechVoice(await getUsableVoice(db, user, voiceId));
        if (voice.kind === 'cloned') {
            requireAiConsent(user);
            return ai.synthesizeSpeech(SAMPLE_SENTENCE, voice);
        }
        const sample = stockSamples.get(voiceId) ?? (await ai.synthesizeSpeech(SAMPLE_SENTENCE, voice));
        stockSamples.set(voiceId, sample);
        return sample;
    };
}
