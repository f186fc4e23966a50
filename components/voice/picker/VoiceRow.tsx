import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import type { Voice } from '@/domain/records';
import type { VoiceSample } from '@/hooks/voice/useVoiceSample';

import { getVoiceName } from '../getVoiceName';

interface VoiceRowProps {
    voice: Voice;
    isSelected: boolean;
    onSelect: (voiceId: string) => void;
    sample: VoiceSample;
}

export function VoiceRow({ voice, isSelected, onSelect, sample }: VoiceRowProps): ReactElement {
    const { t } = useTranslation();
    const voiceId = voice.id;
    const name = getVoiceName(voice, t) ?? voice.name;
    const isLoading = sample.loadingVoiceId === voiceId;
    const isActive = isLoading || sample.playingVoiceId === voiceId;
    return (
        <View className="-ml-1 flex-row items-center gap-2">
            <Touchable
                aria-label={t(isActive ? 'voicePicker.stopSample' : 'voicePicker.playSample', { name })}
                onPress={() => (isActive ? sample.stopSample() : sample.playSample(voiceId))}
                className="size-12 items-center justify-center"
            >
                {isLoading ? (
                    <Spinner color="story" />
                ) : (
                    <IconTile icon={isActive ? Square : Play} tone="story" />
                )}
            </Touchable>
            <SelectionRow
                role="radio"
                title={name}
                isSelected={isSelected}
                onPress={() => onSelect(voiceId)}
                className="flex-1"
            />
        </View>
    );
}
