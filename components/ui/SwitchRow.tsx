import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useThemeColor } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone' | 'leading'> {
    isSelected: boolean;
    onChange: (isSelected: boolean) => unknown;
}

/** The whole row is the control. The `Switch` on top of it only draws the state. */
export function SwitchRow({ isSelected, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    const offColor = useThemeColor('field-border');
    const onColor = useThemeColor('accent');
    return (
        <View className="justify-center">
            <ListRow
                role="switch"
                aria-checked={isSelected}
                onPress={() => onChange(!isSelected)}
                className="pr-16"
                {...rowProps}
            />
            <View aria-hidden className="pointer-events-none absolute right-0">
                <Switch
                    tabIndex={-1}
                    isSelected={isSelected}
                    animation={{ backgroundColor: { value: [offColor, onColor] } }}
                    className="h-7.5! w-13!"
                >
                    <Switch.Thumb className="size-6.5!" />
                </Switch>
            </View>
        </View>
    );
}
