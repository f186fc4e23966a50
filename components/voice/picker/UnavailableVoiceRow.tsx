import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Voice } from '@/domain/records';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useConfirmation } from '@/hooks/ui/useConfirmation';

interface UnavailableVoiceRowProps {
    state: 'locked' | Exclude<Voice['state'], 'ready'>;
    /** Called before the Paywall or Voice setup opens. */
    onNavigate: () => unknown;
}

function openVoiceSetup(): void {
    router.navigate('/voice');
}

/** The cloned voice while it cannot be selected. It leads to the screen that makes it available. */
export function UnavailableVoiceRow({ state, onNavigate }: UnavailableVoiceRowProps): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const requestConfirmation = useConfirmation();
    const isLocked = state === 'locked';

    async function offerUpgrade(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('voicePicker.upgradeTitle'),
            message: t('voicePicker.upgradeMessage'),
            confirmLabel: t('voicePicker.seePlans'),
            cancelLabel: t('voicePicker.notNow'),
        });
        if (!isConfirmed) return;
        onNavigate();
        openPaywall({ reason: 'voice', onPurchased: openVoiceSetup });
    }

    function startSetup(): void {
        onNavigate();
        openVoiceSetup();
    }

    return (
        <ListRow
            icon={Mic}
            tone={isLocked ? 'muted' : 'story'}
            title={t('voicePicker.ownVoice')}
            description={t(`voicePicker.ownVoiceState.${state}`)}
            trailing={isLocked && <Icon icon={Lock} color="muted" size={22} />}
            hasChevron={!isLocked}
            onPress={isLocked ? offerUpgrade : startSetup}
        />
    );
}
