import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { useAuthActions, useSession } from '@/hooks/account/useSession';

import { AuthForm } from './AuthForm';
import { createEmailSchema } from './authSchemas';
import { EmailField } from './EmailField';

export function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const { email: previousEmail } = useSession();
    const request = useMutation({ mutationFn: useAuthActions().signIn });
    const { control, handleSubmit, setFocus, getValues } = useForm({
        defaultValues: { email: previousEmail ?? '', password: '' },
        resolver: zodResolver(
            z.object({
                email: createEmailSchema(t),
                password: z.string().min(1, t('auth.passwordRequired')),
            }),
        ),
    });
    const submitForm = handleSubmit((values) => request.mutate(values));

    function openPasswordReset(): void {
        router.navigate({ pathname: '/password-reset', params: { email: getValues('email') } });
    }

    return (
        <AuthForm
            title={t('auth.signInForm.title')}
            message={t('auth.signInForm.message')}
            submitLabel={t('auth.signIn')}
            request={request}
            onSubmit={submitForm}
        >
            <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
            <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                onSubmitEditing={() => submitForm()}
            />
            <Button
                variant="ghost"
                size="small"
                label={t('auth.signInForm.forgotPassword')}
                onPress={openPasswordReset}
                className="-mt-2 -ml-4 self-start"
            />
        </AuthForm>
    );
}
