import type { Creation } from '@/domain/records';
import { useAccountData } from '@/hooks/useAccountData';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { conflictNoticeStore } from '@/stores/preferenceStores';

interface ConflictNotice {
    /** The creation that holds the losing edit. */
    copy: Creation;
    dismiss: () => void;
}

export function useConflictNotices(): ConflictNotice[] {
    const store = usePersistedStore(conflictNoticeStore);
    const dismissedIds = usePersistedState(conflictNoticeStore, (state) => state.dismissedCopyIds);
    const copies = useAccountData(({ creations }) =>
        Object.values(creations).filter(
            ({ id, conflictSourceId }) => conflictSourceId !== null && !dismissedIds.includes(id),
        ),
    );
    return copies.map((copy) => ({
        copy,
        dismiss: () => {
            store.setState(({ dismissedCopyIds }) => ({ dismissedCopyIds: [...dismissedCopyIds, copy.id] }));
        },
    }));
}
