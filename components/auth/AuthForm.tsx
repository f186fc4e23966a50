import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { StackHeader } from '@/components/shell/Header';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getErrorCode, isServerUnreachable } from '@/domain/errors';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

interface AuthFormProps extends PropsWithChildren {
    title: string;
    message: string;
    submitLabel: string;
    request: { isPending: boolean; error: Error | null };
    onSubmit: () => unknown;
    onBack?: () => void;
}

export function AuthForm({
    title,
    message,
    submitLabel,
    request,
    onSubmit,
    onBack,
    children,
}: AuthFormProps): ReactElement {
    return (
        <Screen>
            <StackHeader onDismiss={onBack} />
            <ScreenScrollView className="short:gap-2 tablet:max-w-md tablet:justify-center">
                <View className="gap-2 pb-2 short:gap-0 short:pb-0">
                    <Text variant="display" className="short:text-xl">
                        {title}
                    </Text>
                    <Text className="text-muted">{message}</Text>
                </View>
                {children}
            </ScreenScrollView>
            <ScreenFooter className="tablet:max-w-md">
                {request.error && <RequestErrorBanner error={request.error} onRetry={onSubmit} />}
                <Button label={submitLabel} isBusy={request.isPending} onPress={onSubmit} />
            </ScreenFooter>
        </Screen>
    );
}

function RequestErrorBanner({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    if (!isServerUnreachable(error)) {
        return <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(getErrorCode(error))} />;
    }
    return (
        <Banner
            tone="warning"
            icon={CloudOff}
            title={t('auth.unreachableTitle')}
            message={t('auth.unreachableMessage')}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
