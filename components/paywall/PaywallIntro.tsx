import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Text } from '@/components/ui/Text';
import { SCENES, type SceneName } from '@/constants/artwork';
import limits from '@/generated/limits.json';
import { useTier } from '@/hooks/account/useUser';
import { useStoreSubscription } from '@/hooks/billing/useStoreSubscription';
import type { PaywallReason } from '@/stores/paywallStore';

const SCENE_NAMES: SceneName[] = ['dentist', 'park', 'pool'];

/** In a lower window, the pictures and the large title would push the prices out of view. */
const FULL_LAYOUT_MIN_HEIGHT = 700;

export function PaywallIntro({ reason }: { reason: PaywallReason }): ReactElement {
    const { t } = useTranslation();
    const { height, fontScale } = useWindowDimensions();
    const isCompact = height / fontScale < FULL_LAYOUT_MIN_HEIGHT;
    const tier = useTier();
    const subscription = useStoreSubscription();

    const message =
        reason === 'manage' && subscription && !subscription.isInGracePeriod
            ? t('paywall.message.subscribed', {
                  tier: t(`paywall.tiers.${tier}`),
                  date: format(subscription.expiresAt, 'd MMMM'),
              })
            : t(`paywall.message.${reason}`, limits);

    return (
        <>
            {!isCompact && (
                <View aria-hidden className="flex-row gap-2.5">
                    {SCENE_NAMES.map((name) => (
                        <Image
                            key={name}
                            source={SCENES[name]}
                            accessibilityLabel=""
                            style={styles.picture}
                        />
                    ))}
                </View>
            )}
            <View className="gap-2">
                <Text variant={isCompact ? 'title' : 'display'}>{t(`paywall.title.${reason}`)}</Text>
                <Text variant={isCompact ? 'secondary' : 'body'} className="text-muted">
                    {message}
                </Text>
            </View>
            {subscription?.isInGracePeriod && (
                <Banner
                    tone="warning"
                    icon={CreditCard}
                    title={t('paywall.gracePeriod.title')}
                    message={t('paywall.gracePeriod.message', { store: subscription.storeName })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ picture: { flex: 1, aspectRatio: 0.95, borderRadius: 22 } });
