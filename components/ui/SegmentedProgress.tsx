import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Above this count the regular gap would leave no room for the segments. */
const DENSE_SEGMENT_COUNT = 12;

interface SegmentedProgressProps {
    totalCount: number;
    completedCount: number;
    accessibilityLabel: string;
    /** Whether the first unfinished segment is highlighted. */
    hasCurrentSegment?: boolean;
    className?: string;
}

export function SegmentedProgress({
    totalCount,
    completedCount,
    accessibilityLabel,
    hasCurrentSegment = true,
    className,
}: SegmentedProgressProps): ReactElement {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={accessibilityLabel}
            aria-valuemin={0}
            aria-valuemax={totalCount}
            aria-valuenow={completedCount}
            className={cn('flex-row', totalCount > DENSE_SEGMENT_COUNT ? 'gap-0.5' : 'gap-1.5', className)}
        >
            {Array.from({ length: totalCount }, (_, index) => (
                <View
                    key={index}
                    className={cn(
                        'h-2.5 flex-1 rounded-full bg-border',
                        index < completedCount && 'bg-success',
                        index === completedCount && hasCurrentSegment && 'bg-accent',
                    )}
                />
            ))}
        </View>
    );
}
