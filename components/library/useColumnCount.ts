import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 185;

/** From this font scale up, half of a phone's width is too narrow for a word of a title. */
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function useColumnCount(): number {
    const { width, fontScale } = useWindowDimensions();
    const minColumnCount = fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
    return Math.max(minColumnCount, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));
}
