import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Card } from '@/components/ui/Card';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useVoiceSubmission } from '@/hooks/voice/useVoiceSubmission';

import { ConsentCheckbox, type ConsentState } from './ConsentCheckbox';
import { RecorderButton } from './RecorderButton';
import { RecorderCard } from './RecorderCard';
import { RecorderNotice } from './RecorderNotice';
import { useVoiceDraft } from './useVoiceDraft';

export function VoiceRecorderForm({ onSubmitted }: { onSubmitted: () => void }): ReactElement {
    const { t } = useTranslation();
    const profile = useSelectedProfile();
    const draft = useVoiceDraft();
    const submission = useVoiceSubmission(onSubmitted);
    const [consent, setConsent] = useState<ConsentState>('unchecked');
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

    const { recording } = draft;
    const isRecording = draft.recorder.status === 'recording';
    useDiscardGuard(isRecording || recording !== null);

    // Shows the script while it is read, and afterwards the result and the consent.
    useEffect(() => {
        if (isRecording) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
        else if (recording) scrollViewRef.current?.scrollToEnd({ animated: false });
    }, [isRecording, recording, consent]);

    function submitRecording(): void {
        if (consent !== 'checked') setConsent('missing');
        else if (recording)
            submission.mutate({
                voiceId: recording.voiceId,
                name: t('voice.title'),
                sampleUri: recording.uri,
            });
    }

    return (
        <>
            <ScreenScrollView ref={scrollViewRef} className="gap-3.5 pb-2">
                <Text variant="display" className="text-[26px]/8 narrow:text-xl/7 short:text-xl/7">
                    {profile ? t('voice.headingForProfile', { name: profile.name }) : t('voice.heading')}
                </Text>
                <Card className="px-4.5 tablet:px-8 tablet:py-7">
                    <Text className="text-lg/6.5 tablet:text-2xl/10">{t('voice.script')}</Text>
                </Card>
                <RecorderCard draft={draft} isDisabled={submission.isPending} />
                <ConsentCheckbox state={consent} onChange={setConsent} />
            </ScreenScrollView>
            <ScreenFooter>
                <RecorderNotice
                    draft={draft}
                    submissionError={
                        submission.variables?.voiceId === recording?.voiceId ? submission.error : null
                    }
                />
                <RecorderButton
                    draft={draft}
                    isSubmitting={submission.isPending}
                    onSubmit={submitRecording}
                />
            </ScreenFooter>
        </>
    );
}
