import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SceneFan } from '@/components/feedback/SceneFan';
import { Wordmark } from '@/components/shell/Wordmark';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { SessionEndedBanner } from './SessionEndedBanner';

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    return (
        <Screen>
            <ScreenScrollView className="gap-3 pt-3">
                <Wordmark />
                <SessionEndedBanner />
                <View className="grow items-center justify-center py-2">
                    <SceneFan height={Math.min(width * 0.6, height * 0.3)} />
                </View>
                <Text variant="display" className="min-[380px]:text-[34px]">
                    {t('auth.welcome.title')}
                </Text>
                <Text className="text-muted">{t('auth.welcome.message')}</Text>
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t('auth.createAccount')} onPress={() => router.navigate('/register')} />
                <Button
                    variant="secondary"
                    label={t('auth.signIn')}
                    onPress={() => router.navigate('/sign-in')}
                />
                <Text variant="caption" className="text-center">
                    {t('auth.welcome.websiteAccount')}
                </Text>
            </ScreenFooter>
        </Screen>
    );
}
