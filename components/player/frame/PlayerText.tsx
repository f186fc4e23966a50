import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';

import { usePlayerLayout } from './usePlayerLayout';

export const TEXT_VARIANTS = {
    headline: { fontSize: 34, lineHeight: 42, className: 'font-semibold' },
    page: { fontSize: 28, lineHeight: 39, className: 'font-medium' },
    step: { fontSize: 28, lineHeight: 36, className: 'font-semibold' },
    label: { fontSize: 19, lineHeight: 25, className: 'font-medium' },
    message: { fontSize: 20, lineHeight: 28, className: 'text-muted' },
    caption: { fontSize: 16, lineHeight: 21, className: 'text-muted' },
};

interface PlayerTextProps extends Omit<TextProps, 'style'> {
    variant: keyof typeof TEXT_VARIANTS;
}

/** Text at the size that the profile asks for. The system's font scale applies on top. */
export function PlayerText({ variant, className, ...textProps }: PlayerTextProps): ReactElement {
    const { textScale } = usePlayerLayout();
    const { fontSize, lineHeight, className: variantClassName } = TEXT_VARIANTS[variant];
    return (
        <Text
            className={cn(variantClassName, className)}
            style={{
                fontSize: Math.round(fontSize * textScale),
                lineHeight: Math.round(lineHeight * textScale),
            }}
            {...textProps}
        />
    );
}
