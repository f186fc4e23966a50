import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';
import { useMediaUri } from '@/hooks/media/useMedia';

interface MediaImageProps extends Pick<ViewProps, 'className' | 'style'> {
    mediaKey?: string | null;
    /** A file that has no media key, such as a photo that is picked but not yet saved. */
    fileUri?: string | null;
    size?: 'thumbnail' | 'full';
    /** Omit it for a picture that only accompanies its text. */
    accessibilityLabel?: string;
    /** Shown until there is a picture. */
    placeholder?: { icon: LucideIcon; tone: Tone; iconSize?: number };
}

export function MediaImage({
    mediaKey = null,
    fileUri,
    size = 'thumbnail',
    accessibilityLabel = '',
    placeholder,
    className,
    style,
}: MediaImageProps): ReactElement {
    const storedUri = useMediaUri(mediaKey, size);
    const uri = fileUri ?? storedUri;
    const { background } = TONE_CLASS_NAMES[placeholder?.tone ?? 'muted'];
    return (
        <View
            aria-hidden={!accessibilityLabel}
            className={cn('items-center justify-center overflow-hidden', background, className)}
            style={style}
        >
            {uri ? (
                <Image
                    source={{ uri }}
                    // The file is already on disk, and a second copy would outlive its deletion.
                    cachePolicy="memory"
                    recyclingKey={mediaKey ?? uri}
                    accessible={Boolean(accessibilityLabel)}
                    accessibilityLabel={accessibilityLabel}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                placeholder && (
                    <Icon
                        icon={placeholder.icon}
                        color={placeholder.tone}
                        size={placeholder.iconSize ?? 28}
                    />
                )
            )}
        </View>
    );
}
