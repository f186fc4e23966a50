import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useIsPlayerModeActive } from '@/hooks/player/usePlayerMode';

import { AppearanceProvider } from './AppearanceProvider';
import { OverlayProvider } from './OverlayProvider';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** Provides what every screen draws with: gestures, keyboard, theme, sheets, dialogs and toasts. */
export function InterfaceProvider({ children }: PropsWithChildren): ReactElement {
    const isPlayerModeActive = useIsPlayerModeActive();
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
                    <AppearanceProvider>
                        <OverlayProvider>{children}</OverlayProvider>
                        {!isPlayerModeActive && <ToastHost />}
                    </AppearanceProvider>
                </HeroUINativeProviderRaw>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
