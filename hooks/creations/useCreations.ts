import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import type { Creation } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';
import { useServices } from '@/hooks/useServices';
import type { CreationActions } from '@/services/actions/creationActions';

/** Returns the creations of one profile, or of all when `profileId` is omitted, last edited first. */
export function useCreations(profileId?: string): Creation[] {
    const creationsById = useAccountData((data) => data.creations);
    return useMemo(() => {
        const creations = Object.values(creationsById).filter(
            (creation) => profileId === undefined || creation.profileId === profileId,
        );
        return orderBy(creations, ['updatedAt', 'id'], ['desc']);
    }, [creationsById, profileId]);
}

export function useCreation(creationId: string | null | undefined): Creation | null {
    return useAccountData(({ creations }) => creations[creationId ?? ''] ?? null);
}

export function useCreationActions(): CreationActions {
    return useServices().creationActions;
}
