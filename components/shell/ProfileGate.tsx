import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { IconTile } from '@/components/ui/IconTile';
import { ScreenScrollView } from '@/components/ui/Screen';
import type { Profile } from '@/domain/records';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useFirstSyncStatus, useRefresh } from '@/hooks/sync/useSyncStatus';

import { NoProfileCard } from './NoProfileCard';

interface ProfileGateProps {
    skeleton: ReactNode;
    noProfileContent?: ReactNode;
    children: (profile: Profile) => ReactElement;
}

/** Renders a tab's content for the selected profile, or the loading, error or no-profile state. */
export function ProfileGate({
    skeleton,
    noProfileContent = <NoProfileCard />,
    children,
}: ProfileGateProps): ReactElement {
    const firstSyncStatus = useFirstSyncStatus();
    const profile = useSelectedProfile();
    if (profile) return children(profile);
    return (
        <ScreenScrollView refreshControl={<SyncRefreshControl />}>
            {firstSyncStatus === 'pending' && skeleton}
            {firstSyncStatus === 'failed' && <FirstSyncError />}
            {firstSyncStatus === 'done' && noProfileContent}
        </ScreenScrollView>
    );
}

function FirstSyncError(): ReactElement {
    const { t } = useTranslation();
    const { refresh, isRefreshing } = useRefresh();
    return (
        <EmptyState
            className="grow"
            picture={<IconTile icon={CloudOff} tone="warning" size="large" />}
            title={t('sync.firstSyncFailedTitle')}
            message={t('sync.firstSyncFailedMessage')}
            action={{ label: t('common.retry'), isBusy: isRefreshing, onPress: refresh }}
        />
    );
}
