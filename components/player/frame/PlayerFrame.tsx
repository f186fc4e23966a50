import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { usePlayback } from '@/hooks/player/usePlayback';

import { FOOTER_HEIGHT, HEADER_HEIGHT, usePlayerLayout } from './usePlayerLayout';

interface PlayerFrameProps extends PropsWithChildren {
    /** Shown between Break and the gate in Player mode, and below the Viewer's buttons. */
    header: ReactNode;
    footer: ReactNode;
}

/**
 * Fixes the header and the footer in one position for every screen. In landscape the footer covers the
 * bottom of the right column, so that the picture in the left one can use the full height.
 */
export function PlayerFrame({ header, footer, children }: PlayerFrameProps): ReactElement {
    const { isPlayerMode } = usePlayback();
    const { isLandscape, columnWidth } = usePlayerLayout();
    const { bottom } = useSafeAreaInsets();
    return (
        <View className="flex-1" style={{ marginBottom: bottom }}>
            <View
                className={isPlayerMode ? 'justify-center px-22' : 'justify-end px-6 pb-3'}
                style={{ height: HEADER_HEIGHT }}
            >
                {header}
            </View>
            <View className="flex-1 overflow-hidden">{children}</View>
            <View
                className={isLandscape ? 'absolute right-0 bottom-0' : 'self-center'}
                style={{ width: columnWidth, height: FOOTER_HEIGHT }}
            >
                <View className="flex-1 flex-row items-center justify-between gap-3 px-4">{footer}</View>
            </View>
        </View>
    );
}

export function PlayerTitle({ title }: { title: string }): ReactElement {
    const fontSize = Math.round(26 * usePlayerLayout().deviceScale);
    return (
        <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            className="text-center font-semibold"
            style={{ fontSize, lineHeight: fontSize + 6 }}
        >
            {title}
        </Text>
    );
}
