import '@/global.css';

import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';

import { CrashScreen } from '@/components/feedback/CrashScreen';
import type { Adapters } from '@/domain/adapters';
import { i18n } from '@/locales/i18n';

import { DataProvider } from './DataProvider';
import { routeContext } from './routeContext';

void preventAutoHideAsync();

interface AppRootProps {
    adapters: Adapters;
    apiBaseUrl: string;
}

export function AppRoot({ adapters, apiBaseUrl }: AppRootProps): ReactElement {
    const [areFontsLoaded, fontError] = useFonts({
        Fraunces_600SemiBold,
        Lexend_400Regular,
        Lexend_500Medium,
        Lexend_600SemiBold,
    });
    return (
        <I18nextProvider i18n={i18n}>
            <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => adapters.crashReporter.recordError(error)}
            >
                <DataProvider adapters={adapters} apiBaseUrl={apiBaseUrl}>
                    {(areFontsLoaded || fontError) && <Routes />}
                </DataProvider>
            </ErrorBoundary>
        </I18nextProvider>
    );
}

function Routes(): ReactElement {
    useEffect(() => {
        hideSplashScreen();
    }, []);
    return <ExpoRoot context={routeContext} />;
}
