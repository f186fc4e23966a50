import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { VoicePickerSheet } from '@/components/voice/VoicePickerSheet';
import { useUser } from '@/hooks/useUser';
import { useVoices } from '@/hooks/useVoices';

import type { ProfileControl } from './profileFormSchema';

export function VoiceField({ control }: { control: ProfileControl }): ReactElement {
    const { t } = useTranslation();
    const voices = useVoices();
    const accountVoiceId = useUser()?.defaultVoiceId;
    const { value: voiceId, onChange } = useController({ control, name: 'defaultVoiceId' }).field;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function getVoiceName(id: string | undefined): string | undefined {
        const voice = voices.find((candidate) => candidate.id === id);
        return voice?.kind === 'cloned' ? t('voicePicker.ownVoice') : voice?.name;
    }

    return (
        <>
            <ListRow
                hasChevron
                icon={AudioLines}
                tone="story"
                title={t('profile.voice')}
                value={getVoiceName(voiceId ?? accountVoiceId)}
                onPress={() => setIsSheetOpen(true)}
            />
            <VoicePickerSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                selectedVoiceId={voiceId}
                onSelect={onChange}
                defaultOption={{ voiceName: getVoiceName(accountVoiceId), onSelect: () => onChange(null) }}
            />
        </>
    );
}
