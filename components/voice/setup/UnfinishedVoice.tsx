import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import type { Voice } from '@/domain/records';

import { DeleteVoiceRow } from './DeleteVoiceRow';
import { VoiceCard } from './VoiceCard';

const BADGE_APPEARANCES = {
    processing: { tone: 'accent', icon: Hourglass },
    failed: { tone: 'danger', icon: CircleAlert },
} as const;

interface UnfinishedVoiceProps {
    voice: Voice;
    onRecordAgain: () => void;
}

export function UnfinishedVoice({ voice, onRecordAgain }: UnfinishedVoiceProps): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const state = voice.state === 'failed' ? 'failed' : 'processing';
    return (
        <>
            <ScreenScrollView refreshControl={<SyncRefreshControl />}>
                <VoiceCard
                    badge={{ ...BADGE_APPEARANCES[state], label: t(`voice.states.${state}`) }}
                    title={t(`voice.${state}.title`)}
                    message={t(`voice.${state}.message`)}
                />
                <ListCard>
                    <DeleteVoiceRow voice={voice} />
                </ListCard>
            </ScreenScrollView>
            <ScreenFooter>
                {state === 'failed' ? (
                    <Button icon={Mic} label={t('voice.recorder.recordAgain')} onPress={onRecordAgain} />
                ) : (
                    <Button variant="secondary" label={t('common.done')} onPress={navigateBack} />
                )}
            </ScreenFooter>
        </>
    );
}
