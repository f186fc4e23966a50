import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useThemeColor } from '@/components/ui/theme';
import { useRefresh } from '@/hooks/sync/useSyncStatus';

/** Pull-to-refresh. On Android, `ScrollView` passes itself in as `children`, so `props` are forwarded. */
export function SyncRefreshControl(props: ViewProps): ReactElement {
    const { refresh, isRefreshing } = useRefresh();
    const accentColor = useThemeColor('accent');
    const surfaceColor = useThemeColor('surface');
    return (
        <RefreshControl
            {...props}
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={accentColor}
            colors={[accentColor]}
            progressBackgroundColor={surfaceColor}
        />
    );
}
