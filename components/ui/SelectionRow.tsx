import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectionIndicatorProps {
    role: 'radio' | 'checkbox';
    isSelected: boolean;
}

export function SelectionIndicator({ role, isSelected }: SelectionIndicatorProps): ReactElement {
    return (
        <View
            className={cn(
                'size-6 items-center justify-center border-2',
                role === 'radio' ? 'rounded-full' : 'rounded-lg',
                isSelected ? 'border-accent bg-accent' : 'border-field-border',
            )}
        >
            {isSelected && <Icon icon={Check} color="accent-foreground" size={16} />}
        </View>
    );
}

/** A row that is a radio button (indicator at the end) or a checkbox (indicator at the start). */
export function SelectionRow({
    role,
    isSelected,
    ...rowProps
}: ListRowProps & SelectionIndicatorProps): ReactElement {
    const indicator = <SelectionIndicator role={role} isSelected={isSelected} />;
    const indicatorProps = role === 'radio' ? { trailing: indicator } : { leading: indicator };
    return <ListRow role={role} aria-checked={isSelected} {...indicatorProps} {...rowProps} />;
}
