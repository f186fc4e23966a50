import { z } from 'zod';

/** Sign-out removes every key with this prefix. */
export const ACCOUNT_KEY_PREFIX = 'account/';

/** The format version of the session, the replica and the write queue. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export function encodeStoredValue(value: unknown, version = FORMAT_VERSION): string {
    return JSON.stringify({ version, value });
}

/** Returns null when `text` is absent, is not JSON, has another `version` or does not match `schema`. */
export function decodeStoredValue<T>(
    text: string | null | undefined,
    schema: z.ZodType<T>,
    version = FORMAT_VERSION,
): T | null {
    try {
        const envelope = envelopeSchema.parse(JSON.parse(text ?? ''));
        return envelope.version === version ? schema.parse(envelope.value) : null;
    } catch {
        return null;
    }
}
