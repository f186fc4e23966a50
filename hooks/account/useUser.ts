import { getFreeCreationsLeft } from '@/domain/account/tiers';
import type { Tier, User } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';
import { useServices } from '@/hooks/useServices';
import type { AccountActions } from '@/services/actions/accountActions';

export function useUser(): User | null {
    return useAccountData(({ user }) => user);
}

export function useTier(): Tier {
    return useAccountData(({ user }) => user?.tier ?? 'free');
}

/** Includes generations that are still queued. Null on a paid tier. */
export function useFreeCreationsLeft(): number | null {
    return useAccountData(({ user }) => user && getFreeCreationsLeft(user));
}

export function useAccountActions(): AccountActions {
    return useServices().accountActions;
}
