import Circle from 'lucide-react-native/icons/circle';
import Star from 'lucide-react-native/icons/star';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getActivityLabel, isAwaitingChoice } from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';

import { ActivityPicture } from './ActivityPicture';
import { PlaybackImage } from '../frame/PlaybackImage';

/** By option index. Options without a picture differ in shape, so they can be told apart without reading. */
export const OPTION_PLACEHOLDERS = [
    { icon: Circle, tone: 'accent', iconSize: 16 },
    { icon: Triangle, tone: 'success', iconSize: 16 },
    { icon: Star, tone: 'story', iconSize: 16 },
] as const;

interface ActivityThumbnailProps {
    activity: Activity;
    size: number;
    isCrossedOut?: boolean;
}

/** The picture that stands for `activity`: its own, its chosen option's, or a tile for each open option. */
export function ActivityThumbnail({ activity, size, isCrossedOut }: ActivityThumbnailProps): ReactElement {
    const { choiceOptions, chosenOptionId } = activity;
    if (isCrossedOut || !isAwaitingChoice(activity)) {
        const { title, imageKey } = getActivityLabel(activity);
        return (
            <ActivityPicture
                title={title}
                imageKey={imageKey}
                size={size}
                isCrossedOut={isCrossedOut}
                placeholder={OPTION_PLACEHOLDERS[choiceOptions.findIndex(({ id }) => id === chosenOptionId)]}
            />
        );
    }
    // Without `items-start`, Yoga gives a wrapped child with an aspect ratio a height of 0.
    return (
        <View
            className="flex-row flex-wrap content-center items-start justify-center gap-0.5 overflow-hidden rounded-2xl bg-accent-soft"
            style={{ width: size, height: size }}
        >
            {choiceOptions.map(({ id, imageKey }, index) => (
                <PlaybackImage
                    key={id}
                    mediaKey={imageKey}
                    placeholder={OPTION_PLACEHOLDERS[index]}
                    className="aspect-square w-[47%] rounded-lg"
                />
            ))}
        </View>
    );
}
