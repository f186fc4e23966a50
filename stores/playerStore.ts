import { z } from 'zod';

import { progressSchema, type ProgressState } from '@/domain/player/playerProgress';
import type { PersistedStoreDefinition } from '@/stores/persistedStores';

const targetSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('plan'), profileId: z.string(), date: z.string() }),
    z.object({ kind: z.literal('creation'), profileId: z.string(), creationId: z.string() }),
]);

const sessionSchema = z.object({
    target: targetSchema,
    /** The linked activity whose routine or story is open. Its `date` does not change at midnight. */
    openActivity: z.object({ date: z.string(), activityId: z.string(), creationId: z.string() }).nullable(),
    /** Set while My stories is open. `creationId` is null on its list. */
    myStories: z.object({ creationId: z.string().nullable() }).nullable(),
    isOnBreak: z.boolean(),
    /** Only the last Done can be undone, because only a creator can reset the day. */
    undoableActivityId: z.string().nullable(),
    hasCompletedRoutine: z.boolean(),
});

const playerStateSchema = z.object({
    /** Null outside Player mode. */
    session: sessionSchema.nullable(),
    /** The local date on which Player mode was last started. */
    startDate: z.string().nullable(),
});

const pinStateSchema = z.object({ pin: z.object({ salt: z.string(), hash: z.string() }).nullable() });

export type PlayerTarget = z.infer<typeof targetSchema>;
export type PlayerSession = z.infer<typeof sessionSchema>;

export function createPlayerSession(target: PlayerTarget): PlayerSession {
    return {
        target,
        openActivity: null,
        myStories: null,
        isOnBreak: false,
        undoableActivityId: null,
        hasCompletedRoutine: false,
    };
}

export const playerStore: PersistedStoreDefinition<z.infer<typeof playerStateSchema>> = {
    name: 'player',
    version: 1,
    scope: 'account',
    schema: playerStateSchema,
    initialState: { session: null, startDate: null },
};

export const playerProgressStore: PersistedStoreDefinition<ProgressState> = {
    name: 'playerProgress',
    version: 1,
    scope: 'account',
    schema: z.object({ progressByKey: z.record(z.string(), progressSchema) }),
    initialState: { progressByKey: {} },
};

export const playerPinStore: PersistedStoreDefinition<z.infer<typeof pinStateSchema>> = {
    name: 'playerPin',
    version: 1,
    scope: 'account',
    schema: pinStateSchema,
    initialState: { pin: null },
};

export const playerTipStore: PersistedStoreDefinition<{ hasSeenTip: boolean }> = {
    name: 'playerTip',
    version: 1,
    scope: 'device',
    schema: z.object({ hasSeenTip: z.boolean() }),
    initialState: { hasSeenTip: false },
};
