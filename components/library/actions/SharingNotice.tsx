import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { Creation } from '@/domain/records';

interface SharingNoticeProps {
    creation: Creation;
    isOffline: boolean;
    hasPendingWrite: boolean;
}

/** Says why `creation` cannot be shared or printed now, or that an earlier version would be. */
export function SharingNotice({
    creation,
    isOffline,
    hasPendingWrite,
}: SharingNoticeProps): ReactElement | null {
    const { t } = useTranslation();
    if (!creation.approvedContent) {
        return <Banner tone="muted" icon={Info} message={t('library.actions.notApproved')} />;
    }
    if (isOffline) {
        return <Banner tone="warning" icon={CloudOff} message={t('library.actions.offline')} />;
    }
    if (hasPendingWrite) {
        return <Banner tone="muted" icon={Info} message={t('library.actions.pendingWrites')} />;
    }
    if (creation.status !== 'approved') {
        return <Banner tone="muted" icon={Info} message={t('library.actions.earlierVersion')} />;
    }
    return null;
}
