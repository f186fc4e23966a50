import { buildSubscriber, buildUser } from '@/__tests__/support/factories';
import { getTierAction, isPurchaseUnrecorded, type Entitlement } from '@/domain/account/billing';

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
        const user = buildSubscriber('standard', { billingStore: 'google_play' });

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
