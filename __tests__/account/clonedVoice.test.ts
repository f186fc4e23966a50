import {
    buildClonedVoice,
    buildCreation,
    buildProfile,
    buildUser,
    STOCK_VOICES,
} from '@/__tests__/support/factories';
import { findNewestClonedVoice, isVoiceUsedEverywhere } from '@/domain/account/clonedVoice';
import { EMPTY_ACCOUNT_DATA } from '@/domain/accountData';

describe('findNewestClonedVoice', () => {
    it('ignores stock voices', () => {
        expect(findNewestClonedVoice(STOCK_VOICES)).toBeNull();
    });

    it('prefers a new recording over the ready voice that it will replace', () => {
        const newVoice = buildClonedVoice({ state: 'processing' });

        expect(findNewestClonedVoice([buildClonedVoice(), newVoice])).toBe(newVoice);
    });
});

describe('isVoiceUsedEverywhere', () => {
    it.each([
        ['nothing overrides the default', {}, true],
        ['the account has another default', { user: buildUser() }, false],
        [
            'a profile has another voice',
            { profiles: { id: buildProfile({ defaultVoiceId: 'stock' }) } },
            false,
        ],
        ['a creation has another voice', { creations: { id: buildCreation({ voiceId: 'stock' }) } }, false],
        ['a creation has the same voice', { creations: { id: buildCreation({ voiceId: 'cloned' }) } }, true],
    ])('decides when %s', (_description, overrides, expected) => {
        const data = { ...EMPTY_ACCOUNT_DATA, user: buildUser({ defaultVoiceId: 'cloned' }), ...overrides };

        expect(isVoiceUsedEverywhere(data, 'cloned')).toBe(expected);
    });
});
