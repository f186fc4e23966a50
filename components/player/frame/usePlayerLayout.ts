import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlayerSettings } from '@/domain/records';
import { usePlayback } from '@/hooks/player/usePlayback';

export const HEADER_HEIGHT = 84;
export const FOOTER_HEIGHT = 112;
export const SCREEN_MARGIN = 12;

const MAX_COLUMN_WIDTH = 720;
const SMALL_PHONE_WIDTH = 360;
const TABLET_WIDTH = 600;
const TEXT_SCALES: Record<PlayerSettings['textSize'], number> = {
    standard: 1,
    large: 1.2,
    extra_large: 1.45,
};

interface PlayerLayout {
    isLandscape: boolean;
    /** The width inside the safe area. */
    width: number;
    /** The width of the single column in portrait, and of each of the two in landscape. */
    columnWidth: number;
    /** The height below the header. In portrait it ends at the footer. */
    bodyHeight: number;
    /** Shrinks pictures and text on a small phone, and enlarges them on a tablet. */
    deviceScale: number;
    /** `deviceScale` times the profile's text size. */
    textScale: number;
}

function getDeviceScale(shortSide: number): number {
    if (shortSide < SMALL_PHONE_WIDTH) return 0.85;
    return shortSide < TABLET_WIDTH ? 1 : 1.3;
}

/** Sizes depend on the device and the profile but never on the content, so nothing moves between steps. */
export function usePlayerLayout(): PlayerLayout {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const { textSize } = usePlayback().settings;
    const isLandscape = window.width > window.height;
    const width = window.width - insets.left - insets.right;
    const heightBelowHeader = window.height - insets.top - insets.bottom - HEADER_HEIGHT;
    const deviceScale = getDeviceScale(Math.min(window.width, window.height));
    return {
        isLandscape,
        width,
        columnWidth: isLandscape ? width / 2 : Math.min(width, MAX_COLUMN_WIDTH),
        bodyHeight: heightBelowHeader - (isLandscape ? SCREEN_MARGIN : FOOTER_HEIGHT),
        deviceScale,
        textScale: deviceScale * TEXT_SCALES[textSize],
    };
}
