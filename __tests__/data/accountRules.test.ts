import { buildCreation, buildProfile, buildUser } from '@/__tests__/support/factories';
import { canGenerateImages, getFreeCreationsLeft } from '@/domain/account/tiers';
import { resolveOutfit, resolveVoiceId } from '@/domain/creations/personalization';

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

it.each([
    { outfitOverride: 'pajamas', defaultOutfit: 'red hoodie', expected: 'pajamas' },
    { outfitOverride: null, defaultOutfit: 'red hoodie', expected: 'red hoodie' },
    { outfitOverride: null, defaultOutfit: null, expected: 'uniform' },
])(
    'resolves override $outfitOverride and default $defaultOutfit to $expected',
    ({ outfitOverride, defaultOutfit, expected }) => {
        expect(
            resolveOutfit({ outfitOverride, inferredOutfit: 'uniform' }, buildProfile({ defaultOutfit })),
        ).toBe(expected);
    },
);

it.each([
    { voiceId: 'creation', defaultVoiceId: 'profile', expected: 'creation' },
    { voiceId: null, defaultVoiceId: 'profile', expected: 'profile' },
    { voiceId: null, defaultVoiceId: null, expected: 'account' },
])('uses the voice of the $expected when no closer one is set', ({ voiceId, defaultVoiceId, expected }) => {
    expect(
        resolveVoiceId(
            { voiceId },
            buildProfile({ defaultVoiceId }),
            buildUser({ defaultVoiceId: 'account' }),
        ),
    ).toBe(expected);
});
