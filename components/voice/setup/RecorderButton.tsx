import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockDuration } from '@/components/format/formatDuration';
import { Button } from '@/components/ui/Button';
import { isSampleLongEnough } from '@/domain/account/clonedVoice';
import { useConnection } from '@/hooks/sync/useSyncStatus';

import type { VoiceDraft } from './useVoiceDraft';

interface RecorderButtonProps {
    draft: VoiceDraft;
    isSubmitting: boolean;
    onSubmit: () => void;
}

/** The screen's primary action: Start, then Stop, then Submit. */
export function RecorderButton({ draft, isSubmitting, onSubmit }: RecorderButtonProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useConnection() === 'offline';
    const { recorder, recording } = draft;

    if (recording) {
        const isDisabled = isOffline || !isSampleLongEnough(recording.durationSeconds);
        return (
            <Button
                label={t('voice.submit')}
                isBusy={isSubmitting}
                isDisabled={isDisabled}
                onPress={onSubmit}
            />
        );
    }
    if (recorder.status === 'recording') {
        // The label repeats the timer, which the script pushes out of view on a small phone.
        const time = formatClockDuration(Math.floor(recorder.durationSeconds));
        return (
            <Button
                icon={CircleStop}
                label={t('voice.recorder.stopWithTime', { time })}
                accessibilityLabel={t('voice.recorder.stop')}
                onPress={recorder.stopRecording}
            />
        );
    }
    return (
        <Button
            icon={Mic}
            label={t('voice.recorder.start')}
            isBusy={recorder.status === 'starting'}
            onPress={draft.startRecording}
        />
    );
}
