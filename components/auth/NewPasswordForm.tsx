import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PasswordField } from '@/components/ui/PasswordField';
import limits from '@/generated/limits.json';
import { useAuthActions } from '@/hooks/account/useSession';
import { showToast } from '@/native/showToast';

import { AuthForm } from './AuthForm';
import { createNewPasswordSchema, createResetCodeSchema } from './authSchemas';

interface NewPasswordFormProps {
    email: string;
    /** Returns to the form that sends the code. */
    onRestart: () => void;
}

export function NewPasswordForm({ email, onRestart }: NewPasswordFormProps): ReactElement {
    const { t } = useTranslation();
    const { confirmPasswordReset, signIn } = useAuthActions();
    const request = useMutation({
        mutationFn: confirmPasswordReset,
        onSuccess: async (_result, { password }) => {
            showToast('success', t('auth.resetForm.success'));
            // The code is used up, so a failed sign-in is retried on the sign-in form.
            await signIn({ email, password }).catch(() => router.dismissTo('/sign-in'));
        },
    });
    const { control, handleSubmit } = useForm({
        defaultValues: { code: '', password: '' },
        resolver: zodResolver(
            z.object({ code: createResetCodeSchema(t), password: createNewPasswordSchema(t) }),
        ),
    });
    const submitForm = handleSubmit((values) => request.mutate({ email, ...values }));

    return (
        <AuthForm
            title={t('auth.resetForm.confirmTitle')}
            message={t('auth.resetForm.confirmMessage', { ...limits, email })}
            submitLabel={t('auth.resetForm.submit')}
            request={request}
            onSubmit={submitForm}
            onBack={onRestart}
        >
            <FormTextField
                control={control}
                name="code"
                label={t('auth.resetForm.code')}
                keyboardType="number-pad"
                autoComplete="one-time-code"
            />
            <PasswordField
                control={control}
                name="password"
                label={t('auth.resetForm.newPassword')}
                description={t('auth.passwordHint', limits)}
                autoComplete="new-password"
                onSubmitEditing={() => submitForm()}
            />
            <Button
                variant="ghost"
                size="small"
                label={t('auth.resetForm.resend')}
                onPress={onRestart}
                className="-mt-2 -ml-4 self-start"
            />
        </AuthForm>
    );
}
