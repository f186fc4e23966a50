import { sortBy } from 'es-toolkit/array';
import { useCallback } from 'react';

import type { AccountData } from '@/domain/accountData';
import type { Profile, WorldItem } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { useServices } from '@/hooks/useServices';
import type { ProfileActions } from '@/services/actions/profileActions';
import { selectedProfileStore } from '@/stores/preferenceStores';

function selectProfiles({ profiles }: AccountData): Profile[] {
    return sortBy(Object.values(profiles), ['createdAt', 'id']);
}

/** Oldest first. */
export function useProfiles(): Profile[] {
    return useAccountData(selectProfiles);
}

export function useProfile(profileId: string | null | undefined): Profile | null {
    return useAccountData(({ profiles }) => profiles[profileId ?? ''] ?? null);
}

/** Falls back to the oldest profile, so it is null only when the account has none. */
export function useSelectedProfile(): Profile | null {
    const profileId = usePersistedState(selectedProfileStore, (state) => state.profileId);
    return useAccountData((data) => data.profiles[profileId ?? ''] ?? selectProfiles(data)[0] ?? null);
}

export function useSelectProfile(): (profileId: string) => void {
    const store = usePersistedStore(selectedProfileStore);
    return useCallback(
        (profileId) => {
            store.setState({ profileId });
        },
        [store],
    );
}

/** Oldest first. */
export function useWorldItems(profileId: string | null | undefined): WorldItem[] {
    return useAccountData(({ worldItems }) =>
        sortBy(
            Object.values(worldItems).filter((item) => item.profileId === profileId),
            ['createdAt', 'id'],
        ),
    );
}

export function useProfileActions(): ProfileActions {
    return useServices().profileActions;
}
