import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { Card } from '@/components/ui/Card';
import { DragHandle } from '@/components/ui/ReorderableList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Activity } from '@/domain/records';

import { ActivitySummary } from './ActivitySummary';

const TIME_COLUMN_WIDTH = 42;
/** A wider time column would leave too little width for the words of a title. */
const TIME_MAX_FONT_SCALE = 1.4;

interface ActivityRowProps {
    activity: Activity;
    isNow: boolean;
    hasTimeColumn: boolean;
    onPress: () => void;
}

export function ActivityRow({ activity, isNow, hasTimeColumn, onPress }: ActivityRowProps): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View className="flex-row items-center gap-1.5">
            {hasTimeColumn && (
                <Text
                    variant="caption"
                    maxFontSizeMultiplier={TIME_MAX_FONT_SCALE}
                    className={cn(isNow && 'font-medium text-accent')}
                    style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, TIME_MAX_FONT_SCALE) }}
                >
                    {activity.time && formatTime(activity.time)}
                </Text>
            )}
            <Card
                className={cn(
                    'flex-1 flex-row items-center border-2 border-surface p-0',
                    isNow && 'border-accent',
                    activity.isCanceled && 'border-surface-muted bg-surface-muted',
                )}
            >
                <Touchable onPress={onPress} className="-mr-2 flex-1 py-1.5 pl-1.5">
                    <ActivitySummary activity={activity} isNow={isNow} />
                </Touchable>
                <DragHandle />
            </Card>
        </View>
    );
}
