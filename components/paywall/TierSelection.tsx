import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { StackHeader } from '@/components/shell/Header';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TIERS } from '@/domain/account/billing';
import type { Tier, User } from '@/domain/records';
import { useCheckout, useOffers } from '@/hooks/billing/useBilling';
import type { PaywallReason } from '@/stores/paywallStore';

import { CheckoutFooter } from './CheckoutFooter';
import { PaywallIntro } from './PaywallIntro';
import { TierOption } from './TierOption';

const COLUMN_LAYOUT_MIN_WIDTH = 640;

interface TierSelectionProps {
    user: User;
    reason: PaywallReason;
    suggestedTier: Tier;
}

export function TierSelection({ user, reason, suggestedTier }: TierSelectionProps): ReactElement {
    const { t } = useTranslation();
    const [selectedTier, setSelectedTier] = useState(suggestedTier);
    const { width, height, fontScale } = useWindowDimensions();
    const hasColumns = width > height && width / fontScale >= COLUMN_LAYOUT_MIN_WIDTH;
    const offerState = useOffers();
    const checkout = useCheckout(user);
    const isBusy = checkout.pendingRequestType !== null;

    return (
        <Screen>
            <StackHeader
                dismissal="close"
                trailing={
                    <Button
                        variant="ghost"
                        size="small"
                        label={t('paywall.restore')}
                        isBusy={checkout.pendingRequestType === 'restore'}
                        isDisabled={isBusy}
                        onPress={() => checkout.sendRequest({ type: 'restore' })}
                        className="-mr-4 shrink"
                    />
                }
            />
            <ScreenScrollView className="pb-2 tablet:justify-center">
                <PaywallIntro reason={reason} />
                <View
                    role="radiogroup"
                    aria-label={t('paywall.plans')}
                    className={cn('gap-2.5', hasColumns && 'flex-row')}
                >
                    {TIERS.map((tier) => (
                        <TierOption
                            key={tier}
                            tier={tier}
                            price={offerState.offers.find((offer) => offer.tier === tier)?.price}
                            isPriceLoading={offerState.isLoading && tier !== 'free'}
                            isCurrent={tier === user.tier}
                            isSelected={tier === selectedTier}
                            isDisabled={isBusy}
                            onSelect={setSelectedTier}
                            className={cn(hasColumns && 'flex-1')}
                        />
                    ))}
                </View>
            </ScreenScrollView>
            <CheckoutFooter user={user} selectedTier={selectedTier} checkout={checkout} {...offerState} />
        </Screen>
    );
}
