import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClockDuration } from '@/components/format/formatDuration';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { useVisualTimer, type VisualTimerOptions } from './useVisualTimer';
import { ProgressArc } from '../frame/ProgressArc';

const DISC_SIZE = 56;
const ACTION_ICONS = { paused: Play, running: Pause, finished: RotateCcw };

/** A shrinking disc that the person starts and pauses. Its end changes nothing else on the screen. */
export function VisualTimer({
    className,
    ...options
}: VisualTimerOptions & { className: string }): ReactElement {
    const { t } = useTranslation();
    const { status, remainingMs, handlePress } = useVisualTimer(options);
    const isFinished = status === 'finished';
    const time = formatClockDuration(Math.ceil(remainingMs / 1000));
    return (
        <Touchable
            aria-label={t(`player.timer.action.${status}`, { time })}
            onPress={handlePress}
            className={cn('min-h-18 flex-row items-center gap-3 rounded-3xl pr-5 pl-3', className)}
        >
            <View
                className={cn(
                    'items-center justify-center rounded-full',
                    isFinished ? 'bg-success-soft' : 'bg-accent-soft',
                )}
                style={{ width: DISC_SIZE, height: DISC_SIZE }}
            >
                {isFinished ? (
                    <Icon icon={Check} color="success" size={30} />
                ) : (
                    <ProgressArc
                        size={DISC_SIZE}
                        strokeWidth={DISC_SIZE / 2}
                        fraction={remainingMs / (options.durationSeconds * 1000)}
                    />
                )}
            </View>
            <Text numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1 font-medium text-[22px]/7">
                {isFinished ? t('player.timer.finished') : t('player.timer.remaining', { time })}
            </Text>
            <Icon icon={ACTION_ICONS[status]} color="accent" size={30} />
        </Touchable>
    );
}
