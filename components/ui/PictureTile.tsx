import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PictureTileProps extends PropsWithChildren {
    label: string;
    onPress: () => unknown;
    /** Takes the label's second line, unless the system's text is enlarged. */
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
    const { fontScale } = useWindowDimensions();
    return (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={className}>
            <View className="mb-1.5 aspect-square w-full overflow-hidden rounded-3xl">{children}</View>
            <View className="-mx-1">
                <Text
                    numberOfLines={caption === undefined || fontScale > 1 ? 2 : 1}
                    className="text-center font-medium text-sm"
                >
                    {label}
                </Text>
                {caption ? (
                    <Text variant="caption" numberOfLines={1} className="text-center">
                        {caption}
                    </Text>
                ) : null}
            </View>
        </Touchable>
    );
}
