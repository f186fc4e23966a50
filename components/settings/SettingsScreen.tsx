import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { StackHeader } from '@/components/shell/Header';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUser } from '@/hooks/account/useUser';

import { AccountCard } from './AccountCard';
import { PreferencesSection } from './PreferencesSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactElement | null {
    const { t } = useTranslation();
    const user = useUser();
    const signOut = useSignOut();
    if (!user) return null;

    return (
        <Screen>
            <StackHeader title={t('settings.title')}>
                <ConnectionBanner />
            </StackHeader>
            <ScreenScrollView hasBottomInset className="gap-3.5">
                <AccountCard user={user} />
                <SubscriptionSection user={user} />
                <PreferencesSection />
                <Banner tone="muted" icon={Info} message={t('auth.consent.disclaimer')} />
                <ListCard>
                    <ListRow icon={LogOut} title={t('shell.signOut')} onPress={signOut} />
                    <ListRow
                        icon={Trash2}
                        tone="danger"
                        title={t('account.deletion.title')}
                        onPress={() => router.navigate('/settings/delete-account')}
                    />
                </ListCard>
                <Text variant="caption" className="text-center">
                    {t('settings.version', { version: Constants.expoConfig?.version })}
                </Text>
            </ScreenScrollView>
        </Screen>
    );
}
