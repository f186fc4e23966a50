import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function SettingsIntro({ title, message }: { title: string; message: string }): ReactElement {
    return (
        <View className="gap-2">
            <Text variant="display">{title}</Text>
            <Text className="text-muted">{message}</Text>
        </View>
    );
}
