import { cn } from 'heroui-native/utils';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
        const { imageKey } = getActivityLabel(activity);
        return (
            <MediaImage
                mediaKey={imageKey}
                placeholder={{ icon: Sun, tone: 'accent' }}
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
