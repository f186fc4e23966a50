import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClockDuration } from '@/components/format/formatDuration';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isSampleLongEnough } from '@/domain/account/clonedVoice';
import limits from '@/generated/limits.json';

import { LevelMeter } from './LevelMeter';
import type { VoiceDraft } from './useVoiceDraft';

export function RecorderCard({
    draft,
    isDisabled,
}: {
    draft: VoiceDraft;
    isDisabled: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const { recorder, recording, isPlaying } = draft;
    const durationSeconds = recording?.durationSeconds ?? recorder.durationSeconds;
    const isLongEnough = isSampleLongEnough(durationSeconds);
    const isTooShort = recording !== null && !isLongEnough;

    return (
        <Card className="gap-2.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text role="timer" className="font-semibold text-2xl">
                    {formatClockDuration(Math.floor(durationSeconds))}
                </Text>
                <View>
                    {isLongEnough && (
                        <Badge tone="success" icon={Check} label={t('voice.recorder.longEnough')} />
                    )}
                    {isTooShort && (
                        <Badge tone="warning" icon={CircleAlert} label={t('voice.recorder.tooShort')} />
                    )}
                    {recorder.status === 'recording' && !isLongEnough && (
                        <Badge tone="accent" icon={Mic} label={t('voice.recorder.keepReading')} />
                    )}
                </View>
            </View>
            <LevelMeter recorder={recorder} />
            <Text variant="caption">
                {t(isTooShort ? 'voice.recorder.tooShortHint' : 'voice.recorder.hint', limits)}
            </Text>
            {recording && (
                <View className="flex-row flex-wrap gap-2.5">
                    <Button
                        variant="secondary"
                        size="small"
                        icon={isPlaying ? CircleStop : Play}
                        label={t(isPlaying ? 'voice.recorder.stopListening' : 'voice.recorder.listen')}
                        onPress={draft.togglePlayback}
                        className="min-w-30 grow"
                    />
                    <Button
                        variant="secondary"
                        size="small"
                        icon={Mic}
                        label={t('voice.recorder.recordAgain')}
                        isBusy={recorder.status === 'starting'}
                        isDisabled={isDisabled}
                        onPress={draft.startRecording}
                        className="grow"
                    />
                </View>
            )}
        </Card>
    );
}
