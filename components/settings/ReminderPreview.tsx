import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { LOGO } from '@/constants/artwork';

/** Shows the exact words that a reminder puts on the lock screen. */
export function ReminderPreview(): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="gap-3 rounded-3xl bg-accent-soft p-4">
            <Card className="flex-row items-center gap-3 rounded-2xl p-3">
                <Image source={LOGO} accessibilityLabel="" style={{ width: 40, height: 40 }} />
                <View className="flex-1">
                    <Text className="font-semibold text-sm">{t('settings.reminder.title')}</Text>
                    <Text variant="caption">{t('settings.reminder.body')}</Text>
                </View>
            </Card>
            <Text variant="caption" className="px-1 text-accent">
                {t('settings.notifications.previewCaption')}
            </Text>
        </View>
    );
}
