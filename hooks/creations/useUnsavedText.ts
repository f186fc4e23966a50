import { difference } from 'es-toolkit/array';
import { debounce } from 'es-toolkit/function';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { applyUnsavedText, findTextError, type UnsavedText } from '@/domain/creations/unsavedText';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { unsavedTextStore } from '@/stores/creationStores';

import { useCreationActions } from './useCreations';

const AUTOSAVE_DELAY_MS = 600;

/** Returns a function that saves the creation's valid unsaved texts. Invalid ones stay in the store. */
export function useSaveUnsavedTexts(creationId: string): () => Promise<void> {
    const store = usePersistedStore(unsavedTextStore);
    const { saveCreation } = useCreationActions();

    return useCallback(async () => {
        const validEntries = store
            .getState()
            .entries.filter((entry) => entry.creationId === creationId && !findTextError(entry));
        if (validEntries.length === 0) return;
        await saveCreation(creationId, (content) => validEntries.reduce(applyUnsavedText, content));
        store.setState(({ entries }) => ({ entries: difference(entries, validEntries) }));
    }, [store, saveCreation, creationId]);
}

/** Saves after a pause in typing, when the app leaves the foreground, and on mount and unmount. */
export function useAutosave(creationId: string): void {
    const store = usePersistedStore(unsavedTextStore);
    const saveUnsavedTexts = useSaveUnsavedTexts(creationId);
    const showError = useShowError();

    useEffect(() => {
        const saveNow = (): void => void saveUnsavedTexts().catch(showError);
        const saveLater = debounce(saveNow, AUTOSAVE_DELAY_MS);
        const unsubscribe = store.subscribe(() => saveLater());
        const appStateSubscription = AppState.addEventListener('change', saveNow);
        saveNow();
        return () => {
            unsubscribe();
            appStateSubscription.remove();
            saveLater.cancel();
            saveNow();
        };
    }, [store, saveUnsavedTexts, showError]);
}

/** Returns the unsaved texts with an error, of one page or, without `pageId`, of the whole creation. */
export function useInvalidTexts(creationId: string, pageId?: string): UnsavedText[] {
    return usePersistedState(
        unsavedTextStore,
        useShallow(({ entries }) =>
            entries.filter(
                (entry) =>
                    entry.creationId === creationId &&
                    (pageId === undefined || entry.pageId === pageId) &&
                    findTextError(entry),
            ),
        ),
    );
}
