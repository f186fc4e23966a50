import { useMutation, useQuery } from '@tanstack/react-query';
import { union, without } from 'es-toolkit/array';

import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { useAdapters } from '@/hooks/useServices';
import { reminderStore } from '@/stores/reminderStore';

interface ReminderSettings {
    /** True when a profile has reminders and the system does not allow them. */
    isPermissionDenied: boolean;
    setHasReminders: (profileId: string, hasReminders: boolean) => void;
}

/** Returns the existing profiles that have reminders on this phone. */
export function useReminderProfileIds(): string[] {
    const storedIds = usePersistedState(reminderStore, ({ profileIds }) => profileIds);
    return useProfiles()
        .map(({ id }) => id)
        .filter((id) => storedIds.includes(id));
}

/** A choice is kept when permission is denied, so it takes effect once the system settings allow it. */
export function useReminderSettings(): ReminderSettings {
    const { notifications } = useAdapters();
    const store = usePersistedStore(reminderStore);
    const hasEnabledProfile = useReminderProfileIds().length > 0;
    const permission = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: () => notifications.hasPermission(),
    });
    const { mutate: enableReminders } = useMutation({
        async mutationFn(profileId: string) {
            await notifications.requestPermission();
            await permission.refetch();
            store.setState(({ profileIds }) => ({ profileIds: union(profileIds, [profileId]) }));
        },
        onError: useShowError(),
    });

    return {
        isPermissionDenied: hasEnabledProfile && permission.data === false,
        setHasReminders(profileId, hasReminders) {
            if (hasReminders) enableReminders(profileId);
            else store.setState(({ profileIds }) => ({ profileIds: without(profileIds, profileId) }));
        },
    };
}
