import { router } from 'expo-router';
import { useEffect } from 'react';

import { useIsPlayerModeActive } from '@/hooks/player/usePlayerMode';
import { useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useAdapters } from '@/hooks/useServices';

import { useSession } from './useSession';

/** Opens the plan of a pressed reminder. In Player mode, a reminder neither appears nor navigates. */
export function useReminderDelivery(): void {
    const { notifications } = useAdapters();
    const isPlayerModeActive = useIsPlayerModeActive();
    const isSignedIn = useSession().status === 'signed_in';
    const selectProfile = useSelectProfile();

    useEffect(() => {
        return notifications.onReminderPress(({ profileId, date }) => {
            if (isPlayerModeActive || !isSignedIn) return;
            selectProfile(profileId);
            router.navigate({ pathname: '/plan', params: { date } });
        });
    }, [notifications, isPlayerModeActive, isSignedIn, selectProfile]);

    useEffect(() => {
        notifications.setForegroundAlerts(!isPlayerModeActive);
    }, [notifications, isPlayerModeActive]);
}
