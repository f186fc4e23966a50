import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { Text } from './Text';

interface ChipGroupProps<Value> {
    label: string;
    options: readonly { value: Value; label: string; icon?: LucideIcon }[];
    value: Value;
    onChange: (value: Value) => void;
    isLabelHidden?: boolean;
    isDisabled?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
    label,
    options,
    value,
    onChange,
    isLabelHidden = false,
    isDisabled,
}: ChipGroupProps<Value>): ReactElement {
    return (
        <View className="gap-0.5">
            {!isLabelHidden && <Text variant="fieldLabel">{label}</Text>}
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
                {options.map((option) => (
                    <Chip
                        key={option.label}
                        role="radio"
                        label={option.label}
                        icon={option.icon}
                        isSelected={option.value === value}
                        isDisabled={isDisabled}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </View>
    );
}
