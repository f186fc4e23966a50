import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredEntries } from '@/domain/adapters';
import { ACCOUNT_KEY_PREFIX, decodeStoredValue } from '@/domain/sync/storedValues';

export const OWNER_KEY = `${ACCOUNT_KEY_PREFIX}owner`;

const ownerSchema = z.object({ userId: z.string(), email: z.string() });
const tokensSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export interface SessionState {
    /** The account whose data is on the phone. It outlives an expired session. */
    owner: z.infer<typeof ownerSchema> | null;
    tokens: z.infer<typeof tokensSchema> | null;
    /** True after the server reported that the account no longer exists, until the next sign-in. */
    wasAccountDeleted: boolean;
}

export type SessionStatus = 'signed_out' | 'signed_in' | 'expired';

export function getSessionStatus({ owner, tokens }: SessionState): SessionStatus {
    if (!owner) {
        return 'signed_out';
    }
    return tokens ? 'signed_in' : 'expired';
}

export function createSessionStore(
    storedEntries: StoredEntries,
    storedTokens: string | null,
): StoreApi<SessionState> {
    const owner = decodeStoredValue(storedEntries.get(OWNER_KEY), ownerSchema);
    const tokens = decodeStoredValue(storedTokens, tokensSchema);
    // The iOS keychain survives an uninstall, so tokens count only together with their owner's data.
    return createStore<SessionState>(() => ({
        owner,
        tokens: tokens?.userId === owner?.userId ? tokens : null,
        wasAccountDeleted: false,
    }));
}
