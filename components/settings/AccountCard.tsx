import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { User } from '@/domain/records';

export function AccountCard({ user }: { user: User }): ReactElement {
    const [initial] = Array.from(user.displayName.toUpperCase());
    return (
        <Touchable onPress={() => router.navigate('/settings/account')}>
            <Card className="flex-row items-center gap-3">
                <View aria-hidden className="size-13 items-center justify-center rounded-full bg-accent-soft">
                    <Text variant="heading" maxFontSizeMultiplier={1.4} className="text-accent">
                        {initial}
                    </Text>
                </View>
                <View className="flex-1">
                    <Text variant="heading" numberOfLines={2}>
                        {user.displayName}
                    </Text>
                    <Text variant="secondary" numberOfLines={1}>
                        {user.email}
                    </Text>
                </View>
                <Icon icon={ChevronRight} color="muted" />
            </Card>
        </Touchable>
    );
}
