import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackScreenOptions } from '@/components/shell/useStackScreenOptions';
import { useReminderDelivery } from '@/hooks/account/useReminderDelivery';
import { useSession } from '@/hooks/account/useSession';
import { useUser } from '@/hooks/account/useUser';
import { useIsPlayerModeActive, useReturnFromPlayerMode } from '@/hooks/player/usePlayerMode';
import { InterfaceProvider } from '@/providers/InterfaceProvider';

export default function RootLayout(): ReactElement {
    const screenOptions = useStackScreenOptions();
    const isSignedIn = useSession().status === 'signed_in';
    const hasAcceptedDisclaimer = useUser()?.hasAcceptedDisclaimer ?? false;
    const isPlayerModeActive = useIsPlayerModeActive();
    useReturnFromPlayerMode();
    useReminderDelivery();

    return (
        <InterfaceProvider>
            <Stack screenOptions={screenOptions}>
                <Stack.Protected guard={isPlayerModeActive}>
                    <Stack.Screen name="player" options={{ gestureEnabled: false }} />
                </Stack.Protected>
                {/* Every other root route must be listed here, or a link could open it in Player mode. */}
                <Stack.Protected guard={!isPlayerModeActive}>
                    <Stack.Protected guard={isSignedIn && hasAcceptedDisclaimer}>
                        <Stack.Screen name="(creator)" />
                    </Stack.Protected>
                    <Stack.Protected guard={isSignedIn && !hasAcceptedDisclaimer}>
                        <Stack.Screen name="consent" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isSignedIn}>
                        <Stack.Screen name="(auth)" />
                    </Stack.Protected>
                    <Stack.Screen name="s/[token]" />
                    <Stack.Screen name="+not-found" />
                    <Stack.Screen name="_sitemap" />
                </Stack.Protected>
            </Stack>
        </InterfaceProvider>
    );
}
