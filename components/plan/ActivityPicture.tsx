import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getActivityPlaceholder } from '@/components/media/getActivityPlaceholder';
import { MediaImage } from '@/components/media/MediaImage';
import { getActivityLabel, isAwaitingChoice } from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';

interface ActivityPictureProps {
    activity: Activity;
    className?: string;
}

/** A choice shows all of its options until one is chosen. */
export function ActivityPicture({ activity, className }: ActivityPictureProps): ReactElement {
    if (!isAwaitingChoice(activity)) {
        const { imageKey, title } = getActivityLabel(activity);
        return (
            <MediaImage
                mediaKey={imageKey}
                placeholder={getActivityPlaceholder(title)}
                className={className}
            />
        );
    }
    // Without `items-start`, Yoga gives a wrapped child with an aspect ratio a height of 0.
    return (
        <View
            className={cn(
                'flex-row flex-wrap content-center items-start justify-center gap-0.5 overflow-hidden bg-accent-soft',
                className,
            )}
        >
            {activity.choiceOptions.map(({ id, imageKey }) => (
                <MediaImage key={id} mediaKey={imageKey} className="aspect-square w-[47%] rounded-lg" />
            ))}
        </View>
    );
}
