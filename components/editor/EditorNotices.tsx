import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreation } from '@/components/creations/openCreation';
import { Banner } from '@/components/feedback/Banner';
import { ConflictBanner } from '@/components/sync/ConflictBanner';
import { isUncountedCopy } from '@/domain/account/tiers';
import type { Creation, Profile } from '@/domain/records';
import { useUser } from '@/hooks/account/useUser';
import { useCreation } from '@/hooks/creations/useCreations';
import { useConflictNotices } from '@/hooks/sync/useConflictNotices';

export function EditorNotices({ creation, profile }: { creation: Creation; profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const user = useUser();
    const { name } = profile;

    return (
        <>
            {creation.status === 'failed' && (
                <Banner
                    tone="danger"
                    icon={CircleAlert}
                    title={t('editor.notices.failedTitle')}
                    message={t('editor.notices.failedMessage')}
                />
            )}
            {creation.conflictSourceId === null ? <ConflictBanner /> : <ConflictCopyBanner copy={creation} />}
            {user && isUncountedCopy(user, creation) && (
                <Banner tone="accent" icon={Sparkles} message={t('editor.notices.copyQuota')} />
            )}
            {creation.approvedContent && (
                <Banner
                    tone="success"
                    icon={CircleCheck}
                    title={t('editor.notices.approvedTitle')}
                    message={t('editor.notices.approvedMessage', { name })}
                />
            )}
            {creation.pages.some((page) => page.isPersonalCare && page.imageSource === 'generated') && (
                <Banner tone="muted" icon={ShieldCheck} message={t('chat.outline.personalCare', { name })} />
            )}
        </>
    );
}

function ConflictCopyBanner({ copy }: { copy: Creation }): ReactElement {
    const { t } = useTranslation();
    const source = useCreation(copy.conflictSourceId);
    const notice = useConflictNotices().find((candidate) => candidate.copy.id === copy.id);

    // The other screens announce a copy only until it has been opened.
    useEffect(() => notice?.dismiss(), [notice]);

    return (
        <Banner
            tone="story"
            icon={Copy}
            title={t('creations.conflictCopy')}
            message={t('editor.notices.conflictMessage')}
            action={
                source
                    ? { label: t('editor.notices.openOther'), onPress: () => openCreation(source) }
                    : undefined
            }
        />
    );
}
