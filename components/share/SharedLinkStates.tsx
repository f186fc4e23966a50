import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { IconTile } from '@/components/ui/IconTile';
import { getErrorCode, isServerUnreachable } from '@/domain/errors';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

export function RevokedLinkNotice(): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    return (
        <EmptyState
            className="grow pb-16"
            picture={<IconTile icon={Unlink} size="large" />}
            title={t('errors.share_revoked')}
            message={t('share.link.revokedMessage')}
            action={{ label: t('share.link.leave'), onPress: navigateBack }}
        />
    );
}

export function LinkLoadError({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    return (
        <EmptyState
            className="grow pb-16"
            picture={
                <IconTile
                    icon={isServerUnreachable(error) ? CloudOff : CircleAlert}
                    tone="warning"
                    size="large"
                />
            }
            title={t('share.link.errorTitle')}
            message={getErrorMessage(getErrorCode(error))}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
