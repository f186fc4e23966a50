import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { StackHeader } from '@/components/shell/Header';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { createTextSchema } from '@/components/ui/createTextSchema';
import { FormTextField } from '@/components/ui/FormTextField';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListCard } from '@/components/ui/ListCard';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import limits from '@/generated/limits.json';
import { useAccountActions, useUser } from '@/hooks/account/useUser';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

import { SettingsIntro } from './SettingsIntro';

export function AccountScreen(): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const user = useUser();
    const showError = useShowError();
    const { updateAccount } = useAccountActions();
    const nameSchema = createTextSchema(t, limits.nameMaxLength, t('auth.registerForm.nameRequired'));
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { displayName: user?.displayName ?? '' },
        resolver: zodResolver(z.object({ displayName: nameSchema })),
    });
    const { disableGuard } = useDiscardGuard(formState.isDirty);

    const saveAccount = handleSubmit(async (values) => {
        await updateAccount(values);
        showToast('success', t('account.saved'));
        disableGuard();
        navigateBack();
    });
    const submitForm = (): Promise<void> => saveAccount().catch(showError);

    return (
        <Screen>
            <StackHeader title={t('account.title')}>
                <ConnectionBanner />
            </StackHeader>
            <ScreenScrollView>
                <SettingsIntro title={t('account.heading')} message={t('account.message')} />
                <FormTextField
                    control={control}
                    name="displayName"
                    label={t('auth.registerForm.name')}
                    autoCapitalize="words"
                    autoComplete="name"
                    returnKeyType="done"
                    onSubmitEditing={submitForm}
                />
                {user && (
                    <ListCard>
                        <InfoRow
                            icon={Mail}
                            tone="accent"
                            title={user.email}
                            message={t('account.emailCaption')}
                        />
                    </ListCard>
                )}
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={submitForm} />
            </ScreenFooter>
        </Screen>
    );
}
