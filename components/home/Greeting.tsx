import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
            <Text variant="secondary">{format(parseISO(today), 'EEEE, d MMMM')}</Text>
            <Text variant="display">{t(`home.greeting.${greeting}`, { name: user?.displayName })}</Text>
        </View>
    );
}
