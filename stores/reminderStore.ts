import { z } from 'zod';

import type { PersistedStoreDefinition } from '@/stores/persistedStores';

/** The profiles whose timed activities this phone announces. */
export const reminderStore: PersistedStoreDefinition<{ profileIds: string[] }> = {
    name: 'reminders',
    version: 1,
    scope: 'account',
    schema: z.object({ profileIds: z.array(z.string()) }),
    initialState: { profileIds: [] },
};
