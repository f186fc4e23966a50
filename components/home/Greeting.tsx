import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '@/components/format/formatPlanDate';
import { Text } from '@/components/ui/Text';
import { getDayPeriod } from '@/domain/plan/dayPeriod';
import { useUser } from '@/hooks/account/useUser';
import { useToday } from '@/hooks/plan/useToday';

export function Greeting({ isNewAccount = false }: { isNewAccount?: boolean }): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const user = useUser();
    const greeting = isNewAccount ? 'welcome' : getDayPeriod(new Date());
    return (
        <View>
            <Text variant="secondary">{formatPlanDate(today)}</Text>
            <Text variant="display">{t(`home.greeting.${greeting}`, { name: user?.displayName })}</Text>
        </View>
    );
}
