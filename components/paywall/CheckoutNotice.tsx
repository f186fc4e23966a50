import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { Tone } from '@/components/ui/theme';
import type { Checkout } from '@/hooks/billing/useBilling';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

const NOTICE_APPEARANCES = {
    offline: { tone: 'warning', icon: CloudOff },
    unavailable: { tone: 'warning', icon: Store },
    failed: { tone: 'danger', icon: CircleAlert },
    canceled: { tone: 'muted', icon: Info },
    pending: { tone: 'accent', icon: Hourglass },
    paid: { tone: 'warning', icon: CloudOff },
    scheduled: { tone: 'success', icon: CalendarCheck },
    restored: { tone: 'success', icon: CircleCheck },
    nothing_to_restore: { tone: 'muted', icon: Info },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

interface CheckoutNoticeProps {
    checkout: Checkout;
    isOffline: boolean;
    isOfferMissing: boolean;
}

function getNoticeName({
    checkout,
    isOffline,
    isOfferMissing,
}: CheckoutNoticeProps): keyof typeof NOTICE_APPEARANCES | null {
    if (isOffline && checkout.outcome !== 'paid') return 'offline';
    if (checkout.errorCode) return 'failed';
    return checkout.outcome ?? (isOfferMissing ? 'unavailable' : null);
}

/** Shown inline, because on iOS the Paywall's native modal covers toasts and dialogs. */
export function CheckoutNotice(props: CheckoutNoticeProps): ReactElement | null {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const noticeName = getNoticeName(props);
    if (!noticeName) return null;

    const { errorCode } = props.checkout;
    const hasKnownCause = noticeName === 'failed' && errorCode !== null && errorCode !== 'unknown';
    return (
        <Banner
            {...NOTICE_APPEARANCES[noticeName]}
            title={t(`paywall.notices.${noticeName}.title`)}
            message={hasKnownCause ? getErrorMessage(errorCode) : t(`paywall.notices.${noticeName}.message`)}
        />
    );
}
