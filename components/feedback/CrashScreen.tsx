import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { EmptyState } from './EmptyState';
import { SceneFan } from './SceneFan';

/**
 * Replaces the whole app, so it uses no provider except i18next. The retry starts from the persisted
 * state, as a launch does, and therefore returns to Player mode if that was active.
 */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();

    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <ScrollView
            className="flex-1 bg-background"
            contentContainerClassName="grow items-center justify-center gap-6 px-5 py-16"
        >
            <EmptyState
                picture={<SceneFan />}
                title={t('account.crash.title')}
                message={t('account.crash.message')}
                className="gap-6"
            />
            <Touchable
                onPress={() => resetErrorBoundary()}
                className="min-h-14 w-full max-w-md items-center justify-center rounded-full bg-accent px-5"
            >
                <Text variant="heading" className="text-accent-foreground">
                    {t('account.crash.retry')}
                </Text>
            </Touchable>
        </ScrollView>
    );
}
