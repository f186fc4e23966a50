import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreation } from '@/components/creations/openCreation';
import { Banner } from '@/components/feedback/Banner';
import { useConflictNotices } from '@/hooks/sync/useConflictNotices';

/** Announces one conflict copy at a time, until the creator opens it. */
export function ConflictBanner(): ReactElement | null {
    const { t } = useTranslation();
    const [notice] = useConflictNotices();
    if (!notice) return null;

    const openCopy = (): void => {
        notice.dismiss();
        openCreation(notice.copy);
    };

    return (
        <Banner
            tone="story"
            icon={Copy}
            title={t('sync.conflictTitle')}
            message={t('sync.conflictMessage', { title: notice.copy.title })}
            action={{ label: t('sync.openCopy'), onPress: openCopy }}
        />
    );
}
