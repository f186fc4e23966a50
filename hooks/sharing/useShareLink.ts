import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Creation, Share } from '@/domain/records';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useActiveShares } from '@/hooks/sharing/useActiveShares';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/native/showToast';
import { createShare, revokeShare } from '@/services/shareService';

interface ShareLink {
    activeShare: Share | undefined;
    isSharing: boolean;
    isRevoking: boolean;
    confirmShare: () => Promise<void>;
    confirmRevoke: () => Promise<void>;
}

/** Both requests sync after a failure too, because a lost response hides a change that the server made. */
export function useShareLink(creation: Creation): ShareLink {
    const { t } = useTranslation();
    const { http, adapters, requestSync } = useServices();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const profile = useProfile(creation.profileId);
    const activeShares = useActiveShares(creation.id);
    const [activeShare] = activeShares;
    const { title } = creation.approvedContent ?? creation;

    const shareRequest = useMutation({
        mutationFn: async () => activeShare ?? (await createShare(http, creation.id)),
        onError: showError,
        onSettled: requestSync,
    });

    const revokeRequest = useMutation({
        // Two devices can each have created a link.
        mutationFn: () => Promise.all(activeShares.map(({ id }) => revokeShare(http, id))),
        onSuccess: () => showToast('success', t('share.revoke.success')),
        onError: showError,
        onSettled: requestSync,
    });

    function openShareSheet({ url }: Share): void {
        adapters.sharing.shareLink({ url, title }).catch(showError);
    }

    async function confirmShare(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('share.create.title', { title }),
            message: t('share.create.message', { name: profile?.name }),
            confirmLabel: t('share.create.confirm'),
        });
        // Unmounting drops this callback, so the system share sheet cannot open over Player mode.
        if (isConfirmed) shareRequest.mutate(undefined, { onSuccess: openShareSheet });
    }

    async function confirmRevoke(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('share.revoke.title'),
            message: t('share.revoke.message'),
            confirmLabel: t('share.revoke.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) revokeRequest.mutate();
    }

    return {
        activeShare,
        isSharing: shareRequest.isPending,
        isRevoking: revokeRequest.isPending,
        confirmShare,
        confirmRevoke,
    };
}
