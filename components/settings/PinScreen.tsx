import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/shell/Header';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { PIN_LENGTH, usePlayerPin } from '@/hooks/player/usePlayerPin';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

import { createPinFormSchema } from './createPinFormSchema';
import { SettingsIntro } from './SettingsIntro';

const PIN_INPUT_PROPS = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' } as const;

export function PinScreen(): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const showError = useShowError();
    const requestConfirmation = useConfirmation();
    const { hasPin, setPin, removePin } = usePlayerPin();
    const { control, handleSubmit, setFocus, formState } = useForm({
        defaultValues: { pin: '', repeatedPin: '' },
        resolver: zodResolver(createPinFormSchema(t)),
    });

    const savePin = handleSubmit(async ({ pin }) => {
        await setPin(pin);
        showToast('success', t('settings.pin.saved'));
        navigateBack();
    });
    const submitForm = (): Promise<void> => savePin().catch(showError);

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('settings.pin.removeTitle'),
            message: t('settings.pin.removeMessage'),
            confirmLabel: t('settings.pin.removeConfirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        removePin();
        showToast('success', t('settings.pin.removed'));
        navigateBack();
    }

    return (
        <Screen>
            <StackHeader title={t('settings.pin.title')} />
            <ScreenScrollView>
                <SettingsIntro
                    title={t(hasPin ? 'settings.pin.changeHeading' : 'settings.pin.heading')}
                    message={t('settings.pin.message', { length: PIN_LENGTH })}
                />
                <FormTextField
                    {...PIN_INPUT_PROPS}
                    control={control}
                    name="pin"
                    label={t('settings.pin.pin')}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('repeatedPin')}
                />
                <FormTextField
                    {...PIN_INPUT_PROPS}
                    control={control}
                    name="repeatedPin"
                    label={t('settings.pin.repeatedPin')}
                    returnKeyType="done"
                    onSubmitEditing={submitForm}
                />
                {hasPin && (
                    <Button
                        variant="danger"
                        size="small"
                        label={t('settings.pin.remove')}
                        onPress={confirmRemoval}
                        className="mt-2"
                    />
                )}
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t('settings.pin.save')} isBusy={formState.isSubmitting} onPress={submitForm} />
            </ScreenFooter>
        </Screen>
    );
}
