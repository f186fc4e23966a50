import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { useRefresh } from '@/hooks/sync/useSyncStatus';

/** Refresh does what the pull gesture does, for people who use a screen reader or switch control. */
export function LibraryFooter({
    resultCount,
    totalCount,
}: {
    resultCount: number;
    totalCount: number;
}): ReactElement {
    const { t } = useTranslation();
    const { refresh, isRefreshing } = useRefresh();
    return (
        <View className="items-center pt-2 pb-3">
            {totalCount > 0 && resultCount === totalCount && (
                <Text variant="caption">{t('library.itemCount', { count: totalCount })}</Text>
            )}
            {resultCount < totalCount && (
                <LiveText variant="caption">
                    {t('library.filteredCount', { count: resultCount, total: totalCount })}
                </LiveText>
            )}
            <Button
                variant="ghost"
                size="small"
                icon={RefreshCw}
                label={t('library.refresh')}
                isBusy={isRefreshing}
                onPress={refresh}
            />
        </View>
    );
}
