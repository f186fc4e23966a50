import {
    buildClonedVoice,
    buildCreation,
    buildProfile,
    buildUser,
    STOCK_VOICES,
} from '@/__tests__/support/factories';
import { getTierAction, isPurchaseUnrecorded, type Entitlement } from '@/domain/account/billing';
import { findNewestClonedVoice, isVoiceUsedEverywhere } from '@/domain/account/clonedVoice';
import { EMPTY_ACCOUNT_DATA } from '@/domain/accountData';
import { AppError } from '@/domain/errors';
import { redactError } from '@/domain/redactError';

describe('getTierAction', () => {
    it.each([
        ['free', 'free', 'stay_free'],
        ['free', 'voice', 'subscribe'],
        ['standard', 'voice', 'upgrade'],
        ['voice', 'standard', 'downgrade'],
        ['standard', 'standard', 'manage'],
        ['standard', 'free', 'cancel'],
    ] as const)('maps a change from %s to %s to %s', (tier, selectedTier, expectedAction) => {
        expect(getTierAction(buildUser({ tier }), selectedTier, 'app_store')).toBe(expectedAction);
    });

    it('sends a subscriber of the other store to that store instead of billing twice', () => {
        const user = buildUser({
            tier: 'standard',
            subscription: {
                billingStore: 'google_play',
                expiresAt: '2030-01-01T00:00:00Z',
                isInGracePeriod: false,
            },
        });

        expect(getTierAction(user, 'voice', 'app_store')).toBe('manage');
    });
});

describe('isPurchaseUnrecorded', () => {
    const user = buildUser({ tier: 'standard' });

    it.each([
        ['an unfinished purchase', { isFinished: false }, true],
        ['a finished purchase above the tier of the account', { tier: 'voice' }, true],
        ['a finished purchase of the tier of the account', {}, false],
        ['an unfinished purchase of another account', { isFinished: false, accountId: 'other' }, false],
    ])('classifies %s', (_description, overrides, expected) => {
        const entitlement = { tier: 'standard', accountId: user.id, isFinished: true, ...overrides };

        expect(isPurchaseUnrecorded(entitlement as Entitlement, user)).toBe(expected);
    });
});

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

describe('redactError', () => {
    it.each([
        ['a name', new Error('Cannot draw Maya')],
        ['a URL', new TypeError('Failed to open https://dayleaf.test/s/Maya')],
        ['a line that resembles a stack frame', new Error('Invalid text\n    at Maya 10:30:00')],
        ['a code that is free text', Object.assign(new Error(), { code: 'Maya is 7' })],
        ['a thrown string', 'Maya'],
    ])('drops %s', (_description, error) => {
        const { message, stack } = redactError(error);

        expect(`${message} ${stack}`).not.toContain('Maya');
    });

    it('keeps the type and code', () => {
        expect(redactError(new AppError('storage_full')).message).toBe('AppError (storage_full)');
    });

    it('keeps the frames of a Hermes stack', () => {
        const frames = '    at saveDraft (address at index.android.bundle:1:2048)\n    at forEach (native)';
        const error = Object.assign(new TypeError('Maya'), { stack: `TypeError: Maya\n${frames}` });

        expect(redactError(error).stack).toBe(`Error: TypeError\n${frames}`);
    });
});
