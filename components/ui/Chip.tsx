import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    onPress: () => unknown;
    role?: 'button' | 'radio' | 'checkbox';
    icon?: LucideIcon;
    trailingIcon?: LucideIcon;
    isSelected?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
}

/** A 40-high pill inside a 48-high touch target, so wrapped rows need no vertical gap. */
export function Chip({
    label,
    onPress,
    role = 'button',
    icon,
    trailingIcon,
    isSelected = false,
    isDisabled = false,
    accessibilityLabel = label,
}: ChipProps): ReactElement {
    const iconColor = isSelected ? 'background' : 'foreground';
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={role === 'button' ? undefined : isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn('max-w-full py-1', isDisabled && !isSelected && 'opacity-50')}
        >
            <View
                className={cn(
                    'min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-3xl border px-4 py-1.5 narrow:px-2.5',
                    isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
                )}
            >
                {icon && <Icon icon={icon} color={iconColor} size={16} />}
                <Text
                    numberOfLines={2}
                    className={cn('shrink font-medium text-sm', isSelected && 'text-background')}
                >
                    {label}
                </Text>
                {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size={16} />}
            </View>
        </Touchable>
    );
}
