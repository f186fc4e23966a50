import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useIsStorageFull } from '@/hooks/sync/useSyncStatus';

import { ConflictBanner } from './ConflictBanner';
import { ConnectionBanner } from './ConnectionBanner';
import { FailedWritesBanner } from './FailedWritesBanner';

export function SyncBanners(): ReactElement {
    const { t } = useTranslation();
    const isStorageFull = useIsStorageFull();
    return (
        <>
            <ConnectionBanner />
            {isStorageFull && (
                <Banner
                    tone="danger"
                    icon={HardDrive}
                    title={t('sync.storageFullTitle')}
                    message={t('sync.storageFullMessage')}
                />
            )}
            <FailedWritesBanner />
            <ConflictBanner />
        </>
    );
}
