import { describe, expect, it } from 'vitest';

import { applyNamePronunciation } from '../../src/modules/narration/pronunciation.js';

describe('applyNamePronunciation', () => {
    it.each([
        ['Niamh', 'Neev', "Niamh waves. This is NIAMH's bag.", "Neev waves. This is Neev's bag."],
        ['Zoë', 'Zo-ee', 'Zoë waves.'.normalize('NFD'), 'Zo-ee waves.'],
        ['Al', 'Ahl', 'Al also walks.', 'Ahl also walks.'],
        ['Mia', '$& ah', 'Mia waves.', '$& ah waves.'],
        ['Mia', null, 'Mia waves.', 'Mia waves.'],
    ])('speaks %j as %j in %j', (name, namePronunciation, text, expectedText) => {
        expect(applyNamePronunciation(text, { name, namePronunciation })).toBe(expectedText);
    });
});
