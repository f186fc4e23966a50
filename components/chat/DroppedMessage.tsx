import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import type { DroppedRequest } from '@/hooks/sync/useWriteQueue';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

import { UserMessage } from './MessageBubbles';

interface DroppedMessageProps {
    request: DroppedRequest;
    onSend: (text: string) => unknown;
}

export function DroppedMessage({ request, onSend }: DroppedMessageProps): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const text = request.text ?? '';
    return (
        <View className="gap-2">
            <UserMessage text={text} />
            <View className="max-w-[84%] self-end">
                <FieldError message={t('chat.notSent', { reason: getErrorMessage(request.errorCode) })} />
            </View>
            <View className="flex-row flex-wrap justify-end gap-x-2">
                <Chip label={t('common.discard')} onPress={request.dismiss} />
                <Chip icon={RotateCw} label={t('chat.sendAgain')} onPress={() => onSend(text)} />
            </View>
        </View>
    );
}
