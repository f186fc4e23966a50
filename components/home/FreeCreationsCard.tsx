import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import limits from '@/generated/limits.json';
import { useFreeCreationsLeft } from '@/hooks/account/useUser';

export function FreeCreationsCard(): ReactElement | null {
    const { t } = useTranslation();
    const freeCreationsLeft = useFreeCreationsLeft();
    if (freeCreationsLeft === null) return null;
    return (
        <Card className="flex-row items-center gap-3 py-3">
            <IconTile icon={Sparkles} tone="warning" />
            <View className="flex-1">
                <Text variant="label">{t('home.freeCreations')}</Text>
                <Text variant="secondary">
                    {t('home.freeCreationsLeft', {
                        count: freeCreationsLeft,
                        total: limits.freeCreationCount,
                    })}
                </Text>
            </View>
        </Card>
    );
}
