import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_CLASS_NAMES, type Tone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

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
    return (
        <View className={cn('flex-row items-center gap-3 rounded-2xl px-4', background)}>
            <Icon icon={icon} color={tone} />
            <View
                accessible
                role={isAlert ? 'alert' : undefined}
                aria-live="polite"
                className="flex-1 py-2.5"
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
                    className="min-h-12 max-w-[35%] min-w-12 items-center justify-center"
                >
                    <Text className={cn('text-center font-semibold text-sm underline', text)}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
