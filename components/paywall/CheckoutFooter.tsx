import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/shell/LegalLinks';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getTierAction } from '@/domain/account/billing';
import type { Tier, User } from '@/domain/records';
import type { Checkout, Offers } from '@/hooks/billing/useBilling';
import { useStoreSubscription } from '@/hooks/billing/useStoreSubscription';
import { useConnection } from '@/hooks/sync/useSyncStatus';

import { CheckoutNotice } from './CheckoutNotice';

interface CheckoutFooterProps extends Offers {
    user: User;
    selectedTier: Tier;
    checkout: Checkout;
}

export function CheckoutFooter({
    user,
    selectedTier,
    checkout,
    offers,
    isLoading,
    reloadOffers,
}: CheckoutFooterProps): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const subscription = useStoreSubscription();
    const isOffline = useConnection() === 'offline';
    const { outcome, pendingRequestType, sendRequest } = checkout;

    const action = getTierAction(user, selectedTier, offers[0]?.billingStore);
    const offer = offers.find(({ tier }) => tier === selectedTier);
    const isPurchase = action === 'subscribe' || action === 'upgrade' || action === 'downgrade';
    const isOfferMissing = isPurchase && !offer && !isLoading;
    const hasTerms = !isPurchase || offer !== undefined;
    const names = { tier: t(`paywall.tiers.${selectedTier}`), store: subscription?.storeName };

    function getButtonProps(): ButtonProps {
        if (outcome === 'paid' || pendingRequestType === 'recover') {
            return {
                label: t('common.retry'),
                isBusy: pendingRequestType !== null,
                onPress: () => sendRequest({ type: 'recover' }),
            };
        }
        const label = t(`paywall.actions.${action}`, names);
        if (!isPurchase) return { label, onPress: subscription?.openStorePage ?? navigateBack };
        if (outcome === 'pending' || outcome === 'scheduled')
            return { label: t('common.done'), onPress: navigateBack };
        if (isOfferMissing) return { label: t('common.retry'), onPress: reloadOffers };
        return {
            label,
            isBusy: isLoading || pendingRequestType === 'purchase',
            isDisabled: isOffline || pendingRequestType !== null,
            onPress: () => offer && sendRequest({ type: 'purchase', tier: offer.tier }),
        };
    }

    return (
        <ScreenFooter className="pb-0">
            <CheckoutNotice checkout={checkout} isOffline={isOffline} isOfferMissing={isOfferMissing} />
            <View className="gap-3 short:flex-row-reverse short:items-start">
                <Button {...getButtonProps()} className="short:mb-3 short:flex-1" />
                <View className="short:flex-1 short:pt-1.5">
                    {hasTerms && (
                        <Text variant="caption" className="-mb-2 text-center">
                            {t(`paywall.terms.${action}`, { ...names, price: offer?.price })}
                        </Text>
                    )}
                    <LegalLinks />
                </View>
            </View>
        </ScreenFooter>
    );
}
