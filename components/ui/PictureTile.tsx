import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PictureTileProps extends PropsWithChildren {
    label: string;
    onPress: () => unknown;
    caption?: string;
    accessibilityLabel?: string;
    className?: string;
}

/** A button with a square picture, given as `children`, above its label. */
export function PictureTile({
    label,
    onPress,
    caption,
    accessibilityLabel,
    className,
    children,
}: PictureTileProps): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={className}>
            <View className="mb-1.5 aspect-square w-full overflow-hidden rounded-3xl">{children}</View>
            <Text numberOfLines={2} className="text-center font-medium text-sm">
                {label}
            </Text>
            {caption ? (
                <Text variant="caption" numberOfLines={1} className="text-center">
                    {caption}
                </Text>
            ) : null}
        </Touchable>
    );
}
