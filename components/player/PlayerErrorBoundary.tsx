import Leaf from 'lucide-react-native/icons/leaf';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/useServices';
import type { PlayerSession } from '@/stores/playerStore';

import { MessageLayout } from './frame/MessageLayout';
import { MainButton } from './frame/PlayerButtons';
import { PlayerFrame } from './frame/PlayerFrame';

function PlayerFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();
    return (
        <PlayerFrame
            header={null}
            footer={
                <MainButton icon={RotateCw} label={t('account.crash.retry')} onPress={resetErrorBoundary} />
            }
        >
            <MessageLayout picture={{ tone: 'success', icon: Leaf }} title={t('account.crash.playerTitle')} />
        </PlayerFrame>
    );
}

/** Covers only the content, so that Break, the gate and the Back lock outlive an error in it. */
export function PlayerErrorBoundary({
    session,
    children,
}: PropsWithChildren<{ session: PlayerSession }>): ReactElement {
    const { crashReporter } = useAdapters();
    return (
        <ErrorBoundary
            FallbackComponent={PlayerFallback}
            resetKeys={[session]}
            onError={(error) => crashReporter.recordError(error)}
        >
            {children}
        </ErrorBoundary>
    );
}
