import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaybackContent } from '@/domain/player/playbackContent';
import { getMyStorySubjectId, getProgressKey } from '@/domain/player/playerProgress';
import { useActivityCompletion, useIsOpenActivityPlanned } from '@/hooks/player/useActivityCompletion';
import { usePlaybackContent } from '@/hooks/player/usePlayback';
import { usePlayerDate, usePlayerSessionActions } from '@/hooks/player/usePlayerSession';
import type { PlayerSession } from '@/stores/playerStore';

import { BreakScreen } from './BreakScreen';
import { ContentPlayer } from './content/ContentPlayer';
import { DayPlayer } from './day/DayPlayer';
import { MyStoriesScreen } from './MyStoriesScreen';

interface PlayerContentProps {
    session: PlayerSession;
    onReplay: () => void;
}

/** Shows the topmost layer of `session`: Break, My stories, an open activity, then what the creator started. */
export function PlayerContent({ session, onReplay }: PlayerContentProps): ReactElement {
    const { t } = useTranslation();
    const { target, openActivity, myStories } = session;
    const { profileId } = target;
    const dayRef = { profileId, date: usePlayerDate(session) };
    const { updateSession, openMyStories } = usePlayerSessionActions();
    const { completeActivity, undoCompletion } = useActivityCompletion({
        profileId,
        date: openActivity?.date ?? dayRef.date,
    });
    const isOpenActivityPlanned = useIsOpenActivityPlanned(session);
    // Held above the layers, so that a Break does not swap in content that was approved meanwhile.
    const targetContent = usePlaybackContent(target.kind === 'creation' ? target.creationId : null);
    const activityContent = usePlaybackContent(openActivity?.creationId ?? null);
    const myStoryContent = usePlaybackContent(myStories?.creationId ?? null);

    function recordRoutineCompletion({ type }: PlaybackContent, isFinished: boolean): void {
        if (type === 'routine' && isFinished) updateSession({ hasCompletedRoutine: true });
    }

    if (session.isOnBreak) return <BreakScreen />;
    if (myStories?.creationId && myStoryContent) {
        return (
            <ContentPlayer
                content={myStoryContent}
                progressKey={getProgressKey(profileId, getMyStorySubjectId(myStories.creationId))}
                returnAction={{ label: t('common.back'), icon: ArrowLeft, onPress: openMyStories }}
                onFinishedChange={(isFinished) => recordRoutineCompletion(myStoryContent, isFinished)}
            />
        );
    }
    if (myStories) return <MyStoriesScreen profileId={profileId} />;
    if (openActivity && activityContent) {
        return (
            <ContentPlayer
                content={activityContent}
                progressKey={getProgressKey(profileId, openActivity.activityId)}
                returnAction={{
                    label: t('player.completion.backToDay'),
                    icon: ArrowRight,
                    onPress: () => updateSession({ openActivity: null }),
                }}
                onFinishedChange={(isFinished) => {
                    recordRoutineCompletion(activityContent, isFinished);
                    if (!isOpenActivityPlanned) return;
                    if (isFinished) completeActivity(openActivity.activityId);
                    else undoCompletion(openActivity.activityId);
                }}
            />
        );
    }
    if (target.kind === 'creation' && targetContent) {
        return (
            <ContentPlayer
                content={targetContent}
                progressKey={getProgressKey(profileId, target.creationId)}
                onFinishedChange={(isFinished) => recordRoutineCompletion(targetContent, isFinished)}
                onReplay={onReplay}
            />
        );
    }
    // Today's plan also stands in for a creation that was deleted before a restart.
    return <DayPlayer dayRef={dayRef} undoableActivityId={session.undoableActivityId} />;
}
