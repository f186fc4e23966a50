import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Groups `SkeletonBlock`s into one "Loading" element for screen readers. */
export function Skeleton({ children, className }: PropsWithChildren<{ className?: string }>): ReactElement {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            className={cn('gap-4', className)}
        >
            {children}
        </View>
    );
}

/** Static, because the design allows no looping motion. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
    return <View className={cn('rounded-3xl bg-surface-muted', className)} />;
}
