import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useConnection, usePendingWriteCount } from '@/hooks/sync/useSyncStatus';

export function ConnectionBanner(): ReactElement | null {
    const { t } = useTranslation();
    const connection = useConnection();
    const pendingWriteCount = usePendingWriteCount();
    if (connection === 'online') return null;
    return (
        <Banner
            tone="warning"
            icon={CloudOff}
            title={t('sync.waiting')}
            message={t('sync.pendingWrites', { count: pendingWriteCount })}
        />
    );
}
