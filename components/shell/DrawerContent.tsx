import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { router, type Href } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/media/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useProfiles } from '@/hooks/profiles/useProfiles';

import { Wordmark } from './Wordmark';

export function DrawerContent({ navigation }: DrawerContentComponentProps): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const { top, bottom, left } = useSafeAreaInsets();
    const isClosed = useDrawerStatus() === 'closed';
    const profiles = useProfiles();
    const signOut = useSignOut();

    function openScreen(href: Href): void {
        navigation.closeDrawer();
        router.navigate(href);
    }

    function openSubscription(): void {
        navigation.closeDrawer();
        openPaywall({ reason: 'manage' });
    }

    return (
        <View
            aria-hidden={isClosed}
            className="flex-1"
            style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
        >
            <ScrollView contentContainerClassName="grow px-5 py-3">
                <Wordmark />
                <Text variant="fieldLabel" role="heading" className="pt-6 pb-1">
                    {t('shell.profiles')}
                </Text>
                {profiles.map(({ id, name, photoKey }) => (
                    <ListRow
                        key={id}
                        hasChevron
                        aria-label={t('shell.editProfile', { name })}
                        leading={<Avatar mediaKey={photoKey} />}
                        title={name}
                        onPress={() => openScreen(`/profiles/${id}`)}
                    />
                ))}
                <ListRow
                    icon={Plus}
                    tone="accent"
                    title={t('shell.addProfile')}
                    onPress={() => openScreen('/profiles/new')}
                />
                <View className="my-2 border-t border-border" />
                <ListRow
                    icon={Mic}
                    tone="story"
                    title={t('voice.title')}
                    onPress={() => openScreen('/voice')}
                />
                <ListRow
                    icon={Sparkles}
                    tone="warning"
                    title={t('settings.subscription')}
                    onPress={openSubscription}
                />
                <ListRow
                    icon={Settings}
                    title={t('settings.title')}
                    onPress={() => openScreen('/settings')}
                />
                <ListRow icon={LogOut} title={t('shell.signOut')} onPress={signOut} className="mt-auto" />
            </ScrollView>
        </View>
    );
}
