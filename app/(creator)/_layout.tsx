import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackScreenOptions } from '@/components/shell/useStackScreenOptions';

export const unstable_settings = { anchor: '(drawer)' };

export default function CreatorLayout(): ReactElement {
    return (
        <Stack screenOptions={useStackScreenOptions()}>
            <Stack.Screen name="(drawer)" />
            <Stack.Screen name="paywall" options={{ presentation: 'fullScreenModal' }} />
        </Stack>
    );
}
