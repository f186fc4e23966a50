import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackScreenOptions } from '@/components/shell/useStackScreenOptions';
import { useSession } from '@/hooks/useSession';
import { useUser } from '@/hooks/useUser';
import { InterfaceProvider } from '@/providers/InterfaceProvider';

export default function RootLayout(): ReactElement {
    const screenOptions = useStackScreenOptions();
    const isSignedIn = useSession().status === 'signed_in';
    const hasAcceptedDisclaimer = useUser()?.hasAcceptedDisclaimer ?? false;

    return (
        <InterfaceProvider>
            <Stack screenOptions={screenOptions}>
                <Stack.Protected guard={isSignedIn && hasAcceptedDisclaimer}>
                    <Stack.Screen name="(creator)" />
                </Stack.Protected>
                <Stack.Protected guard={isSignedIn && !hasAcceptedDisclaimer}>
                    <Stack.Screen name="consent" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(auth)" />
                </Stack.Protected>
            </Stack>
        </InterfaceProvider>
    );
}
