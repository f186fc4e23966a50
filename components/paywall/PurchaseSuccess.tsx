import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { StackHeader } from '@/components/shell/Header';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import type { PaidTier } from '@/domain/account/billing';

export function PurchaseSuccess({ tier }: { tier: PaidTier }): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const title = t('paywall.success.title', { tier: t(`paywall.tiers.${tier}`) });

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return (
        <Screen>
            <StackHeader dismissal="close" />
            <ScreenScrollView>
                <EmptyState
                    className="grow"
                    picture={
                        <View className="items-center gap-7">
                            <SceneFan scenes={['dentist', 'park', 'pool']} height={176} />
                            <Badge
                                tone="success"
                                icon={Check}
                                label={t('paywall.success.badge')}
                                className="self-center"
                            />
                        </View>
                    }
                    title={title}
                    message={t(`paywall.success.${tier}`)}
                />
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t('paywall.success.continue')} onPress={navigateBack} />
            </ScreenFooter>
        </Screen>
    );
}
