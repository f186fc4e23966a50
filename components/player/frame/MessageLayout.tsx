import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';

import { PlaybackImage } from './PlaybackImage';
import { PlayerText } from './PlayerText';
import { FOOTER_HEIGHT, usePlayerLayout } from './usePlayerLayout';

interface MessagePictureProps {
    tone: Tone;
    icon: LucideIcon;
    /** With a photo, `icon` becomes a badge on it. */
    photoKey?: string | null;
}

function MessagePicture({ tone, icon, photoKey }: MessagePictureProps): ReactElement {
    const { isLandscape, bodyHeight, deviceScale } = usePlayerLayout();
    const size = Math.min(232 * deviceScale, bodyHeight * (isLandscape ? 0.85 : 0.38));
    return (
        <View
            className={cn('items-center justify-center rounded-full', TONE_CLASS_NAMES[tone].background)}
            style={{ width: size, height: size }}
        >
            {photoKey ? (
                <>
                    <PlaybackImage mediaKey={photoKey} className="size-4/5 rounded-full" />
                    <View className="absolute right-0 bottom-0 size-[30%] items-center justify-center rounded-full border-4 border-background bg-success">
                        <Icon icon={icon} color="accent-foreground" size={size * 0.16} />
                    </View>
                </>
            ) : (
                <View className="size-3/4 items-center justify-center rounded-full bg-surface">
                    <Icon icon={icon} color={tone} size={size * 0.36} />
                </View>
            )}
        </View>
    );
}

interface MessageLayoutProps extends PropsWithChildren {
    picture: MessagePictureProps;
    title: string;
    message?: string;
}

/** A round picture with a few words: the body of completion screens, Break and empty states. */
export function MessageLayout({ picture, title, message, children }: MessageLayoutProps): ReactElement {
    const { isLandscape } = usePlayerLayout();
    return (
        <View className="flex-1 flex-row">
            {isLandscape && (
                <View className="w-1/2 items-center justify-center pb-6">
                    <MessagePicture {...picture} />
                </View>
            )}
            <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                className="flex-1"
                style={isLandscape && { marginBottom: FOOTER_HEIGHT }}
                contentContainerClassName={cn(
                    'grow items-center justify-center px-4',
                    isLandscape ? 'gap-3' : 'gap-5',
                )}
            >
                {!isLandscape && <MessagePicture {...picture} />}
                <View className="gap-1 self-stretch">
                    <PlayerText role="heading" variant="headline" className="text-center">
                        {title}
                    </PlayerText>
                    {message ? (
                        <PlayerText variant="message" className="text-center">
                            {message}
                        </PlayerText>
                    ) : null}
                </View>
                {children}
            </ScrollView>
        </View>
    );
}
