import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PermissionKind } from '@/native/permissions';

import { Banner } from './Banner';

export function PermissionBanner({ kind }: { kind: PermissionKind | 'notifications' }): ReactElement {
    const { t } = useTranslation();
    return (
        <Banner
            tone="warning"
            icon={Lock}
            title={t(`media.permissionDenied.${kind}.title`)}
            message={t(`media.permissionDenied.${kind}.message`)}
            action={{ label: t('media.openSettings'), onPress: () => Linking.openSettings() }}
        />
    );
}
