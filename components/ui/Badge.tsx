import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_CLASS_NAMES, type Tone } from './theme';

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: LucideIcon;
    numberOfLines?: number;
    className?: string;
}

export function Badge({
    label,
    tone = 'muted',
    icon,
    numberOfLines = 1,
    className,
}: BadgeProps): ReactElement {
    const { background, text } = TONE_CLASS_NAMES[tone];
    return (
        <View
            className={cn(
                'max-w-full flex-row items-center gap-1.5 self-start rounded-2xl px-2.5 py-1',
                background,
                className,
            )}
        >
            {icon && <Icon icon={icon} color={tone} size={14} />}
            <Text variant="caption" numberOfLines={numberOfLines} className={cn('shrink font-medium', text)}>
                {label}
            </Text>
        </View>
    );
}
