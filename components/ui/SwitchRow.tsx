import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone' | 'leading'> {
    isSelected: boolean;
    onChange: (isSelected: boolean) => unknown;
}

/** The whole row is the control. The switch at its end only draws the state. */
export function SwitchRow({ isSelected, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    return (
        <ListRow
            role="switch"
            aria-checked={isSelected}
            onPress={() => onChange(!isSelected)}
            trailing={
                <View
                    className={cn(
                        'w-13 rounded-full p-0.5',
                        isSelected ? 'items-end bg-accent' : 'bg-field-border',
                    )}
                >
                    <View
                        className={cn(
                            'size-6.5 rounded-full bg-accent-foreground',
                            !isSelected && 'dark:bg-foreground',
                        )}
                    />
                </View>
            }
            {...rowProps}
        />
    );
}
