import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getVoiceName } from '@/components/voice/getVoiceName';
import { VoicePickerSheet } from '@/components/voice/VoicePickerSheet';
import { findNewestClonedVoice } from '@/domain/account/clonedVoice';
import { hasVoiceCloning } from '@/domain/account/tiers';
import type { User } from '@/domain/records';
import { useAccountActions, useTier } from '@/hooks/account/useUser';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useStoreSubscription } from '@/hooks/billing/useStoreSubscription';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useVoices } from '@/hooks/voice/useVoices';

export function SubscriptionSection({ user }: { user: User }): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const subscription = useStoreSubscription();
    return (
        <ListCard>
            <ListRow
                hasChevron
                icon={Sparkles}
                tone="warning"
                title={t('settings.subscription')}
                value={t(`paywall.tiers.${user.tier}`)}
                onPress={() => openPaywall({ reason: 'manage' })}
            />
            {subscription && (
                <ListRow
                    role="link"
                    icon={CreditCard}
                    tone="warning"
                    title={t('paywall.actions.manage', { store: subscription.storeName })}
                    description={subscription.isInGracePeriod ? t('paywall.gracePeriod.title') : undefined}
                    trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
                    onPress={subscription.openStorePage}
                />
            )}
            <DefaultVoiceRow voiceId={user.defaultVoiceId} />
            <ClonedVoiceRow />
        </ListCard>
    );
}

function DefaultVoiceRow({ voiceId }: { voiceId: string }): ReactElement {
    const { t } = useTranslation();
    const showError = useShowError();
    const { updateAccount } = useAccountActions();
    const voice = useVoices().find(({ id }) => id === voiceId);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            <ListRow
                hasChevron
                icon={AudioLines}
                tone="story"
                title={t('settings.defaultVoice')}
                value={getVoiceName(voice, t)}
                onPress={() => setIsPickerOpen(true)}
            />
            <VoicePickerSheet
                isStockOnly={voice?.kind !== 'cloned'}
                isOpen={isPickerOpen}
                selectedVoiceId={voiceId}
                onSelect={(defaultVoiceId) => updateAccount({ defaultVoiceId }).catch(showError)}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}

function ClonedVoiceRow(): ReactElement {
    const { t } = useTranslation();
    const isUnlocked = hasVoiceCloning(useTier());
    const state = findNewestClonedVoice(useVoices())?.state ?? 'none';
    return (
        <ListRow
            hasChevron={isUnlocked}
            icon={Mic}
            tone="story"
            title={t('voice.title')}
            value={isUnlocked ? t(`voice.states.${state}`) : undefined}
            trailing={!isUnlocked && <Badge icon={Lock} label={t('voice.lockedBadge')} />}
            onPress={() => router.navigate('/voice')}
        />
    );
}
