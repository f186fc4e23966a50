import type { AccountData } from '@/domain/accountData';
import type { Voice } from '@/domain/records';
import limits from '@/generated/limits.json';

export function isSampleLongEnough(durationSeconds: number): boolean {
    return durationSeconds >= limits.voiceSampleMinSeconds;
}

/** A ready voice is removed once its replacement is ready, so an unfinished voice is always the newer one. */
export function findNewestClonedVoice(voices: Voice[]): Voice | null {
    const clonedVoices = voices.filter(({ kind }) => kind === 'cloned');
    return clonedVoices.find(({ state }) => state !== 'ready') ?? clonedVoices[0] ?? null;
}

/** True when every existing and future creation resolves to `voiceId`. */
export function isVoiceUsedEverywhere({ user, profiles, creations }: AccountData, voiceId: string): boolean {
    const overrides = [
        ...Object.values(profiles).map((profile) => profile.defaultVoiceId),
        ...Object.values(creations).map((creation) => creation.voiceId),
    ];
    return user?.defaultVoiceId === voiceId && overrides.every((id) => id === null || id === voiceId);
}
