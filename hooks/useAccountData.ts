import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AccountData } from '@/domain/accountData';
import { useServices } from '@/hooks/useServices';

/** Reads the replica with the queued writes applied. Renders only when the selection changes shallowly. */
export function useAccountData<Selection>(select: (data: AccountData) => Selection): Selection {
    return useStore(useServices().stores.accountData, useShallow(select));
}
