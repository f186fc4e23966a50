import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useReminderProfileIds } from '@/hooks/account/useReminders';
import { usePlayerPin } from '@/hooks/player/usePlayerPin';

import { AppearanceRow } from './AppearanceRow';

export function PreferencesSection(): ReactElement {
    const { t } = useTranslation();
    const hasReminders = useReminderProfileIds().length > 0;
    const { hasPin } = usePlayerPin();
    return (
        <ListCard>
            <ListRow
                hasChevron
                icon={Bell}
                tone="accent"
                title={t('settings.notifications.title')}
                value={t(hasReminders ? 'settings.on' : 'settings.off')}
                onPress={() => router.navigate('/settings/notifications')}
            />
            <AppearanceRow />
            <ListRow
                hasChevron
                icon={KeyRound}
                tone="success"
                title={t('settings.pin.title')}
                value={t(hasPin ? 'settings.on' : 'settings.off')}
                onPress={() => router.navigate('/settings/pin')}
            />
            <ListRow
                hasChevron
                icon={ShieldCheck}
                tone="success"
                title={t('settings.privacy.title')}
                onPress={() => router.navigate('/settings/privacy')}
            />
        </ListCard>
    );
}
