import { Fragment, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import type { DayRow, PlayerDay } from '@/domain/player/playerDay';

import { ActivityRow, ROW_PICTURE_SIZE } from './ActivityRow';
import { ChangeNotice } from './ChangeNotice';
import { FOOTER_HEIGHT, usePlayerLayout } from '../frame/usePlayerLayout';

/** A row's padding and the gap below it. */
const ROW_SPACING = 30;
/** A shorter list has no room for the previous activity above the current one. */
const MIN_HEIGHT_WITH_PREVIOUS_ROW = 520;

function renderRow(row: DayRow): ReactElement {
    return <ActivityRow key={row.activity.id} {...row} />;
}

/** The day around the current activity's card (`children`), scrolled so that the card is always in view. */
export function DayList({ day, children }: PropsWithChildren<{ day: PlayerDay }>): ReactElement {
    const { isLandscape, columnWidth, bodyHeight, deviceScale } = usePlayerLayout();
    const scrollViewRef = useRef<ScrollView>(null);
    const listHeight = bodyHeight - (isLandscape ? FOOTER_HEIGHT : 0);
    const showsPreviousRow = listHeight >= MIN_HEIGHT_WITH_PREVIOUS_ROW && day.removedActivities.length === 0;
    const topOffset = showsPreviousRow ? ROW_PICTURE_SIZE * deviceScale + ROW_SPACING : 0;

    function scrollToCurrentActivity({ nativeEvent }: LayoutChangeEvent): void {
        scrollViewRef.current?.scrollTo({
            y: Math.max(0, nativeEvent.layout.y - topOffset),
            animated: false,
        });
    }

    return (
        <View className="flex-1 flex-row justify-center">
            {isLandscape && (
                <View style={{ width: columnWidth }}>
                    <ScrollView
                        key={day.currentActivity?.id}
                        alwaysBounceVertical={false}
                        contentContainerClassName="px-3 pb-3"
                    >
                        {children}
                    </ScrollView>
                </View>
            )}
            <View style={{ width: columnWidth, marginBottom: isLandscape ? FOOTER_HEIGHT : 0 }}>
                <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} contentContainerClassName="px-3">
                    {day.earlierRows.length > 0 && (
                        <View className="gap-2.5 pb-2.5">{day.earlierRows.map(renderRow)}</View>
                    )}
                    {/* A new key repeats the scroll. It is on an empty view so that the rows stay mounted. */}
                    <View
                        key={`${day.currentActivity?.id}/${day.earlierRows.length}`}
                        onLayout={scrollToCurrentActivity}
                    />
                    <View className="gap-2.5" style={{ minHeight: listHeight - topOffset }}>
                        <ChangeNotice day={day} />
                        {!isLandscape && <Fragment key={day.currentActivity?.id}>{children}</Fragment>}
                        {day.laterRows.map(renderRow)}
                    </View>
                </ScrollView>
            </View>
        </View>
    );
}
