import AudioLines from 'lucide-react-native/icons/audio-lines';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { List } from '@/components/ui/List';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { hasNarration, hasVoiceCloning } from '@/domain/account/tiers';
import { useTier } from '@/hooks/account/useUser';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useVoices } from '@/hooks/voice/useVoices';
import { useVoiceSample } from '@/hooks/voice/useVoiceSample';

import { UnavailableVoiceRow } from './picker/UnavailableVoiceRow';
import { VoiceRow } from './picker/VoiceRow';

interface VoicePickerSheetProps extends SheetProps {
    selectedVoiceId: string | null;
    onSelect: (voiceId: string) => unknown;
    /** Adds a first row, "Use the default voice", which is selected while `selectedVoiceId` is null. */
    defaultOption?: { voiceName?: string; onSelect: () => unknown };
    isStockOnly?: boolean;
}

/** Closes itself after a selection. */
export function VoicePickerSheet(props: VoicePickerSheetProps): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const tier = useTier();
    const { isOpen, onClose } = props;

    function showPlans(): void {
        onClose();
        openPaywall({ reason: 'narration' });
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('voicePicker.title')}>
            {!hasNarration(tier) && (
                <Banner
                    tone="story"
                    icon={Info}
                    message={t('voicePicker.freeTierNotice')}
                    action={{ label: t('voicePicker.seePlans'), onPress: showPlans }}
                />
            )}
            <VoiceList {...props} />
        </Sheet>
    );
}

function VoiceList({
    isOpen,
    onClose,
    selectedVoiceId,
    onSelect,
    defaultOption,
    isStockOnly = false,
}: VoicePickerSheetProps): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const voices = useVoices();
    const isCloningUnlocked = hasVoiceCloning(useTier());
    const sample = useVoiceSample();
    const { stopSample } = sample;

    const clonedVoices = voices.filter(({ kind }) => kind === 'cloned');
    // The previous cloned voice stays usable while a new recording is processed.
    const clonedVoice = clonedVoices.find(({ state }) => state === 'ready') ?? clonedVoices[0];
    const clonedState = isCloningUnlocked ? (clonedVoice?.state ?? 'recording') : 'locked';
    const selectableVoices = voices.filter(
        (voice) =>
            voice.kind === 'stock' || (!isStockOnly && clonedState === 'ready' && voice === clonedVoice),
    );

    // The list stays mounted while the sheet slides away.
    useEffect(() => {
        if (!isOpen) stopSample();
    }, [isOpen, stopSample]);

    function handleSelect(voiceId: string | null): void {
        if (voiceId) onSelect(voiceId);
        else defaultOption?.onSelect();
        onClose();
    }

    return (
        <>
            {sample.errorCode && <FieldError message={getErrorMessage(sample.errorCode)} />}
            <List>
                {defaultOption && (
                    <SelectionRow
                        role="radio"
                        icon={AudioLines}
                        title={t('voicePicker.useDefault')}
                        description={defaultOption.voiceName}
                        isSelected={selectedVoiceId === null}
                        onPress={() => handleSelect(null)}
                    />
                )}
                {selectableVoices.map((voice) => (
                    <VoiceRow
                        key={voice.id}
                        voice={voice}

                        isSelected={voice.id === selectedVoiceId}
                        onSelect={handleSelect}
                        sample={sample}
                    />
                ))}
                {!isStockOnly && clonedState !== 'ready' && (
                    <UnavailableVoiceRow state={clonedState} onNavigate={onClose} />
                )}
            </List>
        </>
    );
}
