import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanners } from '@/components/sync/SyncBanners';
import { IconButton } from '@/components/ui/IconButton';

import { Header } from './Header';
import { ProfileSwitcher } from './ProfileSwitcher';
import type { AllProfilesOption } from './ProfileSwitcherSheet';

interface TabHeaderProps {
    title: string;
    /** An icon button, shown before the profile chip. */
    action?: ReactNode;
    allProfilesOption?: AllProfilesOption;
}

export function TabHeader({ title, action, allProfilesOption }: TabHeaderProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());
    return (
        <Header
            title={title}
            leading={<IconButton icon={Menu} accessibilityLabel={t('shell.openMenu')} onPress={openDrawer} />}
            trailing={
                <>
                    {action}
                    <ProfileSwitcher allProfilesOption={allProfilesOption} />
                </>
            }
        >
            <SyncBanners />
        </Header>
    );
}
