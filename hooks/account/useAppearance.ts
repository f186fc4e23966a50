import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { appearanceStore, type Appearance } from '@/stores/preferenceStores';

export function useAppearance(): { appearance: Appearance; setAppearance: (appearance: Appearance) => void } {
    const store = usePersistedStore(appearanceStore);
    return {
        appearance: usePersistedState(appearanceStore, (state) => state.appearance),
        setAppearance: (appearance) => {
            store.setState({ appearance });
        },
    };
}
