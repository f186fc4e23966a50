import { mapValues } from 'es-toolkit/object';

import { sortVoices } from '@/domain/account/voiceOrder';
import { removeRecords, type AccountData } from '@/domain/accountData';
import type { WriteOf } from '@/domain/writes/writeSchema';

export function applyAccountUpdate(data: AccountData, { body }: WriteOf<'updateAccount'>): AccountData {
    return { ...data, user: data.user && { ...data.user, ...body } };
}

/** Profiles and creations whose voice matches `shouldReplace` inherit; the account gets `defaultVoiceId`. */
function replaceVoices(
    data: AccountData,
    shouldReplace: (voiceId: string | null) => boolean,
    defaultVoiceId: string,
): AccountData {
    return {
        ...data,
        user:
            data.user && shouldReplace(data.user.defaultVoiceId)
                ? { ...data.user, defaultVoiceId }
                : data.user,
        profiles: mapValues(data.profiles, (profile) =>
            shouldReplace(profile.defaultVoiceId) ? { ...profile, defaultVoiceId: null } : profile,
        ),
        creations: mapValues(data.creations, (creation) =>
            shouldReplace(creation.voiceId) ? { ...creation, voiceId: null } : creation,
        ),
    };
}

export function applyDefaultVoice(data: AccountData, write: WriteOf<'applyVoice'>): AccountData {
    return replaceVoices(data, (voiceId) => voiceId !== null, write.voiceId);
}

export function applyVoiceDeletion(data: AccountData, write: WriteOf<'deleteVoice'>): AccountData {
    const voices = removeRecords(data.voices, ({ id }) => id === write.voiceId);
    const [defaultVoice] = sortVoices(Object.values(voices));
    return replaceVoices(
        { ...data, voices },
        (voiceId) => voiceId === write.voiceId,
        defaultVoice?.id ?? write.voiceId,
    );
}
