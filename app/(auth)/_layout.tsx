import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackScreenOptions } from '@/components/shell/useStackScreenOptions';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactElement {
    return (
        <Stack screenOptions={useStackScreenOptions()}>
            <Stack.Screen name="welcome" />
        </Stack>
    );
}
