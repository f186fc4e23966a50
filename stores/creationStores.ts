import { z } from 'zod';

import { unsavedTextSchema, type UnsavedText } from '@/domain/creations/unsavedText';
import type { PersistedStoreDefinition } from '@/stores/persistedStores';

/** The chat that the Create tab shows for each profile. */
export const openChatStore: PersistedStoreDefinition<{
    creationIdsByProfileId: Record<string, string | null>;
}> = {
    name: 'openChats',
    version: 1,
    scope: 'account',
    schema: z.object({ creationIdsByProfileId: z.record(z.string(), z.string().nullable()) }),
    initialState: { creationIdsByProfileId: {} },
};

/** Persisted, so that text over its limit, or typed just before the app is killed, is still there later. */
export const unsavedTextStore: PersistedStoreDefinition<{ entries: UnsavedText[] }> = {
    name: 'unsavedTexts',
    version: 1,
    scope: 'account',
    schema: z.object({ entries: z.array(unsavedTextSchema) }),
    initialState: { entries: [] },
};
