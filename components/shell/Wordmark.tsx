import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { LOGO } from '@/constants/artwork';

export function Wordmark(): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2.5">
            <Image source={LOGO} accessibilityLabel="" style={{ width: 40, height: 40 }} />
            <Text variant="title" className="text-2xl">
                {t('common.appName')}
            </Text>
        </View>
    );
}
