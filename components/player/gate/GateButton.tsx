import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useTimeout } from '@/hooks/ui/useTimeout';

import { HOLD_DURATION_MS, useHoldGesture } from './useHoldGesture';
import { ProgressArc } from '../frame/ProgressArc';

const HINT_DURATION_MS = 3000;
const RING_INTERVAL_MS = 32;

/** Redrawn from the clock and not animated, so that it also shows progress under reduced motion. */
function HoldRing({ startedAt }: { startedAt: number }): ReactElement {
    const now = useCurrentTime(RING_INTERVAL_MS, startedAt + HOLD_DURATION_MS);
    return (
        <View testID="gate-ring" className="pointer-events-none absolute">
            <ProgressArc
                size={56}
                strokeWidth={4}
                fraction={Math.min(1, (now - startedAt) / HOLD_DURATION_MS)}
            />
        </View>
    );
}

export function GateButton({ onPass }: { onPass: () => void }): ReactElement {
    const { t } = useTranslation();
    const [isHintVisible, setIsHintVisible] = useState(false);
    const { startedAt, responderHandlers } = useHoldGesture({
        onComplete: onPass,
        onEarlyRelease: () => setIsHintVisible(true),
    });
    useTimeout(() => setIsHintVisible(false), isHintVisible ? HINT_DURATION_MS : null);

    return (
        <>
            <View
                accessible
                role="button"
                aria-label={t('player.gate.label')}
                accessibilityHint={t('player.gate.accessibilityHint')}
                // VoiceOver says the action's `name`, and TalkBack its `label`.
                accessibilityActions={[{ name: t('player.gate.label'), label: t('player.gate.label') }]}
                onAccessibilityAction={onPass}
                className="absolute top-2.5 right-3 z-10 size-16 items-center justify-center"
                {...responderHandlers}
            >
                <View className="pointer-events-none size-14 items-center justify-center rounded-full bg-surface-muted">
                    <Icon icon={LockKeyhole} color="muted" size={22} />
                </View>
                {startedAt !== null && <HoldRing startedAt={startedAt} />}
            </View>
            {isHintVisible && (
                <View className="pointer-events-none absolute top-20 right-4 z-10 max-w-4/5 rounded-2xl rounded-tr-md bg-foreground px-4 py-2.5">
                    <Text className="font-medium text-background">{t('player.gate.hint')}</Text>
                </View>
            )}
        </>
    );
}
