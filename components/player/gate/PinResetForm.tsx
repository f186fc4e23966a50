import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { getErrorCode } from '@/domain/errors';
import { useAuthActions, useSession } from '@/hooks/account/useSession';
import { usePlayerPin } from '@/hooks/player/usePlayerPin';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

export function PinResetForm({ onReset }: { onReset: () => void }): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { removePin } = usePlayerPin();
    const { status, email } = useSession();
    const { signIn, verifyPassword } = useAuthActions();
    const { control, handleSubmit, formState } = useForm({ defaultValues: { password: '' } });
    const request = useMutation({
        // An expired session cannot call the verification route; signing in checks the password too.
        mutationFn: (password: string) =>
            status === 'expired' && email ? signIn({ email, password }) : verifyPassword(password),
        onSuccess() {
            onReset();
            removePin();
        },
    });
    const submitForm = handleSubmit(({ password }) => request.mutate(password));

    return (
        <>
            <Text className="text-muted">{t('player.pin.resetMessage')}</Text>
            <PasswordField
                control={control}
                name="password"
                label={t('player.pin.password')}
                onSubmitEditing={() => submitForm()}
            />
            {request.error && (
                <Banner tone="warning" icon={Info} message={getErrorMessage(getErrorCode(request.error))} />
            )}
            <Button
                label={t('player.pin.reset')}
                isBusy={request.isPending}
                isDisabled={!formState.isDirty}
                onPress={submitForm}
            />
        </>
    );
}
