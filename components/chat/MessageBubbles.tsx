import Flag from 'lucide-react-native/icons/flag';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSheet } from '@/components/report/ReportSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/domain/records';
import limits from '@/generated/limits.json';

export function UserMessage({ text }: { text: string }): ReactElement {
    return (
        <View className="max-w-[84%] self-end rounded-3xl rounded-br-lg bg-accent px-4 py-3">
            <Text selectable className="text-accent-foreground">
                {text}
            </Text>
        </View>
    );
}

export function AssistantBubble({ children }: PropsWithChildren): ReactElement {
    return (
        <View
            accessible
            aria-live="polite"
            className="max-w-[84%] shrink self-start rounded-3xl rounded-bl-lg bg-surface px-4 py-3"
        >
            {children}
        </View>
    );
}

interface AssistantMessageProps {
    message: ChatMessage;
    /** Shown when `message` is a question. */
    questionNumber: number;
}

export function AssistantMessage({ message, questionNumber }: AssistantMessageProps): ReactElement {
    const { t } = useTranslation();
    const [isReportOpen, setIsReportOpen] = useState(false);
    return (
        <View className="flex-row items-end">
            <AssistantBubble>
                {message.kind === 'question' && (
                    <Text variant="caption">
                        {t('chat.questionNumber', {
                            number: questionNumber,
                            maxCount: limits.clarifyingQuestionMaxCount,
                        })}
                    </Text>
                )}
                <Text selectable>{message.text}</Text>
            </AssistantBubble>
            <IconButton
                icon={Flag}
                color="muted"
                iconSize={16}
                accessibilityLabel={t('report.title.message')}
                onPress={() => setIsReportOpen(true)}
            />
            <ReportSheet
                isOpen={isReportOpen}
                onClose={() => setIsReportOpen(false)}
                subject={{ creationId: message.creationId, messageId: message.id }}
            />
        </View>
    );
}
