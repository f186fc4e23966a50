import { buildProfile, buildUser } from '@/__tests__/support/factories';
import { resolveOutfit, resolveVoiceId } from '@/domain/creations/personalization';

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
