import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { PIN_LENGTH, usePlayerPin } from '@/hooks/player/usePlayerPin';
import { useTimeout } from '@/hooks/ui/useTimeout';
import { useAdapters } from '@/hooks/useServices';

import { PinPad } from './PinPad';
import { PinResetForm } from './PinResetForm';

/** The person may open the sheet by accident and be unable to close it. */
const IDLE_TIMEOUTS_MS = { pin: 15_000, password: 120_000 };
/** Further attempts need another hold, which slows down guessing. */
const MAX_ATTEMPT_COUNT = 3;

interface PinChallengeProps {
    onPass: () => void;
    onAbandon: () => void;
}

export function PinChallenge({ onPass, onAbandon }: PinChallengeProps): ReactElement {
    const { t } = useTranslation();
    const { crashReporter } = useAdapters();
    const { verifyPin } = usePlayerPin();
    const [step, setStep] = useState<keyof typeof IDLE_TIMEOUTS_MS>('pin');
    const [digits, setDigits] = useState('');
    const [failureCount, setFailureCount] = useState(0);
    useTimeout(onAbandon, IDLE_TIMEOUTS_MS[step], digits);

    function handleVerification(isCorrect: boolean): void {
        if (isCorrect) return onPass();
        setDigits('');
        setFailureCount(failureCount + 1);
        if (failureCount + 1 >= MAX_ATTEMPT_COUNT) onAbandon();
    }

    function handleChange(newDigits: string): void {
        setDigits(newDigits);
        if (newDigits.length === PIN_LENGTH)
            verifyPin(newDigits).then(handleVerification, crashReporter.recordError);
    }

    if (step === 'password') return <PinResetForm onReset={onPass} />;
    return (
        <>
            <LiveText className="text-center text-muted">
                {t(failureCount > 0 ? 'player.pin.mismatch' : 'player.pin.prompt')}
            </LiveText>
            <PinPad digits={digits} onChange={handleChange} />
            <Button
                variant="ghost"
                size="small"
                label={t('player.pin.forgot')}
                onPress={() => setStep('password')}
            />
        </>
    );
}
