import { ThemeProvider, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import { useThemeColor } from '@/components/ui/theme';
import { useAppearance } from '@/hooks/account/useAppearance';

const FONTS: Theme['fonts'] = {
    regular: { fontFamily: 'Lexend_400Regular', fontWeight: 'normal' },
    medium: { fontFamily: 'Lexend_500Medium', fontWeight: 'normal' },
    bold: { fontFamily: 'Lexend_600SemiBold', fontWeight: 'normal' },
    heavy: { fontFamily: 'Lexend_600SemiBold', fontWeight: 'normal' },
};

/** Applies the appearance preference to Uniwind, the navigators and the system bars. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
    const { appearance } = useAppearance();
    const isDark = useUniwind().theme === 'dark';
    const colors = {
        primary: useThemeColor('accent'),
        background: useThemeColor('background'),
        card: useThemeColor('surface'),
        text: useThemeColor('foreground'),
        border: useThemeColor('border'),
        notification: useThemeColor('danger'),
    };

    useLayoutEffect(() => {
        Uniwind.setTheme(appearance);
    }, [appearance]);

    useEffect(() => {
        void setBackgroundColorAsync(colors.background);
    }, [colors.background]);

    return (
        <ThemeProvider value={{ dark: isDark, colors, fonts: FONTS }}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
