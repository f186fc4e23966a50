import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/feedback/Banner';
import { StackHeader } from '@/components/shell/Header';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { getErrorCode } from '@/domain/errors';
import { useAuthActions } from '@/hooks/account/useSession';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

import { DeletionConsequences } from './DeletionConsequences';

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const requestConfirmation = useConfirmation();
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { password: '' },
        resolver: zodResolver(z.object({ password: z.string().min(1, t('auth.passwordRequired')) })),
    });
    const deletion = useMutation({
        mutationFn: useAuthActions().deleteAccount,
        onError(error) {
            if (getErrorCode(error) !== 'invalid_password') return;
            setError('password', { message: getErrorMessage('invalid_password') }, { shouldFocus: true });
        },
    });
    const errorCode = deletion.error && getErrorCode(deletion.error);

    const submitForm = handleSubmit(async ({ password }) => {
        const isConfirmed = await requestConfirmation({
            title: t('account.deletion.confirmTitle'),
            message: t('account.deletion.confirmMessage'),
            confirmLabel: t('account.deletion.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate(password);
    });

    return (
        <Screen>
            <StackHeader title={t('account.deletion.title')} />
            <ScreenScrollView>
                <DeletionConsequences />
                <PasswordField
                    control={control}
                    name="password"
                    label={t('account.deletion.password')}
                    onSubmitEditing={() => submitForm()}
                />
            </ScreenScrollView>
            <ScreenFooter>
                {errorCode && errorCode !== 'invalid_password' && (
                    <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(errorCode)} />
                )}
                <Button
                    variant="danger"
                    label={t('account.deletion.submit')}
                    isBusy={deletion.isPending}
                    onPress={submitForm}
                />
            </ScreenFooter>
        </Screen>
    );
}
