import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClockDuration } from '@/components/format/formatDuration';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Recorder } from '@/hooks/voice/useRecorder';

const BAR_MIN_HEIGHT = 4;
const BAR_MAX_HEIGHTS = [12, 20, 28, 18, 10];

export function RecordingBar({ recorder }: { recorder: Recorder }): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2.5">
            <View className="min-h-13 flex-1 flex-row items-center gap-2 rounded-full border border-accent bg-surface pr-4">
                <IconButton
                    icon={X}
                    color="muted"
                    iconSize={22}
                    accessibilityLabel={t('chat.dictation.cancel')}
                    onPress={recorder.cancelRecording}
                    className="-mr-2"
                />
                <Text numberOfLines={1} className="flex-1 font-medium text-accent">
                    {t('chat.dictation.listening')}
                </Text>
                <View aria-hidden className="flex-row items-center gap-0.5">
                    {BAR_MAX_HEIGHTS.map((maxHeight) => (
                        <View
                            key={maxHeight}
                            className="w-1 rounded-full bg-accent"
                            style={{ height: Math.max(BAR_MIN_HEIGHT, maxHeight * recorder.level) }}
                        />
                    ))}
                </View>
                <Text variant="secondary" className="min-w-9 text-right">
                    {formatClockDuration(Math.floor(recorder.durationSeconds))}
                </Text>
            </View>
            <IconButton
                icon={Check}
                color="accent-foreground"
                accessibilityLabel={t('chat.dictation.finish')}
                onPress={recorder.stopRecording}
                className="size-13 bg-accent"
            />
        </View>
    );
}
