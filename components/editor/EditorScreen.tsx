import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { StackHeader } from '@/components/shell/Header';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useCreation } from '@/hooks/creations/useCreations';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useFirstSyncStatus } from '@/hooks/sync/useSyncStatus';

import { Editor } from './Editor';

export function EditorScreen(): ReactElement {
    const { creationId } = useLocalSearchParams<{ creationId: string }>();
    const creation = useCreation(creationId);
    const profile = useProfile(creation?.profileId);
    const firstSyncStatus = useFirstSyncStatus();

    if (!creation || !profile) return firstSyncStatus === 'done' ? <NotFoundScreen /> : <EditorSkeleton />;
    if (creation.pages.length === 0)
        return <Redirect href={{ pathname: '/create', params: { creationId } }} />;
    return <Editor key={creation.id} creation={creation} profile={profile} />;
}

function EditorSkeleton(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <StackHeader title={t('editor.title')}>
                <ConnectionBanner />
            </StackHeader>
            <ScreenScrollView hasBottomInset>
                <Skeleton className="gap-3">
                    <SkeletonBlock className="h-10 w-3/4" />
                    <SkeletonBlock className="h-10 w-1/2" />
                    <SkeletonBlock className="h-33" />
                    <SkeletonBlock className="h-33" />
                    <SkeletonBlock className="h-33" />
                </Skeleton>
            </ScreenScrollView>
        </Screen>
    );
}
