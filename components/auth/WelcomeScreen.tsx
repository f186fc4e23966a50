import { clamp } from 'es-toolkit/math';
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

const TEXT_AND_BUTTONS_HEIGHT = 480;

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const pictureHeight = Math.min(width * 0.6, clamp(height - TEXT_AND_BUTTONS_HEIGHT, 140, 400));
    return (
        <Screen>
            <ScreenScrollView className="gap-3 pt-3 narrow:pb-0 short:pb-0">
                <Wordmark />
                <SessionEndedBanner />
                <View className="grow gap-3 short:flex-row-reverse short:items-center">
                    <View className="grow items-center justify-center py-2 narrow:py-0">
                        <SceneFan height={pictureHeight} />
                    </View>
                    <View className="gap-3 narrow:gap-2 short:w-3/5">
                        <Text variant="display" className="min-[380px]:text-[34px]">
                            {t('auth.welcome.title')}
                        </Text>
                        <Text className="text-muted narrow:text-sm">{t('auth.welcome.message')}</Text>
                    </View>
                </View>
            </ScreenScrollView>
            <ScreenFooter>
                <View className="gap-3 short:flex-row">
                    <Button
                        label={t('auth.createAccount')}
                        onPress={() => router.navigate('/register')}
                        className="short:flex-1"
                    />
                    <Button
                        variant="secondary"
                        label={t('auth.signIn')}
                        onPress={() => router.navigate('/sign-in')}
                        className="short:flex-1"
                    />
                </View>
                <Text variant="caption" className="text-center">
                    {t('auth.welcome.websiteAccount')}
                </Text>
            </ScreenFooter>
        </Screen>
    );
}
