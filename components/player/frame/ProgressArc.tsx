import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColor } from '@/components/ui/theme';

interface ProgressArcProps {
    size: number;
    /** Half of `size` draws a filled disc. */
    strokeWidth: number;
    /** From 0 to 1, clockwise from the top. */
    fraction: number;
}

export function ProgressArc({ size, strokeWidth, fraction }: ProgressArcProps): ReactElement {
    const color = useThemeColor('accent');
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    return (
        <Svg width={size} height={size}>
            <Circle
                cx={center}
                cy={center}
                r={radius}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeDasharray={[circumference * fraction, circumference]}
                transform={`rotate(-90 ${center} ${center})`}
            />
        </Svg>
    );
}
