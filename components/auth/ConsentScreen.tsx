import type { LucideIcon } from 'lucide-react-native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/shell/Wordmark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/theme';
import { useAccountActions, useUser } from '@/hooks/account/useUser';
import { useShowError } from '@/hooks/ui/useErrorMessage';

export function ConsentScreen(): ReactElement {
    const { t } = useTranslation();
    const user = useUser();
    const { updateAccount } = useAccountActions();
    const showError = useShowError();

    function submitConsent(hasAiConsent: boolean): void {
        updateAccount({ hasAcceptedDisclaimer: true, hasAiConsent }).catch(showError);
    }

    return (
        <Screen>
            <ScreenScrollView className="pt-3 tablet:justify-center">
                <Wordmark />
                <View className="gap-1 pt-2">
                    <Text variant="display">{t('auth.consent.title')}</Text>
                    <Text className="text-muted">{t('auth.consent.message')}</Text>
                </View>
                <NoticeCard icon={HeartHandshake} tone="success" title={t('auth.consent.disclaimerTitle')}>
                    <Text>{t('auth.consent.disclaimer')}</Text>
                </NoticeCard>
                <NoticeCard icon={Sparkles} tone="story" title={t('auth.consent.aiTitle')}>
                    <Text>{t('auth.consent.aiMessage', { provider: user?.aiProviderName })}</Text>
                    <Text variant="secondary">{t('auth.consent.aiOptional')}</Text>
                </NoticeCard>
            </ScreenScrollView>
            <ScreenFooter className="short:flex-row">
                <Button
                    label={t('auth.consent.accept')}
                    onPress={() => submitConsent(true)}
                    className="short:flex-1"
                />
                <Button
                    variant="secondary"
                    label={t('auth.consent.decline')}
                    onPress={() => submitConsent(false)}
                    className="short:flex-1"
                />
            </ScreenFooter>
        </Screen>
    );
}

function NoticeCard({
    icon,
    tone,
    title,
    children,
}: PropsWithChildren<{ icon: LucideIcon; tone: Tone; title: string }>): ReactElement {
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile icon={icon} tone={tone} />
                <Text variant="heading" role="heading" className="flex-1">
                    {title}
                </Text>
            </View>
            {children}
        </Card>
    );
}
