import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/feedback/ConfirmationProvider';
import { Sheet } from '@/components/ui/Sheet';
import { usePlayerPin } from '@/hooks/player/usePlayerPin';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';
import { useTimeout } from '@/hooks/ui/useTimeout';

import { GateButton } from './GateButton';
import { PinChallenge } from './PinChallenge';

const CONFIRMATION_TIMEOUT_MS = 5000;

/** The only exit from Player mode: a hold, then a written confirmation or the PIN. */
export function Gate(): ReactElement {
    const { t } = useTranslation();
    const { hasPin } = usePlayerPin();
    const { exitPlayerMode } = usePlayerSessionActions();
    const [isOpen, setIsOpen] = useState(false);
    const closeGate = (): void => setIsOpen(false);
    const isConfirming = isOpen && !hasPin;
    useTimeout(closeGate, isConfirming ? CONFIRMATION_TIMEOUT_MS : null);

    return (
        <>
            <GateButton onPass={() => setIsOpen(true)} />
            {isConfirming && (
                <ConfirmationDialog
                    request={{
                        title: t('player.gate.confirmTitle'),
                        message: t('player.gate.confirmMessage'),
                        confirmLabel: t('player.gate.leave'),
                        cancelLabel: t('player.gate.stay'),
                    }}
                    onAnswer={(isConfirmed) => (isConfirmed ? exitPlayerMode() : closeGate())}
                />
            )}
            <Sheet title={t('player.gate.label')} isOpen={isOpen && hasPin} onClose={closeGate}>
                <PinChallenge onPass={exitPlayerMode} onAbandon={closeGate} />
            </Sheet>
        </>
    );
}
