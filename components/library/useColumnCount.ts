import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 185;
/** On a phone in landscape, this keeps one row of cards and their titles in view. */
const MAX_HEIGHT_FRACTION = 0.4;

/** From this font scale up, half of a phone's width is too narrow for a word of a title. */
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function useColumnCount(): number {
    const { width, height, fontScale } = useWindowDimensions();
    const minColumnCount = fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
    const columnWidth = Math.min(MIN_COLUMN_WIDTH, height * MAX_HEIGHT_FRACTION);
    return Math.max(minColumnCount, Math.floor(width / (columnWidth * Math.max(1, fontScale))));
}
