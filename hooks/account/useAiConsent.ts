import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/hooks/ui/useConfirmation';

import { useAccountActions, useUser } from './useUser';

/** Returns a function that asks for AI consent if it is missing, and resolves to whether it is given. */
export function useEnsureAiConsent(): () => Promise<boolean> {
    const { t } = useTranslation();
    const user = useUser();
    const { updateAccount } = useAccountActions();
    const requestConfirmation = useConfirmation();

    return async () => {
        if (user?.hasAiConsent) return true;
        const isConfirmed = await requestConfirmation({
            title: t('auth.consent.requestTitle'),
            message: t('auth.consent.aiMessage', { provider: user?.aiProviderName }),
            confirmLabel: t('auth.consent.allow'),
            cancelLabel: t('auth.consent.notNow'),
        });
        if (isConfirmed) await updateAccount({ hasAiConsent: true });
        return isConfirmed;
    };
}
