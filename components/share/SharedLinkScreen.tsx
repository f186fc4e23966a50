import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ViewerSkeleton } from '@/components/player/ViewerSkeleton';
import { StackHeader } from '@/components/shell/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { getErrorCode, type AppErrorCode } from '@/domain/errors';
import { useSharedContent } from '@/hooks/sharing/useSharedContent';

import { SharedContentViewer } from './SharedContentViewer';
import { LinkLoadError, RevokedLinkNotice } from './SharedLinkStates';

/** A malformed token is `validation_failed`, and no retry can fix that either. */
const REVOKED_ERROR_CODES: AppErrorCode[] = ['share_revoked', 'validation_failed'];

export function SharedLinkScreen(): ReactElement {
    const { token } = useLocalSearchParams<{ token: string }>();
    const { data: content, error, refetch } = useSharedContent(token);
    const isRevoked = REVOKED_ERROR_CODES.includes(getErrorCode(error));

    if (content && !isRevoked) return <SharedContentViewer key={token} token={token} content={content} />;
    if (!error) return <ViewerSkeleton />;
    return (
        <Screen>
            <StackHeader dismissal="close" />
            <ScreenScrollView hasBottomInset>
                {isRevoked ? <RevokedLinkNotice /> : <LinkLoadError error={error} onRetry={refetch} />}
            </ScreenScrollView>
        </Screen>
    );
}
