import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { PermissionBanner } from '@/components/feedback/PermissionBanner';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import type { Dictation } from '@/hooks/voice/useDictation';

export function DictationStatus({ dictation }: { dictation: Dictation }): ReactElement | null {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { recorder, isTranscribing, notice, errorCode, retryTranscription } = dictation;

    if (isTranscribing)
        return <Banner tone="accent" icon={AudioLines} message={t('chat.dictation.transcribing')} />;
    if (notice) return <Banner tone="warning" icon={MicOff} message={t(`chat.dictation.${notice}`)} />;
    if (recorder.status === 'denied') return <PermissionBanner kind="microphone" />;
    if (!errorCode) return null;
    return (
        <Banner
            tone="danger"
            icon={MicOff}
            message={getErrorMessage(errorCode)}
            action={{ label: t('common.retry'), onPress: retryTranscription }}
        />
    );
}
