import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
    return <View className={cn('rounded-3xl bg-surface p-4 shadow-surface', className)} {...viewProps} />;
}
