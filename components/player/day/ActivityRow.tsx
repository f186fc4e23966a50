import { compact } from 'es-toolkit/array';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '@/components/format/formatTime';
import { Icon } from '@/components/ui/Icon';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { getActivityLabel, type DayRow, type RowStatus } from '@/domain/player/playerDay';
import { useSpeakText } from '@/hooks/player/useNarration';

import { ActivityPicture } from './ActivityPicture';
import { ActivityThumbnail } from './ActivityThumbnail';
import { PlayerText } from '../frame/PlayerText';
import { usePlayerLayout } from '../frame/usePlayerLayout';

export const ROW_PICTURE_SIZE = 60;

const STATUS_APPEARANCES: Record<RowStatus, { icon: LucideIcon; tone: Tone }> = {
    finished: { icon: CircleCheck, tone: 'success' },
    skipped: { icon: SkipForward, tone: 'muted' },
    canceled: { icon: Ban, tone: 'muted' },
    next: { icon: Lock, tone: 'muted' },
    later: { icon: Lock, tone: 'muted' },
};

/** An activity other than the current one. A tap reads it aloud and changes nothing. */
export const ActivityRow = memo(function ActivityRow({ activity, status }: DayRow): ReactElement {
    const { t } = useTranslation();
    const speakText = useSpeakText();
    const pictureSize = ROW_PICTURE_SIZE * usePlayerLayout().deviceScale;
    const { icon, tone } = STATUS_APPEARANCES[status];
    const isLocked = status === 'next' || status === 'later';
    const replacedActivity = isLocked ? activity.replacedActivity : null;
    const labels = { status: t(`player.day.status.${status}`), title: getActivityLabel(activity).title };
    const replacement = replacedActivity && t('player.day.insteadOf', { title: replacedActivity.title });
    const description = compact([t('player.day.rowLabel', labels), replacement]).join('. ');

    return (
        <Touchable
            aria-label={isLocked ? t('player.day.lockedRowLabel', { description }) : description}
            onPress={() => speakText(description)}
            className={cn(
                'flex-row items-center gap-3 rounded-3xl p-2.5 pr-4',
                TONE_CLASS_NAMES[tone].background,
            )}
        >
            <View className="flex-row items-center gap-1.5">
                {replacedActivity && (
                    <ActivityPicture
                        title={replacedActivity.title}
                        imageKey={replacedActivity.imageKey}
                        size={pictureSize * 0.75}
                        isCrossedOut
                    />
                )}
                <ActivityThumbnail
                    activity={activity}
                    size={pictureSize}
                    isCrossedOut={status === 'canceled'}
                />
            </View>
            <View className="flex-1">
                <PlayerText variant="caption">
                    {compact([labels.status, isLocked && activity.time && formatTime(activity.time)]).join(
                        ' · ',
                    )}
                </PlayerText>
                <PlayerText
                    variant="label"
                    className={cn(status === 'canceled' && 'text-muted line-through')}
                >
                    {labels.title}
                </PlayerText>
            </View>
            <Icon icon={icon} color={tone} size={28} />
        </Touchable>
    );
});
