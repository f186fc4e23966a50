import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { ApiSchemas, Creation } from '@/domain/records';
import { useEnsureAiConsent } from '@/hooks/account/useAiConsent';
import { useDroppedRequests, type DroppedRequest } from '@/hooks/sync/useWriteQueue';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { openChatStore } from '@/stores/creationStores';

import { useCreation, useCreationActions } from './useCreations';

type OutgoingMessage = Pick<ApiSchemas['SendChatMessageRequest'], 'text' | 'type' | 'shouldSkipQuestions'>;

interface Chat {
    /** Null before the first message, and again once the draft is generated or deleted. */
    draft: Creation | null;
    /** A message that the server refused. When it was the first one, there is no `draft`. */
    droppedMessage: DroppedRequest | null;
    /** Resolves to whether the message was queued. */
    sendMessage: (message: OutgoingMessage) => Promise<boolean>;
}

/** Returns a function that sets the chat that the Create tab shows for a profile; null starts a new one. */
export function useSetOpenChat(): (profileId: string, creationId: string | null) => void {
    const store = usePersistedStore(openChatStore);
    return useCallback(
        (profileId, creationId) => {
            store.setState((state) => ({
                creationIdsByProfileId: { ...state.creationIdsByProfileId, [profileId]: creationId },
            }));
        },
        [store],
    );
}

export function useChat(profileId: string): Chat {
    const { sendChatMessage } = useCreationActions();
    const ensureAiConsent = useEnsureAiConsent();
    const setOpenChat = useSetOpenChat();
    const showError = useShowError();
    const openCreationId = usePersistedState(
        openChatStore,
        (state) => state.creationIdsByProfileId[profileId],
    );
    const creation = useCreation(openCreationId);
    const droppedRequest = useDroppedRequests().find(
        ({ type, creationId }) => type === 'sendChatMessage' && creationId === openCreationId,
    );

    const isGenerated = creation !== null && creation.status !== 'drafting';
    const draft = isGenerated ? null : creation;
    const droppedMessage = isGenerated ? null : (droppedRequest ?? null);

    async function sendMessage(message: OutgoingMessage): Promise<boolean> {
        try {
            if (!(await ensureAiConsent())) return false;
            const creationId = draft?.id ?? droppedMessage?.creationId ?? randomUUID();
            setOpenChat(profileId, creationId);
            await sendChatMessage({ ...message, creationId, profileId });
            return true;
        } catch (error) {
            showError(error);
            return false;
        }
    }

    return { draft, droppedMessage, sendMessage };
}
