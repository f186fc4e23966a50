import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
    base: 'text-foreground',
    variants: {
        variant: {
            display: 'font-display text-3xl narrow:text-2xl',
            title: 'font-display text-xl',
            heading: 'font-semibold text-lg',
            label: 'font-medium text-base',
            fieldLabel: 'font-medium text-sm text-muted',
            body: 'font-normal text-base',
            secondary: 'font-normal text-sm text-muted',
            caption: 'font-normal text-xs text-muted',
        },
    },
    defaultVariants: { variant: 'body' },
});

/** At twice its size, a display title would fill a third of the screen and break its words. */
const DISPLAY_MAX_FONT_SCALE = 1.5;

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, className, ...textProps }: TextProps): ReactElement {
    const role = variant === 'display' || variant === 'title' ? 'heading' : undefined;
    return (
        <NativeText
            role={role}
            maxFontSizeMultiplier={variant === 'display' ? DISPLAY_MAX_FONT_SCALE : undefined}
            className={getTextClassName({ variant, className })}
            {...textProps}
        />
    );
}
