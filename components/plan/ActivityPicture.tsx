import { cn } from 'heroui-native/utils';
import Signpost from 'lucide-react-native/icons/signpost';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import type { Activity } from '@/domain/records';

/** A choice shows its options side by side until one is chosen. */
export function ActivityPicture({
    activity,
    className,
}: {
    activity: Activity;
    className?: string;
}): ReactElement {
    const { imageKey, choiceOptions, chosenOptionId } = activity;
    if (choiceOptions.length === 0) {
        return (
            <MediaImage
                mediaKey={imageKey}
                placeholder={{ icon: Sun, tone: 'warning' }}
                className={className}
            />
        );
    }

    const shownOptions = choiceOptions.filter(({ id }) => chosenOptionId === null || id === chosenOptionId);
    return (
        <View className={cn('flex-row gap-0.5 overflow-hidden', className)}>
            {shownOptions.map((option) => (
                <MediaImage
                    key={option.id}
                    mediaKey={option.imageKey}
                    placeholder={{ icon: Signpost, tone: 'accent', iconSize: 14 }}
                    className="flex-1"
                />
            ))}
        </View>
    );
}
