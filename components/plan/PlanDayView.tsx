import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { ScreenScrollView } from '@/components/ui/Screen';
import { getPlanDayKey } from '@/domain/plan/planDays';
import type { Profile } from '@/domain/records';
import { usePlanDay } from '@/hooks/plan/usePlanDays';

import { DatePickerSheet } from './calendar/DatePickerSheet';
import { WeekStrip } from './calendar/WeekStrip';
import { DayHeader } from './DayHeader';
import { DayStatusRow } from './DayStatusRow';
import { PlanFooter } from './PlanFooter';
import { Timeline } from './timeline/Timeline';
import { useSelectedDate } from './useSelectedDate';

const TWO_COLUMN_MIN_WIDTH = 720;

export function PlanDayView({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const { date, selectDate } = useSelectedDate();
    const planDay = usePlanDay(profile.id, date);
    const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
    const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
    const day = { profileId: profile.id, date };
    const isEmpty = planDay === null || planDay.activities.length === 0;
    const hasTwoColumns = width > height && width >= TWO_COLUMN_MIN_WIDTH;

    // Rotation moves the header and the footer to another column, which remounts them. They hold no state.
    const header = (
        <View>
            <DayHeader day={day} onSelect={selectDate} onOpenDatePicker={() => setIsDatePickerOpen(true)} />
            <WeekStrip day={day} onSelect={selectDate} />
        </View>
    );
    const footer = <PlanFooter day={day} isEmpty={isEmpty} />;

    return (
        <View className="flex-1 flex-row">
            {hasTwoColumns && (
                <View className="w-96">
                    <ScreenScrollView className="py-0">{header}</ScreenScrollView>
                    {footer}
                </View>
            )}
            <View className="flex-1">
                <ScreenScrollView
                    ref={scrollViewRef}
                    refreshControl={<SyncRefreshControl />}
                    className="gap-0 pt-0"
                >
                    {!hasTwoColumns && header}
                    {isEmpty ? (
                        <EmptyState
                            className="grow"
                            picture={
                                <SceneFan
                                    scenes={['teeth', 'park', 'school']}
                                    height={Math.max(96, height / 5.5)}
                                />
                            }
                            title={t('plan.empty.title')}
                            message={t('plan.empty.message', { name: profile.name })}
                        />
                    ) : (
                        <Fragment key={getPlanDayKey(day)}>
                            <DayStatusRow planDay={planDay} />
                            <Timeline planDay={planDay} scrollViewRef={scrollViewRef} />
                        </Fragment>
                    )}
                </ScreenScrollView>
                {!hasTwoColumns && footer}
            </View>
            <DatePickerSheet
                isOpen={isDatePickerOpen}
                onClose={() => setIsDatePickerOpen(false)}
                day={day}
                onSelect={selectDate}
            />
        </View>
    );
}
