import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColor, type ThemeColor } from './theme';

interface IconProps {
    icon: LucideIcon;
    color?: ThemeColor;
    size?: number;
}

/** Memoized, because each render resolves the color token and rebuilds the SVG. */
export const Icon = memo(function Icon({
    icon: Glyph,
    color = 'foreground',
    size = 20,
}: IconProps): ReactElement {
    const colorValue = useThemeColor(color);
    return (
        <View aria-hidden>
            <Glyph color={colorValue} size={size} />
        </View>
    );
});
