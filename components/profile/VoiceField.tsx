import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { getVoiceName } from '@/components/voice/getVoiceName';
import { VoicePickerSheet } from '@/components/voice/VoicePickerSheet';
import { useUser } from '@/hooks/account/useUser';
import { useVoices } from '@/hooks/voice/useVoices';

import type { ProfileControl } from './profileFormSchema';

export function VoiceField({ control }: { control: ProfileControl }): ReactElement {
    const { t } = useTranslation();
    const voices = useVoices();
    const accountVoiceId = useUser()?.defaultVoiceId;
    const { value: voiceId, onChange } = useController({ control, name: 'defaultVoiceId' }).field;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const accountVoice = voices.find(({ id }) => id === accountVoiceId);
    const profileVoice = voices.find(({ id }) => id === voiceId);

    return (
        <>
            <ListRow
                hasChevron
                icon={AudioLines}
                tone="story"
                title={t('profile.voice')}
                value={getVoiceName(profileVoice ?? accountVoice, t)}
                onPress={() => setIsSheetOpen(true)}
            />
            <VoicePickerSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                selectedVoiceId={voiceId}
                onSelect={onChange}
                defaultOption={{ voiceName: getVoiceName(accountVoice, t), onSelect: () => onChange(null) }}
            />
        </>
    );
}
