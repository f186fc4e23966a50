import { clamp } from 'es-toolkit/math';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/plan/planDates';

const MIN_CELL_WIDTH = 48;
const SCREEN_MARGIN = 20;

/** On a narrow phone, extends a row of seven touch targets into the screen margins. */
export function useWeekRowStyle(): ViewStyle {
    const { width } = useWindowDimensions();
    const remainingMargin = clamp((width - DAYS_PER_WEEK * MIN_CELL_WIDTH) / 2, 0, SCREEN_MARGIN);
    return { marginHorizontal: remainingMargin - SCREEN_MARGIN };
}
