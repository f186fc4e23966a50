import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Creation, Profile } from '@/domain/records';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AssistantMessage, UserMessage } from './MessageBubbles';
import { OutlineCard } from './outline/OutlineCard';
import { FailedReply, PendingReply } from './ReplyStatus';

interface MessageListProps {
    draft: Creation;
    profile: Profile;
    onSend: (text: string, options?: { shouldSkipQuestions: boolean }) => unknown;
}

export function MessageList({ draft, profile, onSend }: MessageListProps): ReactElement {
    const { t } = useTranslation();
    const { messages, replyState, pages } = draft;
    const questions = messages.filter(({ kind }) => kind === 'question');
    const latestOutlineMessage = messages.filter(({ kind }) => kind === 'outline').at(-1);
    const lastMessage = messages.at(-1);
    const suggestedAnswers = lastMessage?.suggestedAnswers ?? [];
    const hasOutline = pages.length > 0;
    useAnnouncement(lastMessage?.role === 'assistant' ? lastMessage.text : undefined);

    return (
        <>
            {messages.map((message) => (
                <Fragment key={message.id}>
                    {message.role === 'user' ? (
                        <UserMessage text={message.text} />
                    ) : (
                        <AssistantMessage message={message} questionNumber={questions.indexOf(message) + 1} />
                    )}
                    {message === latestOutlineMessage && <OutlineCard draft={draft} profile={profile} />}
                </Fragment>
            ))}
            {replyState === 'pending' && <PendingReply />}
            {replyState === 'failed' && <FailedReply creationId={draft.id} />}
            {replyState === 'idle' && !hasOutline && (
                <View className="flex-row flex-wrap gap-x-2">
                    {suggestedAnswers.map((answer, index) => (
                        <Chip key={index} label={answer} onPress={() => onSend(answer)} />
                    ))}
                    <Chip
                        icon={Sparkles}
                        label={t('chat.draftNow')}
                        onPress={() => onSend(t('chat.draftNow'), { shouldSkipQuestions: true })}
                    />
                </View>
            )}
        </>
    );
}
