import { useStore, type StoreApi } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { PersistedStoreDefinition } from '@/stores/persistedStores';

/** Returns the store without subscribing to it. Every `setState` is persisted. */
export function usePersistedStore<State>(definition: PersistedStoreDefinition<State>): StoreApi<State> {
    return useServices().stores.persisted.getStore(definition);
}

export function usePersistedState<State, Selection>(
    definition: PersistedStoreDefinition<State>,
    select: (state: State) => Selection,
): Selection {
    return useStore(usePersistedStore(definition), select);
}
