import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { PermissionBanner } from '@/components/feedback/PermissionBanner';
import { getErrorCode } from '@/domain/errors';
import { useConnection } from '@/hooks/sync/useSyncStatus';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

import type { VoiceDraft } from './useVoiceDraft';

interface RecorderNoticeProps {
    draft: VoiceDraft;
    submissionError: Error | null;
}

/** Shows at most one problem, so that the script stays in view. */
export function RecorderNotice({ draft, submissionError }: RecorderNoticeProps): ReactElement | null {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const isOffline = useConnection() === 'offline';
    const { recorder, recording } = draft;

    if (recorder.status === 'denied') return <PermissionBanner kind="microphone" />;
    if (recorder.status === 'failed') {
        return (
            <Banner
                tone="danger"
                icon={MicOff}
                title={t('voice.recorder.failedTitle')}
                message={t('voice.recorder.failedMessage')}
            />
        );
    }
    if (!recording) return null;
    if (isOffline) return <Banner tone="warning" icon={CloudOff} message={t('voice.offline')} />;
    if (submissionError) {
        return (
            <Banner
                tone="danger"
                icon={CircleAlert}
                message={getErrorMessage(getErrorCode(submissionError))}
            />
        );
    }
    if (!recording.wasInterrupted) return null;
    return (
        <Banner
            tone="warning"
            icon={MicOff}
            title={t('voice.recorder.interruptedTitle')}
            message={t('voice.recorder.interruptedMessage')}
        />
    );
}
