import { describe, expect, it } from 'vitest';

import {
    findMentionedWorldItems,
    resolveOutfit,
    selectReferenceImages,
} from '../../src/modules/images/personalization.js';

describe('findMentionedWorldItems', () => {
    it.each([
        ['Max', 'Mia walks with Max.'],
        ['Max', 'MAX waits at the gate'],
        ['Max', "Mia holds Max's lead"],
        ['Max', 'Mia holds Max’s lead'],
        ['Zoë', 'Zoë waves'.normalize('NFD')],
        ['Zoë'.normalize('NFD'), 'ZOË waves'],
        ["Nana's house", 'At Nana’s\nhouse'],
        ['Dr. Lee (dentist)', 'Dr. Lee (dentist) smiles'],
        ['Барсик', 'Рядом сидит барсик'],
        ['ポチ', '公園でポチと歩く'],
    ])('matches the label %j in %j', (label, sceneDescription) => {
        expect(findMentionedWorldItems(sceneDescription, [{ label }])).toEqual([{ label }]);
    });

    it.each([
        ['Max', 'The maximum volume'],
        ['Max', 'At the IMAX'],
        ['Ren', 'René waves'],
        ['Zoe', 'Zoë waves'.normalize('NFD')],
        ['Dr. Lee', 'Dry Lee'],
    ])('does not match the label %j in %j', (label, sceneDescription) => {
        expect(findMentionedWorldItems(sceneDescription, [{ label }])).toEqual([]);
    });

    it('orders items by first mention', () => {
        const items = findMentionedWorldItems('Nana walks Max', [{ label: 'Max' }, { label: 'Nana' }]);

        expect(items).toEqual([{ label: 'Nana' }, { label: 'Max' }]);
    });
});

describe('selectReferenceImages', () => {
    it.each([
        [5, ['mia', 'max-1', 'max-2', 'nana-1', 'nana-2']],
        [4, ['mia', 'max-1', 'nana-1']],
        [2, ['mia', 'max-1']],
        [1, ['mia']],
    ])('with maxCount %i selects %j', (maxCount, expectedPhotoKeys) => {
        const references = selectReferenceImages(
            { name: 'Mia', photoKey: 'mia' },
            [
                { kind: 'pet', label: 'Max', relation: 'dog', photoKeys: ['max-1', 'max-2'] },
                { kind: 'person', label: 'Nana', relation: null, photoKeys: ['nana-1', 'nana-2'] },
            ],
            maxCount,
        );

        expect(references.map((reference) => reference.photoKey)).toEqual(expectedPhotoKeys);
    });
});

describe('resolveOutfit', () => {
    it.each([
        ['pajamas', 'red hoodie', 'pajamas'],
        [null, 'red hoodie', 'red hoodie'],
        [null, null, 'school uniform'],
    ])('with override %j and default %j returns %j', (outfitOverride, defaultOutfit, expectedOutfit) => {
        const outfit = resolveOutfit({ outfitOverride, inferredOutfit: 'school uniform' }, { defaultOutfit });

        expect(outfit).toBe(expectedOutfit);
    });
});
