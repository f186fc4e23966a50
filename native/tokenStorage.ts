import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/domain/adapters';

const TOKENS_KEY = 'dayleaf.tokens';

export function createSecureTokenStorage(): TokenStorage {
    // A refresh can finish after the phone locks, and a backup must not carry the session to another phone.
    const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        read: () => SecureStore.getItemAsync(TOKENS_KEY, options),
        write: (value) => SecureStore.setItemAsync(TOKENS_KEY, value, options),
        clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, options),
    };
}
