import { createHash } from 'node:crypto';

/** SHA-256, for tokens and lookup keys. It is too fast for passwords. */
export function hashText(text: string): string {
    return createHash('sha256').update(text).digest('base64url');
}
