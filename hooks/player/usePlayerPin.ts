import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { playerPinStore } from '@/stores/playerStore';

export const PIN_LENGTH = 4;

interface PlayerPin {
    hasPin: boolean;
    /** `digits` must be `PIN_LENGTH` ASCII digits, which is all that the gate's keypad can enter. */
    setPin: (digits: string) => Promise<void>;
    removePin: () => void;
    verifyPin: (digits: string) => Promise<boolean>;
}

function hashPin(digits: string, salt: string): Promise<string> {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${digits}`);
}

export function usePlayerPin(): PlayerPin {
    const store = usePersistedStore(playerPinStore);
    const pin = usePersistedState(playerPinStore, (state) => state.pin);
    return {
        hasPin: pin !== null,
        async setPin(digits) {
            const salt = randomUUID();
            store.setState({ pin: { salt, hash: await hashPin(digits, salt) } });
        },
        removePin: () => store.setState({ pin: null }),
        verifyPin: async (digits) => pin !== null && (await hashPin(digits, pin.salt)) === pin.hash,
    };
}
