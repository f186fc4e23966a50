import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/shell/Header';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { findNewestClonedVoice } from '@/domain/account/clonedVoice';
import { hasVoiceCloning } from '@/domain/account/tiers';
import { useTier } from '@/hooks/account/useUser';
import { useVoices } from '@/hooks/voice/useVoices';

import { LockedVoice } from './setup/LockedVoice';
import { ReadyVoice } from './setup/ReadyVoice';
import { UnfinishedVoice } from './setup/UnfinishedVoice';
import { VoiceRecorderForm } from './setup/VoiceRecorderForm';

export function VoiceScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <StackHeader title={t('voice.title')}>
                <ConnectionBanner />
            </StackHeader>
            <VoiceContent />
        </Screen>
    );
}

function VoiceContent(): ReactElement {
    const tier = useTier();
    const voice = findNewestClonedVoice(useVoices());
    const [isRecordingAgain, setIsRecordingAgain] = useState(false);
    const showRecorder = (): void => setIsRecordingAgain(true);

    if (!hasVoiceCloning(tier)) return <LockedVoice voice={voice} />;
    if (!voice || isRecordingAgain)
        return <VoiceRecorderForm onSubmitted={() => setIsRecordingAgain(false)} />;
    if (voice.state === 'ready') return <ReadyVoice voice={voice} onRecordAgain={showRecorder} />;
    return <UnfinishedVoice voice={voice} onRecordAgain={showRecorder} />;
}
