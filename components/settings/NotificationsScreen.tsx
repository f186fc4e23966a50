import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PermissionBanner } from '@/components/feedback/PermissionBanner';
import { Avatar } from '@/components/media/Avatar';
import { StackHeader } from '@/components/shell/Header';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useReminderProfileIds, useReminderSettings } from '@/hooks/account/useReminders';
import { useProfiles } from '@/hooks/profiles/useProfiles';

import { ReminderPreview } from './ReminderPreview';
import { SettingsIntro } from './SettingsIntro';

export function NotificationsScreen(): ReactElement {
    const { t } = useTranslation();
    const profiles = useProfiles();
    const reminderProfileIds = useReminderProfileIds();
    const { isPermissionDenied, setHasReminders } = useReminderSettings();

    return (
        <Screen>
            <StackHeader title={t('settings.notifications.title')} />
            <ScreenScrollView hasBottomInset>
                <SettingsIntro
                    title={t('settings.notifications.heading')}
                    message={t('settings.notifications.message')}
                />
                {isPermissionDenied ? <PermissionBanner kind="notifications" /> : <ReminderPreview />}
                <View className="gap-2">
                    <Text variant="fieldLabel" role="heading">
                        {t('settings.notifications.profiles')}
                    </Text>
                    <ListCard>
                        {profiles.map(({ id, name, photoKey }) => (
                            <SwitchRow
                                key={id}
                                leading={<Avatar mediaKey={photoKey} />}
                                title={name}
                                isSelected={reminderProfileIds.includes(id)}
                                onChange={(isSelected) => setHasReminders(id, isSelected)}
                            />
                        ))}
                        {profiles.length === 0 && (
                            <ListRow
                                hasChevron
                                icon={Plus}
                                tone="accent"
                                title={t('shell.noProfile.action')}
                                description={t('settings.notifications.noProfile')}
                                onPress={() => router.navigate('/profiles/new')}
                            />
                        )}
                    </ListCard>
                </View>
            </ScreenScrollView>
        </Screen>
    );
}
