import { buildCreation, buildUser } from '@/__tests__/support/factories';
import { canGenerateImages, getFreeCreationsLeft } from '@/domain/account/tiers';

it.each([
    { tier: 'free', freeCreationsUsed: 0, expected: 5 },
    { tier: 'free', freeCreationsUsed: 6, expected: 0 },
    { tier: 'standard', freeCreationsUsed: 5, expected: null },
] as const)(
    'leaves $expected free creations on the $tier tier after $freeCreationsUsed',
    ({ expected, ...user }) => {
        expect(getFreeCreationsLeft(buildUser(user))).toBe(expected);
    },
);

it.each([
    { tier: 'free', countsAgainstQuota: false, expected: false },
    { tier: 'free', countsAgainstQuota: true, expected: true },
    { tier: 'standard', countsAgainstQuota: false, expected: true },
] as const)(
    'allows images past the quota: $expected on the $tier tier with countsAgainstQuota $countsAgainstQuota',
    ({ tier, countsAgainstQuota, expected }) => {
        expect(
            canGenerateImages(
                buildUser({ tier, freeCreationsUsed: 5 }),
                buildCreation({ countsAgainstQuota }),
            ),
        ).toBe(expected);
    },
);
