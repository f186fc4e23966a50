import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerContent } from '@/components/shell/DrawerContent';
import { useThemeColor } from '@/components/ui/theme';

export default function DrawerLayout(): ReactElement {
    const { t } = useTranslation();
    const overlayColor = useThemeColor('backdrop');
    return (
        <Drawer
            drawerContent={(props) => <DrawerContent {...props} />}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                overlayColor,
                overlayAccessibilityLabel: t('shell.closeMenu'),
            }}
        />
    );
}
