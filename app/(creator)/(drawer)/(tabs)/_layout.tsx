import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/TabBar';

export default function TabLayout(): ReactElement {
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
        </Tabs>
    );
}
