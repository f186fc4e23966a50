import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useSession } from '@/hooks/account/useSession';

/** Explains a sign-out that the user did not ask for. */
export function SessionEndedBanner(): ReactElement | null {
    const { t } = useTranslation();
    const { status, wasAccountDeleted } = useSession();
    if (wasAccountDeleted) return <Banner tone="accent" icon={Info} message={t('errors.account_deleted')} />;
    if (status !== 'expired') return null;
    return (
        <Banner
            tone="accent"
            icon={Info}
            title={t('auth.signInForm.sessionExpiredTitle')}
            message={t('auth.signInForm.sessionExpiredMessage')}
        />
    );
}
