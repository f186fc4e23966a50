import { z } from 'zod';

import type { PersistedStoreDefinition } from '@/stores/persistedStores';

const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type Appearance = z.infer<typeof appearanceSchema>;

export const appearanceStore: PersistedStoreDefinition<{ appearance: Appearance }> = {
    name: 'appearance',
    version: 1,
    scope: 'device',
    schema: z.object({ appearance: appearanceSchema }),
    initialState: { appearance: 'system' },
};

export const selectedProfileStore: PersistedStoreDefinition<{ profileId: string | null }> = {
    name: 'selectedProfile',
    version: 1,
    scope: 'account',
    schema: z.object({ profileId: z.string().nullable() }),
    initialState: { profileId: null },
};

export const conflictNoticeStore: PersistedStoreDefinition<{ dismissedCopyIds: string[] }> = {
    name: 'conflictNotices',
    version: 1,
    scope: 'account',
    schema: z.object({ dismissedCopyIds: z.array(z.string()) }),
    initialState: { dismissedCopyIds: [] },
};
