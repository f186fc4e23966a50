import type { NavigationState } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toPlanDate } from '@/domain/plan/planDays';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import {
    createPlayerSession,
    playerProgressStore,
    playerStore,
    playerTipStore,
    type PlayerTarget,
} from '@/stores/playerStore';

export function useIsPlayerModeActive(): boolean {
    return usePersistedState(playerStore, ({ session }) => session !== null);
}

/** The root layout's guard opens Player mode, so callers do not navigate. The first start shows a tip. */
export function useStartPlayerMode(): (target: PlayerTarget) => void {
    const { t } = useTranslation();
    const requestConfirmation = useConfirmation();
    const store = usePersistedStore(playerStore);
    const progressStore = usePersistedStore(playerProgressStore);
    const tipStore = usePersistedStore(playerTipStore);

    function startSession(target: PlayerTarget): void {
        const today = toPlanDate(new Date());
        // Only what was left unfinished today resumes; yesterday's routine begins at its first step.
        const isSameDay = store.getState().startDate === today;
        const resumableEntries = Object.entries(progressStore.getState().progressByKey).filter(
            ([, { isFinished }]) => isSameDay && !isFinished,
        );
        progressStore.setState({ progressByKey: Object.fromEntries(resumableEntries) });
        store.setState({ session: createPlayerSession(target), startDate: today });
    }

    async function startAfterTip(target: PlayerTarget): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('player.tip.title'),
            message: t('player.tip.message'),
            confirmLabel: t('player.tip.confirm'),
        });
        if (!isConfirmed) return;
        tipStore.setState({ hasSeenTip: true });
        startSession(target);
    }

    return (target) => {
        if (tipStore.getState().hasSeenTip) startSession(target);
        else void startAfterTip(target);
    };
}

/** The guard removes the creator's screens from the history. This restores them when Player mode ends. */
export function useReturnFromPlayerMode(): void {
    const store = usePersistedStore(playerStore);
    const navigation = useNavigationContainerRef();

    useEffect(() => {
        let creatorState: NavigationState | undefined;
        return store.subscribe(({ session }, previous) => {
            if (session && !previous.session) creatorState = navigation.getRootState();
            if (!session && previous.session && creatorState) navigation.resetRoot(creatorState);
        });
    }, [store, navigation]);
}
