import { range } from 'es-toolkit/math';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { IconTile } from '@/components/ui/IconTile';

import { useColumnCount } from './useColumnCount';

const SKELETON_ROW_COUNT = 2;

export function LibrarySkeleton(): ReactElement {
    const columnCount = useColumnCount();
    return (
        <Skeleton className="gap-3">
            <SkeletonBlock className="h-13 rounded-2xl" />
            <SkeletonBlock className="h-10 w-4/5 max-w-sm" />
            {range(SKELETON_ROW_COUNT).map((rowIndex) => (
                <View key={rowIndex} className="flex-row gap-3 pb-1">
                    {range(columnCount).map((columnIndex) => (
                        <View key={columnIndex} className="flex-1 gap-2">
                            <SkeletonBlock className="aspect-square w-full" />
                            <SkeletonBlock className="h-4 w-3/4" />
                            <SkeletonBlock className="h-3 w-1/2" />
                        </View>
                    ))}
                </View>
            ))}
        </Skeleton>
    );
}

export function EmptyLibrary(): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            className="grow px-1.5 py-6"
            picture={<SceneFan />}
            title={t('home.noCreationsTitle')}
            message={t('library.empty.message')}
            action={{
                icon: Sparkles,
                label: t('library.empty.action'),
                onPress: () => router.navigate('/create'),
            }}
        />
    );
}

/** It stays near the search field, because the keyboard covers the lower half of the screen. */
export function NoResults({ onReset }: { onReset: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            className="px-1.5 py-6"
            picture={<IconTile icon={SearchX} size="large" />}
            title={t('library.noResults.title')}
            message={t('library.noResults.message')}
            action={{ variant: 'secondary', label: t('library.noResults.action'), onPress: onReset }}
        />
    );
}
