import { clamp } from 'es-toolkit/math';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { Text } from '@/components/ui/Text';
import { getActivityLabel, getActivityTimerId, isAwaitingChoice } from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';
import type { NarrationControl } from '@/hooks/player/useNarration';
import { usePlayback } from '@/hooks/player/usePlayback';

import { ActivityThumbnail } from './ActivityThumbnail';
import { ChoiceOptions } from './ChoiceOptions';
import type { ActivityActions } from './useActivityActions';
import { ListenButton, SecondaryButton } from '../frame/PlayerButtons';
import { PlayerText } from '../frame/PlayerText';
import { SCREEN_MARGIN, usePlayerLayout } from '../frame/usePlayerLayout';
import { VisualTimer } from '../timer/VisualTimer';

/** The card's border and padding. */
const CARD_INSET = 15;
const SIDE_COLUMN_WIDTH = 104;
const PORTRAIT_HEIGHT_FRACTION = 0.52;
const MIN_PICTURE_SIZE = 130;
const TITLE_HEIGHT = 82;
const TIMER_HEIGHT = 82;

function NowBadge({ time }: Pick<Activity, 'time'>): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="self-stretch rounded-2xl bg-accent-soft px-1 py-2">
            <Text maxFontSizeMultiplier={1.3} className="text-center font-medium text-lg text-accent">
                {time ? `${t('player.day.now')}\n${formatTime(time)}` : t('player.day.now')}
            </Text>
        </View>
    );
}

interface CurrentActivityCardProps {
    activity: Activity;
    narration: NarrationControl;
    actions: ActivityActions;
}

export function CurrentActivityCard({
    activity,
    narration,
    actions,
}: CurrentActivityCardProps): ReactElement {
    const { t } = useTranslation();
    const { settings } = usePlayback();
    const { isLandscape, columnWidth, bodyHeight } = usePlayerLayout();
    const innerWidth = columnWidth - 2 * (SCREEN_MARGIN + CARD_INSET);
    const timerHeight = activity.timerSeconds === null ? 0 : TIMER_HEIGHT;
    const maxPictureHeight = isLandscape
        ? bodyHeight - TITLE_HEIGHT - timerHeight
        : bodyHeight * PORTRAIT_HEIGHT_FRACTION;
    const pictureSize = clamp(maxPictureHeight, MIN_PICTURE_SIZE, innerWidth - SIDE_COLUMN_WIDTH);
    const isChoosing = isAwaitingChoice(activity);
    const { title } = getActivityLabel(activity);
    const heading = (
        <PlayerText
            role="heading"
            aria-label={t('player.day.nowLabel', { title })}
            variant="step"
            className="shrink px-1"
        >
            {title}
        </PlayerText>
    );

    return (
        <View className="gap-2.5 rounded-4xl border-3 border-accent bg-surface p-3">
            {isChoosing ? (
                <>
                    <View className="flex-row items-center justify-between gap-2">
                        {heading}
                        <ListenButton {...narration} />
                    </View>
                    <ChoiceOptions
                        options={activity.choiceOptions}
                        width={innerWidth}
                        onChoose={actions.chooseOption}
                    />
                </>
            ) : (
                <>
                    <View className="flex-row gap-3">
                        <ActivityThumbnail activity={activity} size={pictureSize} />
                        <View className="flex-1 items-center justify-between gap-2">
                            <NowBadge time={activity.time} />
                            <ListenButton {...narration} />
                        </View>
                    </View>
                    {heading}
                </>
            )}
            {!isChoosing && activity.timerSeconds !== null && (
                <VisualTimer
                    progressKey={actions.progressKey}
                    timerId={getActivityTimerId(activity)}
                    durationSeconds={activity.timerSeconds}
                    className="bg-background"
                />
            )}
            {settings.canSkipActivities && (
                <SecondaryButton
                    tone="muted"
                    icon={SkipForward}
                    label={t('player.day.skip')}
                    onPress={actions.skipActivity}
                />
            )}
        </View>
    );
}
