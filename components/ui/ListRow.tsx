import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
    PressableProps,
    'role' | 'aria-checked' | 'aria-label' | 'className'
> {
    title: string;
    onPress: () => unknown;
    description?: string;
    icon?: LucideIcon;
    tone?: Tone;
    leading?: ReactNode;
    /** The current setting, shown beside the title, or below it when both do not fit. */
    value?: string;
    trailing?: ReactNode;
    hasChevron?: boolean;
    /** Sets the text as a card's own title and subtitle, for a row that fills a card. */
    isProminent?: boolean;
    isDisabled?: boolean;
}

export function ListRow({
    title,
    onPress,
    description,
    icon,
    tone = 'muted',
    leading,
    value,
    trailing,
    hasChevron = false,
    isProminent = false,
    isDisabled = false,
    className,
    ...accessibilityProps
}: ListRowProps): ReactElement {
    return (
        <Touchable
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn(
                'min-h-15 flex-row items-center gap-3 py-2.5',
                isDisabled && 'opacity-50',
                className,
            )}
            {...accessibilityProps}
        >
            {icon && <IconTile icon={icon} tone={tone} />}
            {leading}
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text
                        variant={isProminent ? 'label' : 'body'}
                        className={cn('max-w-full', tone === 'danger' && 'text-danger')}
                    >
                        {title}
                    </Text>
                    {value ? (
                        <Text variant="secondary" numberOfLines={1} className="max-w-full">
                            {value}
                        </Text>
                    ) : null}
                </View>
                {description ? (
                    <Text variant={isProminent ? 'secondary' : 'caption'}>{description}</Text>
                ) : null}
            </View>
            {trailing ? <View>{trailing}</View> : null}
            {hasChevron && <Icon icon={ChevronRight} color="muted" />}
        </Touchable>
    );
}
