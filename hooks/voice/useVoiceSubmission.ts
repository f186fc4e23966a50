import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useEnsureAiConsent } from '@/hooks/account/useAiConsent';
import { useServices } from '@/hooks/useServices';
import { submitVoiceSample, type VoiceSubmission } from '@/services/voiceService';

/** Sends nothing, and does not call `onSubmitted`, when the user declines the AI service. */
export function useVoiceSubmission(onSubmitted: () => void): UseMutationResult<void, Error, VoiceSubmission> {
    const services = useServices();
    const ensureAiConsent = useEnsureAiConsent();
    return useMutation({
        async mutationFn(submission: VoiceSubmission) {
            if (!(await ensureAiConsent())) return;
            await submitVoiceSample(services, submission);
            onSubmitted();
        },
    });
}
