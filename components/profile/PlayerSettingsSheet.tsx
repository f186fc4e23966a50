import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NARRATION_RATES } from '@/domain/player/speech';
import type { PlayerSettings } from '@/domain/records';
import { playerSettingsSchema } from '@/domain/recordSchemas';
import { useSpeechPreview } from '@/hooks/voice/useSpeechPreview';

import type { ProfileControl } from './profileFormSchema';

interface FieldProps {
    control: ProfileControl;
}

export function PlayerSettingsSheet({ isOpen, onClose, control }: SheetProps & FieldProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.player.title')}>
            <PronunciationField control={control} />
            <PlayerSettingsFields control={control} />
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}

function PronunciationField({ control }: FieldProps): ReactElement {
    const { t } = useTranslation();
    const previewSpeech = useSpeechPreview();
    const [name, namePronunciation, { narrationSpeed }] = useWatch({
        control,
        name: ['name', 'namePronunciation', 'playerSettings'],
    });
    const spokenName = namePronunciation.trim() || name.trim();
    return (
        <FormTextField
            control={control}
            name="namePronunciation"
            label={t('profile.player.pronunciation')}
            placeholder={t('profile.player.pronunciationPlaceholder')}
            description={t('profile.player.pronunciationDescription')}
            autoCorrect={false}
            returnKeyType="done"
            trailing={
                <IconButton
                    icon={Volume2}
                    color="accent"
                    accessibilityLabel={t('profile.player.listen')}
                    isDisabled={spokenName === ''}
                    onPress={() => previewSpeech(spokenName, NARRATION_RATES[narrationSpeed])}
                />
            }
        />
    );
}

function PlayerSettingsFields({ control }: FieldProps): ReactElement {
    const { t } = useTranslation();
    const { value: settings, onChange } = useController({ control, name: 'playerSettings' }).field;
    const { shape } = playerSettingsSchema;
    const updateSettings = (changes: Partial<PlayerSettings>): void => onChange({ ...settings, ...changes });

    return (
        <>
            <ChipGroup
                label={t('profile.player.textSize.label')}
                options={shape.textSize.options.map((value) => ({
                    value,
                    label: t(`profile.player.textSize.${value}`),
                }))}
                value={settings.textSize}
                onChange={(textSize) => updateSettings({ textSize })}
            />
            <ChipGroup
                label={t('profile.player.narrationSpeed.label')}
                options={shape.narrationSpeed.options.map((value) => ({
                    value,
                    label: t(`profile.player.narrationSpeed.${value}`),
                }))}
                value={settings.narrationSpeed}
                onChange={(narrationSpeed) => updateSettings({ narrationSpeed })}
            />
            <ChipGroup
                label={t('profile.player.narrationMode.label')}
                options={shape.narrationMode.options.map((value) => ({
                    value,
                    label: t(`profile.player.narrationMode.${value}`),
                }))}
                value={settings.narrationMode}
                onChange={(narrationMode) => updateSettings({ narrationMode })}
            />
            <ChipGroup
                label={t('profile.player.dayVisibility.label')}
                options={shape.dayVisibility.options.map((value) => ({
                    value,
                    label: t(`profile.player.dayVisibility.${value}`),
                }))}
                value={settings.dayVisibility}
                onChange={(dayVisibility) => updateSettings({ dayVisibility })}
            />
            <SwitchRow
                title={t('profile.player.canSkip')}
                description={t('profile.player.canSkipDescription')}
                isSelected={settings.canSkipActivities}
                onChange={(canSkipActivities) => updateSettings({ canSkipActivities })}
            />
        </>
    );
}
