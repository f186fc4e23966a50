import type { ApiSchemas } from '@/domain/records';
import type { WriteQueue } from '@/services/writeQueue';

/** A save with a new id creates the record. An omitted optional field keeps its value, and null clears it. */
export interface ProfileActions {
    saveProfile: (profileId: string, fields: ApiSchemas['SaveProfileRequest']) => Promise<void>;
    deleteProfile: (profileId: string) => Promise<void>;
    saveWorldItem: (worldItemId: string, fields: ApiSchemas['SaveWorldItemRequest']) => Promise<void>;
    deleteWorldItem: (worldItemId: string) => Promise<void>;
}

export function createProfileActions({ enqueueWrite }: WriteQueue): ProfileActions {
    return {
        saveProfile: (profileId, body) => enqueueWrite({ type: 'saveProfile', profileId, body }),
        deleteProfile: (profileId) => enqueueWrite({ type: 'deleteProfile', profileId }),
        saveWorldItem: (worldItemId, body) => enqueueWrite({ type: 'saveWorldItem', worldItemId, body }),
        deleteWorldItem: (worldItemId) => enqueueWrite({ type: 'deleteWorldItem', worldItemId }),
    };
}
