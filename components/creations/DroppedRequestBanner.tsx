import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useCreation } from '@/hooks/creations/useCreations';
import type { DroppedRequest } from '@/hooks/sync/useWriteQueue';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

interface DroppedRequestBannerProps {
    request: DroppedRequest;
    /** Repeats the request. It asks for AI consent if that is missing. */
    onRetry: () => void;
}

/** Says why the server refused a request, and offers the remedy if there is one. */
export function DroppedRequestBanner({ request, onRetry }: DroppedRequestBannerProps): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const getErrorMessage = useErrorMessage();
    const type = useCreation(request.creationId)?.type ?? 'story';
    const { refusedPageIndex } = request;

    function getAction(): { label: string; onPress: () => void } {
        switch (request.errorCode) {
            case 'quota_exceeded':
                return {
                    label: t('chat.seePlans'),
                    onPress: () => openPaywall({ reason: 'quota', onPurchased: onRetry }),
                };
            case 'ai_consent_required':
                return { label: t('sync.review'), onPress: onRetry };
            default:
                return { label: t('common.dismiss'), onPress: request.dismiss };
        }
    }

    return (
        <Banner
            tone="danger"
            icon={CircleAlert}
            title={
                refusedPageIndex === null
                    ? undefined
                    : t(`editor.${type}.pageLabel`, { number: refusedPageIndex + 1 })
            }
            message={getErrorMessage(request.errorCode)}
            action={getAction()}
        />
    );
}
