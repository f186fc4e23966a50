import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Creation, Profile, RequestedType } from '@/domain/records';
import { useChat } from '@/hooks/creations/useChat';
import { useTimeout } from '@/hooks/ui/useTimeout';

import { ChatScrollView } from './ChatScrollView';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './composer/Composer';
import { DroppedMessage } from './DroppedMessage';
import { MessageList } from './MessageList';

const DOUBLE_TAP_INTERVAL_MS = 500;

function getExpectedInput(draft: Creation | null): 'need' | 'answer' | 'change' {
    if (!draft) return 'need';
    return draft.pages.length > 0 ? 'change' : 'answer';
}

export function Chat({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const { draft, droppedMessage, sendMessage } = useChat(profile.id);
    const [selectedType, setSelectedType] = useState<RequestedType>('auto');
    const type = draft?.requestedType ?? selectedType;
    const lastItemKey = droppedMessage?.id ?? (draft && `${draft.messages.at(-1)?.id}:${draft.replyState}`);

    // The examples take the position of Generate, whose second tap would start a chat.
    const [hasRecentDraft, setHasRecentDraft] = useState(false);
    if (draft && !hasRecentDraft) setHasRecentDraft(true);
    useTimeout(() => setHasRecentDraft(false), hasRecentDraft && !draft ? DOUBLE_TAP_INTERVAL_MS : null);

    function sendText(
        text: string,
        options?: { type?: RequestedType; shouldSkipQuestions?: boolean },
    ): Promise<boolean> {
        return sendMessage({ text, type, ...options });
    }

    return (
        <>
            <ChatScrollView key={draft?.id} lastItemKey={lastItemKey}>
                <ChipGroup<RequestedType>
                    isLabelHidden
                    label={t('chat.typeLabel')}
                    options={[
                        { value: 'story', label: t('creations.type.story') },
                        { value: 'routine', label: t('creations.type.routine') },
                        { value: 'auto', label: t('chat.autoType') },
                    ]}
                    value={type}
                    onChange={setSelectedType}
                    isDisabled={draft !== null}
                />
                {!draft && !droppedMessage && (
                    <ChatWelcome
                        profile={profile}
                        requestedType={type}
                        onSend={(text, options) => !hasRecentDraft && sendText(text, options)}
                    />
                )}
                {draft && <MessageList draft={draft} profile={profile} onSend={sendText} />}
                {droppedMessage && <DroppedMessage request={droppedMessage} onSend={sendText} />}
            </ChatScrollView>
            <Composer
                placeholder={t(`chat.composer.placeholder.${getExpectedInput(draft)}`)}
                onSend={sendText}
            />
        </>
    );
}
