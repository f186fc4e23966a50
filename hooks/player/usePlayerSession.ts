import { noop } from 'es-toolkit/function';
import { isAvailableAsync as isReviewAvailable, requestReview } from 'expo-store-review';
import { useMemo } from 'react';

import {
    getMyStorySubjectId,
    getProgressKey,
    pauseAllTimers,
    resetFinishedProgress,
} from '@/domain/player/playerProgress';
import { useToday } from '@/hooks/plan/useToday';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { playerProgressStore, playerStore, type PlayerSession } from '@/stores/playerStore';

interface PlayerSessionActions {
    updateSession: (changes: Partial<PlayerSession>) => void;
    openActivity: (activity: NonNullable<PlayerSession['openActivity']>) => void;
    openMyStories: () => void;
    openStory: (creationId: string) => void;
    startBreak: () => void;
    exitPlayerMode: () => void;
}

async function requestStoreReview(): Promise<void> {
    if (await isReviewAvailable()) await requestReview();
}

/** Returns the date that the creator started until midnight, and then today's. */
export function usePlayerDate({ target }: PlayerSession): string {
    const today = useToday();
    const startDate = usePersistedState(playerStore, (state) => state.startDate);
    return target.kind === 'plan' && today === startDate ? target.date : today;
}

export function usePlayerSessionActions(): PlayerSessionActions {
    const store = usePersistedStore(playerStore);
    const progressStore = usePersistedStore(playerProgressStore);

    return useMemo(() => {
        function updateSession(changes: Partial<PlayerSession>): void {
            store.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
        }

        function restartIfFinished(subjectId: string): void {
            const { session } = store.getState();
            if (!session) return;
            const key = getProgressKey(session.target.profileId, subjectId);
            progressStore.setState((state) => resetFinishedProgress(state, key));
        }

        return {
            updateSession,
            openActivity(activity) {
                restartIfFinished(activity.activityId);
                updateSession({ openActivity: activity });
            },
            openMyStories: () => updateSession({ myStories: { creationId: null }, isOnBreak: false }),
            openStory(creationId) {
                restartIfFinished(getMyStorySubjectId(creationId));
                updateSession({ myStories: { creationId } });
            },
            startBreak() {
                progressStore.setState((state) => pauseAllTimers(state, Date.now()));
                updateSession({ isOnBreak: true });
            },
            exitPlayerMode() {
                const { session } = store.getState();
                store.setState({ session: null });
                // The store decides whether the prompt appears, and a refusal is no error.
                if (session?.hasCompletedRoutine) requestStoreReview().catch(noop);
            },
        };
    }, [store, progressStore]);
}
