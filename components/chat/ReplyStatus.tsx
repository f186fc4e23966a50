import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useEnsureAiConsent } from '@/hooks/account/useAiConsent';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useConnection } from '@/hooks/sync/useSyncStatus';
import { useDroppedRequests } from '@/hooks/sync/useWriteQueue';
import { useErrorMessage, useShowError } from '@/hooks/ui/useErrorMessage';

import { AssistantBubble } from './MessageBubbles';

export function PendingReply(): ReactElement {
    const { t } = useTranslation();
    const isOnline = useConnection() === 'online';
    return (
        <AssistantBubble>
            <View className="flex-row items-center gap-3">
                {isOnline ? <Spinner /> : <Icon icon={Clock} color="muted" />}
                <Text variant="secondary" className="shrink">
                    {t(isOnline ? 'chat.replyPending' : 'chat.replyOffline')}
                </Text>
            </View>
        </AssistantBubble>
    );
}

export function FailedReply({ creationId }: { creationId: string }): ReactElement {
    const { t } = useTranslation();
    const { retryReply } = useCreationActions();
    const ensureAiConsent = useEnsureAiConsent();
    const getErrorMessage = useErrorMessage();
    const showError = useShowError();
    const droppedRetry = useDroppedRequests(creationId).find(({ type }) => type === 'retryReply');

    async function handleRetry(): Promise<void> {
        if (await ensureAiConsent()) await retryReply(creationId);
    }

    return (
        <Banner
            tone="danger"
            icon={CircleAlert}
            title={t('chat.replyFailedTitle')}
            message={droppedRetry ? getErrorMessage(droppedRetry.errorCode) : t('chat.replyFailedMessage')}
            action={{ label: t('common.retry'), onPress: () => handleRetry().catch(showError) }}
        />
    );
}
