import type { ApiSchemas } from '@/domain/records';
import type { WriteQueue } from '@/services/writeQueue';

export interface AccountActions {
    updateAccount: (changes: ApiSchemas['UpdateAccountRequest']) => Promise<void>;
    /** Makes the voice the account's default and clears the voice of every profile and creation. */
    applyVoice: (voiceId: string) => Promise<void>;
    deleteVoice: (voiceId: string) => Promise<void>;
}

export function createAccountActions({ enqueueWrite }: WriteQueue): AccountActions {
    return {
        updateAccount: (body) => enqueueWrite({ type: 'updateAccount', body }),
        applyVoice: (voiceId) => enqueueWrite({ type: 'applyVoice', voiceId }),
        deleteVoice: (voiceId) => enqueueWrite({ type: 'deleteVoice', voiceId }),
    };
}
