import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { BillingStore } from '@/domain/account/billing';
import type { ApiSchemas } from '@/domain/records';
import { useUser } from '@/hooks/account/useUser';
import { useShowError } from '@/hooks/ui/useErrorMessage';

const SUBSCRIPTION_PAGE_URLS: Record<BillingStore, string> = {
    app_store: 'https://apps.apple.com/account/subscriptions',
    google_play: 'https://play.google.com/store/account/subscriptions',
};

type StoreSubscription = ApiSchemas['Subscription'] & { storeName: string; openStorePage: () => void };

/** Returns null when the account has no subscription. */
export function useStoreSubscription(): StoreSubscription | null {
    const { t } = useTranslation();
    const showError = useShowError();
    const subscription = useUser()?.subscription;
    if (!subscription) return null;
    return {
        ...subscription,
        storeName: t(`paywall.stores.${subscription.billingStore}`),
        openStorePage() {
            openURL(SUBSCRIPTION_PAGE_URLS[subscription.billingStore]).catch(showError);
        },
    };
}
