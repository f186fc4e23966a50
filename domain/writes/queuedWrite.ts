import { z } from 'zod';

import type { AppErrorCode } from '@/domain/errors';
import { writeSchema, type Write } from '@/domain/writes/writeSchema';

export const queuedWriteSchema = z.object({
    /** Sent as the `Idempotency-Key`. */
    id: z.string(),
    sequence: z.number(),
    createdAt: z.string(),
    write: writeSchema,
    /**
     * - `storing`: shown, and not yet on disk.
     * - `unsent`: has never left the phone, so a later save may merge into it.
     * - `sent`: the server may have it; it is repeated unchanged until a response arrives.
     * - `accepted`: stays applied until the next sync is stored.
     * - `failed`: waits for Retry or Discard.
     * - `dropped`: is never sent again; kept to show the reason and any typed text.
     */
    status: z.enum(['storing', 'unsent', 'sent', 'accepted', 'failed', 'dropped']),
    errorCode: z.custom<AppErrorCode>((value) => typeof value === 'string').nullable(),
    /** The field paths that the error response named. */
    errorFields: z.array(z.string()).optional(),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export function isAwaitingResponse({ status }: QueuedWrite): boolean {
    return status === 'storing' || status === 'unsent' || status === 'sent';
}

/** True for a write that holds the content of a form or of the editor. */
export function isContentSave({ type }: Write): boolean {
    return (
        type === 'saveProfile' ||
        type === 'saveWorldItem' ||
        type === 'saveCreation' ||
        type === 'saveActivity'
    );
}

/** True for a write that Player mode makes. */
export function isProgressWrite({ type }: Write): boolean {
    return type === 'setActivityCompletion' || type === 'setActivityChoice';
}

/** A failed save stays applied, so that its text remains on screen and can be corrected. */
export function isApplied({ status, write }: QueuedWrite): boolean {
    return status === 'failed' ? isContentSave(write) : status !== 'dropped';
}
