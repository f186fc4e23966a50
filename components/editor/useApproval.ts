import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listApprovalBlockers, type ApprovalBlocker } from '@/domain/creations/approval';
import type { Creation } from '@/domain/records';
import { useInvalidTexts, useSaveUnsavedTexts } from '@/hooks/creations/useUnsavedText';
import { useConnection, usePendingWriteCount } from '@/hooks/sync/useSyncStatus';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/native/showToast';

interface Approval {
    /** Empty until an attempt has been blocked. */
    blockers: ApprovalBlocker[];
    isApproving: boolean;
    requestApproval: () => void;
}

/** Approves `creation` and then opens the Viewer. */
export function useApproval({ id, status, pages }: Creation): Approval {
    const { t } = useTranslation();
    const { stores, creationActions } = useServices();
    const saveUnsavedTexts = useSaveUnsavedTexts(id);
    const invalidTexts = useInvalidTexts(id);
    const showError = useShowError();
    const isFocused = useIsFocused();
    const isOnline = useConnection() === 'online';
    const pendingWriteCount = usePendingWriteCount();

    const {
        mutate,
        reset,
        isPending,
        data: result,
    } = useMutation({
        async mutationFn() {
            await saveUnsavedTexts();
            const savedPages = stores.accountData.getState().creations[id]?.pages ?? [];
            if (listApprovalBlockers(savedPages, invalidTexts).length > 0) return 'blocked';
            await creationActions.approveCreation(id);
            // The Viewer opens next, and it has no connection banner.
            if (!isOnline) showToast('info', t('sync.waiting'));
            return 'queued';
        },
        onError: showError,
    });

    // While online the editor waits for the response, because only the editor can show a refusal.
    const isSettled = result === 'queued' && (!isOnline || pendingWriteCount === 0);
    useEffect(() => {
        if (!isSettled) return;
        reset();
        if (status === 'approved' && isFocused) router.replace(`/creations/${id}`);
    }, [isSettled, reset, status, isFocused, id]);

    return {
        blockers: result === 'blocked' ? listApprovalBlockers(pages, invalidTexts) : [],
        isApproving: isPending || result === 'queued',
        requestApproval: () => mutate(),
    };
}
