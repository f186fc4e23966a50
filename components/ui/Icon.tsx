import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColor, type ThemeColor } from './theme';

interface IconProps {
    icon: LucideIcon;
    color?: ThemeColor;
    size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
    const colorValue = useThemeColor(color);
    return (
        <View aria-hidden>
            <Glyph color={colorValue} size={size} />
        </View>
    );
}
