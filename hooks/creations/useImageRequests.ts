import { useTranslation } from 'react-i18next';

import { canGenerateImages, getFreeCreationsLeft, isUncountedCopy } from '@/domain/account/tiers';
import { useEnsureAiConsent } from '@/hooks/account/useAiConsent';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useServices } from '@/hooks/useServices';

import { useSaveUnsavedTexts } from './useUnsavedText';

interface ImageRequests {
    startGeneration: (onStarted?: () => void) => void;
    drawPages: (pageIds: string[]) => void;
}

/** Requests pictures after the consent and quota checks. A request that opens the Paywall resumes after the purchase. */
export function useImageRequests(creationId: string): ImageRequests {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const { stores, creationActions } = useServices();
    const saveUnsavedTexts = useSaveUnsavedTexts(creationId);
    const ensureAiConsent = useEnsureAiConsent();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();

    function confirmQuotaUse(freeCreationsLeft: number): Promise<boolean> {
        return requestConfirmation({
            title: t('editor.copyQuota.title'),
            message: t('editor.copyQuota.message', { count: freeCreationsLeft }),
            confirmLabel: t('editor.copyQuota.confirm'),
        });
    }

    async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
        await saveUnsavedTexts();
        if (!(await ensureAiConsent())) return;
        // Read without a subscription, which would render every page on each save.
        const { user, creations } = stores.accountData.getState();
        const creation = creations[creationId];
        if (!user || !creation) return;

        if (!canGenerateImages(user, creation)) {
            openPaywall({ reason: 'quota', onPurchased: () => void sendRequest().catch(showError) });
            return;
        }
        if (isUncountedCopy(user, creation) && !(await confirmQuotaUse(getFreeCreationsLeft(user) ?? 0)))
            return;
        await sendRequest();
    }

    return {
        startGeneration(onStarted) {
            runRequest(async () => {
                await creationActions.generateCreation(creationId);
                onStarted?.();
            }).catch(showError);
        },
        drawPages(pageIds) {
            runRequest(async () => {
                await Promise.all(
                    pageIds.map((pageId) => creationActions.requestPageImage(creationId, pageId)),
                );
            }).catch(showError);
        },
    };
}
