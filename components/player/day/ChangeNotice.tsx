import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PlayerDay } from '@/domain/player/playerDay';

import { ActivityPicture } from './ActivityPicture';
import { ActivityThumbnail } from './ActivityThumbnail';
import { joinTitles } from './daySpeech';
import { PlayerText } from '../frame/PlayerText';
import { usePlayerLayout } from '../frame/usePlayerLayout';

const PICTURE_SIZE = 68;
const MIN_TEXT_WIDTH = 130;

/** Shows each canceled or replaced activity crossed out, beside the one that happens instead. */
export function ChangeNotice({
    day: { removedActivities, currentActivity },
}: {
    day: PlayerDay;
}): ReactElement | null {
    const { t } = useTranslation();
    const { deviceScale, textScale } = usePlayerLayout();
    const pictureSize = PICTURE_SIZE * deviceScale;
    if (removedActivities.length === 0) return null;
    return (
        <View
            accessible
            className="flex-row flex-wrap items-center gap-x-3 gap-y-2 self-stretch rounded-3xl bg-warning-soft p-2.5"
        >
            <View className="max-w-full flex-row flex-wrap items-center gap-1">
                {removedActivities.map(({ title, imageKey }, index) => (
                    <ActivityPicture
                        key={index}
                        title={title}
                        imageKey={imageKey}
                        size={pictureSize}
                        isCrossedOut
                    />
                ))}
                {currentActivity && <Icon icon={ArrowRight} color="warning" size={24} />}
                {currentActivity && <ActivityThumbnail activity={currentActivity} size={pictureSize} />}
            </View>
            <View className="max-w-full grow" style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}>
                <PlayerText variant="label" className="text-warning">
                    {t('player.day.change')}
                </PlayerText>
                <PlayerText variant="caption" className="text-warning">
                    {t('player.day.removed', { titles: joinTitles(removedActivities) })}
                </PlayerText>
            </View>
        </View>
    );
}
