import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { LegalLinks } from '@/components/shell/LegalLinks';
import { createTextSchema } from '@/components/ui/createTextSchema';
import { FormTextField } from '@/components/ui/FormTextField';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import limits from '@/generated/limits.json';
import { useAuthActions } from '@/hooks/account/useSession';

import { AuthForm } from './AuthForm';
import { createEmailSchema, createNewPasswordSchema } from './authSchemas';
import { EmailField } from './EmailField';

export function RegisterScreen(): ReactElement {
    const { t } = useTranslation();
    const request = useMutation({ mutationFn: useAuthActions().register });
    const { control, handleSubmit, setFocus } = useForm({
        defaultValues: { displayName: '', email: '', password: '' },
        resolver: zodResolver(
            z.object({
                displayName: createTextSchema(t, limits.nameMaxLength, t('auth.registerForm.nameRequired')),
                email: createEmailSchema(t),
                password: createNewPasswordSchema(t),
            }),
        ),
    });
    const submitForm = handleSubmit((values) => request.mutate(values));

    return (
        <AuthForm
            title={t('auth.registerForm.title')}
            message={t('auth.registerForm.message', limits)}
            submitLabel={t('auth.registerForm.submit')}
            request={request}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="displayName"
                label={t('auth.registerForm.name')}
                autoComplete="given-name"
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('email')}
            />
            <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
            <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                description={t('auth.passwordHint', limits)}
                autoComplete="new-password"
                onSubmitEditing={() => submitForm()}
            />
            <View className="mt-auto -mb-5">
                <Text variant="caption" className="text-center">
                    {t('auth.registerForm.legal')}
                </Text>
                <LegalLinks />
            </View>
        </AuthForm>
    );
}
