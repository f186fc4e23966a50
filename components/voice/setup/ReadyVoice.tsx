import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { isVoiceUsedEverywhere } from '@/domain/account/clonedVoice';
import type { Voice } from '@/domain/records';
import { useAccountActions } from '@/hooks/account/useUser';
import { useErrorMessage, useShowError } from '@/hooks/ui/useErrorMessage';
import { useAccountData } from '@/hooks/useAccountData';
import { useVoiceSample } from '@/hooks/voice/useVoiceSample';

import { DeleteVoiceRow } from './DeleteVoiceRow';
import { VoiceCard } from './VoiceCard';

interface ReadyVoiceProps {
    voice: Voice;
    onRecordAgain: () => void;
}

export function ReadyVoice({ voice, onRecordAgain }: ReadyVoiceProps): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const getErrorMessage = useErrorMessage();
    const showError = useShowError();
    const { applyVoice } = useAccountActions();
    const isApplied = useAccountData((data) => isVoiceUsedEverywhere(data, voice.id));
    const sample = useVoiceSample();
    const isPlaying = sample.playingVoiceId !== null;

    return (
        <>
            <ScreenScrollView>
                <VoiceCard
                    badge={{ tone: 'success', icon: Check, label: t('voice.states.ready') }}
                    title={t('voice.ready.title')}
                    message={t(isApplied ? 'voice.ready.appliedMessage' : 'voice.ready.message')}
                >
                    <Button
                        variant="secondary"
                        size="small"
                        icon={isPlaying ? CircleStop : Play}
                        label={t(isPlaying ? 'voice.ready.stopSample' : 'voice.ready.playSample')}
                        isBusy={sample.loadingVoiceId !== null}
                        onPress={isPlaying ? sample.stopSample : () => sample.playSample(voice.id)}
                        className="min-w-52 self-center"
                    />
                    {sample.errorCode && <FieldError message={getErrorMessage(sample.errorCode)} />}
                </VoiceCard>
                <ListCard>
                    <ListRow
                        hasChevron
                        icon={Mic}
                        tone="story"
                        title={t('voice.recorder.recordAgain')}
                        onPress={onRecordAgain}
                    />
                    <DeleteVoiceRow voice={voice} />
                </ListCard>
            </ScreenScrollView>
            <ScreenFooter>
                {isApplied ? (
                    <Button variant="secondary" label={t('common.done')} onPress={navigateBack} />
                ) : (
                    <Button
                        label={t('voice.ready.apply')}
                        onPress={() => applyVoice(voice.id).catch(showError)}
                    />
                )}
            </ScreenFooter>
        </>
    );
}
