import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import type { ListRowProps } from './ListRow';
import { Text } from './Text';
import { useThemeColor } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone' | 'leading'> {
    isSelected: boolean;
    onChange: (isSelected: boolean) => unknown;
}

export function SwitchRow({
    title,
    description,
    icon,
    tone,
    leading,
    isSelected,
    onChange,
}: SwitchRowProps): ReactElement {
    const offColor = useThemeColor('field-border');
    const onColor = useThemeColor('accent');
    return (
        <View className="min-h-15 flex-row items-center gap-3 py-2.5">
            {icon && <IconTile icon={icon} tone={tone} />}
            {leading}
            <View className="flex-1">
                <Text>{title}</Text>
                {description ? <Text variant="caption">{description}</Text> : null}
            </View>
            <Switch
                aria-label={title}
                isSelected={isSelected}
                onSelectedChange={onChange}
                hitSlop={10}
                animation={{ backgroundColor: { value: [offColor, onColor] } }}
                className="h-7.5! w-13!"
            >
                <Switch.Thumb className="size-6.5!" />
            </Switch>
        </View>
    );
}
