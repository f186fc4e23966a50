import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAuthActions } from '@/hooks/account/useSession';

import { AuthForm } from './AuthForm';
import { createEmailSchema } from './authSchemas';
import { EmailField } from './EmailField';
import { NewPasswordForm } from './NewPasswordForm';

export function PasswordResetScreen(): ReactElement {
    const { t } = useTranslation();
    const { email = '' } = useLocalSearchParams<{ email?: string }>();
    const request = useMutation({ mutationFn: useAuthActions().requestPasswordReset });
    const { control, handleSubmit } = useForm({
        defaultValues: { email },
        resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    });
    const submitForm = handleSubmit((values) => request.mutate(values));

    if (request.isSuccess)
        return <NewPasswordForm email={request.variables.email} onRestart={request.reset} />;

    return (
        <AuthForm
            title={t('auth.resetForm.title')}
            message={t('auth.resetForm.message')}
            submitLabel={t('auth.resetForm.sendCode')}
            request={request}
            onSubmit={submitForm}
        >
            <EmailField
                control={control}
                name="email"
                returnKeyType="send"
                onSubmitEditing={() => submitForm()}
            />
        </AuthForm>
    );
}
