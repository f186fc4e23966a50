import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { ThemeColor } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: LucideIcon;
    accessibilityLabel: string;
    onPress: () => unknown;
    color?: ThemeColor;
    iconSize?: number;
    isDisabled?: boolean;
    className?: string;
}

export function IconButton({
    icon,
    accessibilityLabel,
    onPress,
    color,
    iconSize = 24,
    isDisabled = false,
    className,
}: IconButtonProps): ReactElement {
    return (
        <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn(
                'size-12 items-center justify-center rounded-full',
                isDisabled && 'opacity-40',
                className,
            )}
        >
            <Icon icon={icon} color={color} size={iconSize} />
        </Touchable>
    );
}
