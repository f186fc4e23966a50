import CreditCard from 'lucide-react-native/icons/credit-card';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListCard } from '@/components/ui/ListCard';
import { useStoreSubscription } from '@/hooks/billing/useStoreSubscription';

import { SettingsIntro } from './SettingsIntro';

export function DeletionConsequences(): ReactElement {
    const { t } = useTranslation();
    const subscription = useStoreSubscription();
    return (
        <>
            <SettingsIntro title={t('account.deletion.heading')} message={t('account.deletion.message')} />
            {subscription && (
                <Banner
                    tone="warning"
                    icon={CreditCard}
                    title={t('account.deletion.billingTitle')}
                    message={t('account.deletion.billingMessage', { store: subscription.storeName })}
                    action={{
                        label: t('account.deletion.manageSubscription'),
                        onPress: subscription.openStorePage,
                    }}
                />
            )}
            <ListCard>
                <InfoRow
                    icon={LogOut}
                    tone="muted"
                    title={t('account.deletion.accessTitle')}
                    message={t('account.deletion.accessMessage')}
                />
                <InfoRow
                    icon={Trash2}
                    tone="danger"
                    title={t('account.deletion.dataTitle')}
                    message={t('account.deletion.dataMessage')}
                />
            </ListCard>
        </>
    );
}
