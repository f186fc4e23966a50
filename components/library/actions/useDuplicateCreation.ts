import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreation } from '@/components/creations/openCreation';
import { useCreation, useCreationActions } from '@/hooks/creations/useCreations';
import { useConnection } from '@/hooks/sync/useSyncStatus';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { showToast } from '@/native/showToast';

/** Returns a function that queues a copy. The copy opens once it has synced, unless the creator has moved on. */
export function useDuplicateCreation(creationId: string): () => Promise<void> {
    const { t } = useTranslation();
    const { duplicateCreation } = useCreationActions();
    const showError = useShowError();
    const isOnline = useConnection() === 'online';
    const [copyId, setCopyId] = useState<string | null>(null);
    const copy = useCreation(copyId);

    const openCopy = useEffectEvent(() => {
        if (copy) openCreation(copy);
    });
    useEffect(() => openCopy(), [copy?.id]);
    useFocusEffect(useCallback(() => () => setCopyId(null), []));

    function handleQueued(queuedCopyId: string): void {
        showToast('info', t(isOnline ? 'library.actions.duplicating' : 'library.actions.duplicateQueued'));
        if (isOnline) setCopyId(queuedCopyId);
    }

    return () => duplicateCreation(creationId).then(handleQueued, showError);
}
