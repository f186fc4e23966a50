import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
    primary: { heroVariant: 'primary', text: 'text-accent-foreground', color: 'accent-foreground' },
    secondary: { heroVariant: 'secondary', text: 'text-accent', color: 'accent' },
    ghost: { heroVariant: 'ghost', text: 'text-accent', color: 'accent' },
    danger: { heroVariant: 'danger-soft', text: 'text-danger', color: 'danger' },
} as const;

const SIZES = {
    large: { heroSize: 'lg', text: 'font-semibold text-lg' },
    small: { heroSize: 'md', text: 'font-medium text-base' },
} as const;

export interface ButtonProps {
    label: string;
    onPress: () => unknown;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: LucideIcon;
    isBusy?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    className?: string;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isBusy = false,
    isDisabled = false,
    accessibilityLabel = label,
    className,
}: ButtonProps): ReactElement {
    const { heroVariant, text, color } = VARIANTS[variant];
    return (
        <HeroButton
            variant={heroVariant}
            size={SIZES[size].heroSize}
            feedbackVariant="scale"
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            onPress={() => onPress()}
            className={cn('active:opacity-80', className)}
        >
            {isBusy && <Spinner color={color} />}
            {!isBusy && icon && <Icon icon={icon} color={color} />}
            <Text className={cn('shrink text-center', SIZES[size].text, text)}>{label}</Text>
        </HeroButton>
    );
}
