import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useChat, useSetOpenChat } from '@/hooks/creations/useChat';
import { showToast } from '@/native/showToast';

export function NewChatButton({ profileId }: { profileId: string }): ReactElement | null {
    const { t } = useTranslation();
    const { draft } = useChat(profileId);
    const setOpenChat = useSetOpenChat();
    if (!draft) return null;

    function startNewChat(): void {
        setOpenChat(profileId, null);
        showToast('info', t('chat.draftKept'));
    }

    return (
        <IconButton
            icon={SquarePen}
            iconSize={22}
            accessibilityLabel={t('chat.newChat')}
            onPress={startNewChat}
            className="mr-1"
        />
    );
}
