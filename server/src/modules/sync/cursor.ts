import { idSchema } from '../../commonSchemas.js';

export interface Cursor {
    /** The client has every change up to and including this sequence number. */
    syncSequence: number;
    /** The account's latest write when the cursor was issued. */
    lastWriteId: string;
}

export function formatCursor({ syncSequence, lastWriteId }: Cursor): string {
    return `${syncSequence}.${lastWriteId}`;
}

export function parseCursor(text: string | undefined): Cursor | null {
    const [, syncSequence, lastWriteId] = /^(\d{1,15})\.(.+)$/.exec(text ?? '') ?? [];
    const parsedId = idSchema.safeParse(lastWriteId);
    return parsedId.success ? { syncSequence: Number(syncSequence), lastWriteId: parsedId.data } : null;
}
