import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface BannerProps {
    tone: Tone;
    icon: LucideIcon;
    title?: string;
    message?: string;
    action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
    const { background, text } = TONE_CLASS_NAMES[tone];
    const isAlert = tone === 'danger' || tone === 'warning';
    useAnnouncement(isAlert ? (title ?? message) : undefined);
    return (
        <View className={cn('flex-row gap-3 rounded-2xl px-4', background)}>
            <View className="max-h-20 justify-center">
                <Icon icon={icon} color={tone} />
            </View>
            {/* The action wraps below the text when it would leave the text less than its basis. */}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 py-2.5">
                <View
                    accessible
                    role={isAlert ? 'alert' : undefined}
                    aria-live="polite"
                    // With `shrink`, Yoga would ignore the basis and never wrap.
                    className="max-w-full grow basis-48"
                >
                    {title ? <Text className={cn('font-medium text-sm', text)}>{title}</Text> : null}
                    {message ? (
                        <Text variant={title ? 'caption' : 'secondary'} className={text}>
                            {message}
                        </Text>
                    ) : null}
                </View>
                {action && (
                    <Touchable
                        onPress={() => action.onPress()}
                        className="-my-2.5 min-h-12 max-w-full min-w-12 justify-center py-2.5"
                    >
                        <Text className={cn('font-semibold text-sm underline', text)}>{action.label}</Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}
