import { useTranslation } from 'react-i18next';

import { useUnsentWriteCount } from '@/hooks/sync/useWriteQueue';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import { useAuthActions } from './useSession';

/** Returns a function that signs out after a confirmation that warns about unsent writes. */
export function useSignOut(): () => Promise<void> {
    const { t } = useTranslation();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const unsentWriteCount = useUnsentWriteCount();
    const { signOut } = useAuthActions();

    return async () => {
        const isConfirmed = await requestConfirmation({
            title: t('shell.signOutTitle'),
            message:
                unsentWriteCount > 0
                    ? t('shell.signOutUnsentMessage', { count: unsentWriteCount })
                    : t('shell.signOutMessage'),
            confirmLabel: t('shell.signOut'),
            isDestructive: unsentWriteCount > 0,
        });
        if (isConfirmed) await signOut().catch(showError);
    };
}
