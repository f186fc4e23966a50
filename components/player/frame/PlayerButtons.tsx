import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';
import { createTapDebounce } from '@/domain/player/tapDebounce';
import { useIsUtterancePlaying, type NarrationControl } from '@/hooks/player/useNarration';

import { DebouncedTouchable } from './DebouncedTouchable';

const SHORT_LABEL_LENGTH = 6;

const MAIN_BUTTON_VARIANTS = {
    accent: { background: 'bg-accent', text: 'text-accent-foreground', color: 'accent-foreground' },
    success: { background: 'bg-success', text: 'text-accent-foreground', color: 'accent-foreground' },
    soft: { background: 'bg-accent-soft', text: 'text-accent', color: 'accent' },
} as const;

export interface PlayerAction {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
}

export interface MainButtonProps extends PlayerAction {
    variant?: keyof typeof MAIN_BUTTON_VARIANTS;
}

/** The footer's large button. */
export function MainButton({ label, icon, onPress, variant = 'accent' }: MainButtonProps): ReactElement {
    const { background, text, color } = MAIN_BUTTON_VARIANTS[variant];
    const isShort = label.length <= SHORT_LABEL_LENGTH;
    return (
        <DebouncedTouchable
            aria-label={label}
            onPress={onPress}
            className={cn(
                'h-22 flex-1 flex-row items-center justify-center gap-2.5 rounded-4xl px-3',
                background,
            )}
        >
            <Icon icon={icon} color={color} size={isShort ? 36 : 28} />
            <Text
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                className={cn('shrink font-semibold', isShort ? 'text-[28px]/9' : 'text-[22px]/7', text)}
            >
                {label}
            </Text>
        </DebouncedTouchable>
    );
}

interface SecondaryButtonProps extends PlayerAction {
    tone: Tone;
    /** A tile puts a large icon above the label, and shares its row with other tiles. */
    isTile?: boolean;
}

export function SecondaryButton({
    label,
    icon,
    onPress,
    tone,
    isTile = false,
}: SecondaryButtonProps): ReactElement {
    const { background, text } = TONE_CLASS_NAMES[tone];
    return (
        <DebouncedTouchable
            aria-label={label}
            onPress={onPress}
            className={cn(
                'items-center justify-center rounded-3xl',
                isTile ? 'grow basis-32 gap-1 px-2 py-4' : 'min-h-16 flex-row gap-2.5 px-6 py-2',
                background,
            )}
        >
            <Icon icon={icon} color={tone} size={isTile ? 56 : 28} />
            <Text className={cn('shrink text-center font-semibold text-xl', text)}>{label}</Text>
        </DebouncedTouchable>
    );
}

/** Stays in its position, dimmed, when `onPress` is omitted. */
export function UndoButton({ onPress }: { onPress?: () => void }): ReactElement {
    const { t } = useTranslation();
    // Its own debounce, so that a mistaken Done can be undone at once.
    const [registerTap] = useState(createTapDebounce);
    return (
        <IconButton
            icon={Undo2}
            color="muted"
            iconSize={32}
            accessibilityLabel={t('player.undo')}
            isDisabled={!onPress}
            onPress={() => {
                if (registerTap()) onPress?.();
            }}
            className="size-18 bg-surface-muted"
        />
    );
}

export function ListenButton({
    utteranceId,
    toggleNarration,
    className,
}: NarrationControl & { className?: string }): ReactElement {
    const isPlaying = useIsUtterancePlaying(utteranceId);
    const { t } = useTranslation();
    return (
        <IconButton
            icon={isPlaying ? VolumeX : Volume2}
            color="accent"
            iconSize={32}
            accessibilityLabel={t(isPlaying ? 'player.stopListening' : 'player.listen')}
            onPress={toggleNarration}
            className={cn('size-16 bg-accent-soft', isPlaying && 'border-3 border-accent', className)}
        />
    );
}
