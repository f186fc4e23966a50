import { upperFirst } from 'es-toolkit/string';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getVoiceName } from '@/components/voice/getVoiceName';
import { VoicePickerSheet } from '@/components/voice/VoicePickerSheet';
import { getSharedOutfit } from '@/domain/creations/pageEditing';
import { resolveVoiceId } from '@/domain/creations/personalization';
import type { Creation, Profile } from '@/domain/records';
import { useUser } from '@/hooks/account/useUser';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useVoices } from '@/hooks/voice/useVoices';

import { SharedOutfitSheet } from './sheets/SharedOutfitSheet';

/** The voice and the outfit of the whole creation. */
export function CreationSettings({
    creation,
    profile,
}: {
    creation: Creation;
    profile: Profile;
}): ReactElement {
    const { t } = useTranslation();
    const { saveCreation } = useCreationActions();
    const showError = useShowError();
    const user = useUser();
    const voices = useVoices();
    const [openSheetName, setOpenSheetName] = useState<'voice' | 'outfit' | null>(null);
    const outfit = upperFirst(
        getSharedOutfit(creation.pages) ?? profile.defaultOutfit ?? t('editor.outfit.chip'),
    );

    function resolveVoiceName(voiceId: string | null): string | undefined {
        const voice = voices.find(({ id }) => user && id === resolveVoiceId({ voiceId }, profile, user));
        return getVoiceName(voice, t);
    }

    function saveVoice(voiceId: string | null): void {
        saveCreation(creation.id, () => ({ voiceId })).catch(showError);
    }

    return (
        <View className="flex-row flex-wrap gap-x-2 short:max-w-1/2">
            <Chip
                icon={AudioLines}
                label={t('editor.voice', { name: resolveVoiceName(creation.voiceId) })}
                onPress={() => setOpenSheetName('voice')}
            />
            <Chip
                icon={Shirt}
                label={outfit}
                accessibilityLabel={`${t(`editor.${creation.type}.sharedOutfit`)}: ${outfit}`}
                onPress={() => setOpenSheetName('outfit')}
            />
            <VoicePickerSheet
                isOpen={openSheetName === 'voice'}
                onClose={() => setOpenSheetName(null)}
                selectedVoiceId={creation.voiceId}
                onSelect={saveVoice}
                defaultOption={{ voiceName: resolveVoiceName(null), onSelect: () => saveVoice(null) }}
            />
            <SharedOutfitSheet
                isOpen={openSheetName === 'outfit'}
                onClose={() => setOpenSheetName(null)}
                creation={creation}
                profile={profile}
            />
        </View>
    );
}
