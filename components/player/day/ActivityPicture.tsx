import { cn } from 'heroui-native/utils';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getActivityPlaceholder } from '@/components/media/getActivityPlaceholder';
import { useThemeColor } from '@/components/ui/theme';

import { PlaybackImage } from '../frame/PlaybackImage';

interface ActivityPictureProps extends Pick<ComponentProps<typeof PlaybackImage>, 'placeholder'> {
    title: string;
    imageKey: string | null;
    size: number;
    isCrossedOut?: boolean;
}

export function ActivityPicture({
    title,
    imageKey,
    size,
    isCrossedOut = false,
    placeholder = getActivityPlaceholder(title),
}: ActivityPictureProps): ReactElement {
    return (
        <View className="overflow-hidden rounded-2xl bg-surface" style={{ width: size, height: size }}>
            <PlaybackImage
                mediaKey={imageKey}
                placeholder={{ ...placeholder, iconSize: size * 0.45 }}
                className={cn('flex-1', isCrossedOut && 'opacity-60')}
            />
            {isCrossedOut && (
                <View testID="crossed-out-picture" className="absolute inset-0 items-center justify-center">
                    <CrossMark size={size} />
                </View>
            )}
        </View>
    );
}

/** Thin and corner to corner, so that the picture underneath can still be recognized. */
function CrossMark({ size }: { size: number }): ReactElement {
    const color = useThemeColor('foreground');
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path d="M14 14 86 86M86 14 14 86" stroke={color} strokeWidth={6} strokeLinecap="round" />
        </Svg>
    );
}
