import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import type { Voice } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';

import { DeleteVoiceRow } from './DeleteVoiceRow';
import { VoiceCard } from './VoiceCard';

const STEPS = [
    { name: 'record', icon: Mic },
    { name: 'apply', icon: BookOpen },
    { name: 'control', icon: ShieldCheck },
] as const;

/** A `voice` from a lapsed subscription can still be deleted. */
export function LockedVoice({ voice }: { voice: Voice | null }): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    return (
        <>
            <ScreenScrollView>
                <VoiceCard
                    badge={{ tone: 'muted', icon: Lock, label: t('voice.lockedBadge') }}
                    title={t('voice.locked.title')}
                    message={t('voice.locked.message')}
                />
                <ListCard>
                    {STEPS.map(({ name, icon }) => (
                        <InfoRow
                            key={name}
                            icon={icon}
                            tone="story"
                            title={t(`voice.locked.steps.${name}.title`)}
                            message={t(`voice.locked.steps.${name}.message`, limits)}
                        />
                    ))}
                </ListCard>
                {voice && (
                    <ListCard>
                        <DeleteVoiceRow voice={voice} />
                    </ListCard>
                )}
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t('voice.locked.action')} onPress={() => openPaywall({ reason: 'voice' })} />
            </ScreenFooter>
        </>
    );
}
