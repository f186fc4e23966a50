import { orderBy } from 'es-toolkit/array';

import type { Share } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';

/** Returns the links to a creation that are not revoked, newest first. */
export function useActiveShares(creationId: string | null | undefined): Share[] {
    return useAccountData(({ shares }) => {
        const activeShares = Object.values(shares).filter(
            (share) => share.creationId === creationId && !share.revoked,
        );
        return orderBy(activeShares, ['createdAt'], ['desc']);
    });
}
