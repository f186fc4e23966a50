import { Redirect, router, useLocalSearchParams } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasNarration } from '@/domain/account/tiers';
import type { Creation } from '@/domain/records';
import { useTier } from '@/hooks/account/useUser';
import { useCreation } from '@/hooks/creations/useCreations';
import { usePlaybackContent } from '@/hooks/player/usePlayback';
import { useStartPlayerMode } from '@/hooks/player/usePlayerMode';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useFirstSyncStatus } from '@/hooks/sync/useSyncStatus';

import { ContentViewer } from './ContentViewer';
import { ViewerSkeleton } from './ViewerSkeleton';

function ViewerActions({ creation: { id, profileId } }: { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const startPlayerMode = useStartPlayerMode();
    return (
        <View className="-mr-2 flex-row items-center gap-1">
            <IconButton
                icon={Pencil}
                iconSize={22}
                accessibilityLabel={t('common.edit')}
                // A Viewer left in the history would keep showing the content from before the edit.
                onPress={() => router.replace(`/creations/${id}/edit`)}
            />
            <Touchable
                onPress={() => startPlayerMode({ kind: 'creation', profileId, creationId: id })}
                className="h-12 justify-center"
            >
                <View className="h-10 flex-row items-center gap-1.5 rounded-full bg-accent-soft px-3.5">
                    <Icon icon={LockKeyhole} color="accent" size={18} />
                    <Text maxFontSizeMultiplier={1.15} className="font-medium text-sm text-accent">
                        {t('player.viewer.startPlayerMode')}
                    </Text>
                </View>
            </Touchable>
        </View>
    );
}

export function ViewerScreen(): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const { creationId, preview } = useLocalSearchParams<{ creationId: string; preview?: string }>();
    const creation = useCreation(creationId);
    const approvedContent = usePlaybackContent(creationId);
    const isLoading = useFirstSyncStatus() === 'pending';
    const viewerProps = {
        profile: useProfile(creation?.profileId),
        canPlayStoredAudio: hasNarration(useTier()),
        onClose: navigateBack,
    };

    if (preview === 'true' && creation && creation.pages.length > 0) {
        return <ContentViewer content={creation} title={t('player.viewer.preview')} {...viewerProps} />;
    }
    if (approvedContent) {
        const actions = creation && <ViewerActions creation={creation} />;
        return (
            <ContentViewer
                key={creationId}
                content={approvedContent}
                title=""
                actions={actions}
                {...viewerProps}
            />
        );
    }
    if (creation) return <Redirect href={`/creations/${creationId}/edit`} />;
    return isLoading ? <ViewerSkeleton /> : <NotFoundScreen />;
}
