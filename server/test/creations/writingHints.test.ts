import { describe, expect, it } from 'vitest';

import { findWritingHints } from '../../src/modules/creations/writingHints.js';

const LONG_SENTENCE =
    'When the bell rings at the end of the day the children in my class walk to the big gate near the road.';

describe('findWritingHints', () => {
    it.each([
        ['I should wait.', 'judging_word', 'should'],
        ['I MUSTN’T run.', 'judging_word', 'MUSTN’T'],
        ['Running is naughty.', 'judging_word', 'naughty'],
        ['You wait in line.', 'second_person', 'You'],
        ["It's your turn when Leo's done.", 'second_person', 'your'],
        ['The bus always comes.', 'absolute_word', 'always'],
        ['I will feel so happy.', 'promised_feeling', 'will feel so happy'],
        ['It won’t hurt.', 'promised_feeling', 'won’t hurt'],
        ['I make eye\r\ncontact.', 'masking_demand', 'eye contact'],
        ['I look my teacher in the eye.', 'masking_demand', 'look my teacher in the eye'],
        ['I use quiet hands.', 'masking_demand', 'quiet hands'],
        ['I sit still.', 'masking_demand', 'sit still'],
        [`School ends. ${LONG_SENTENCE}`, 'long_sentence', LONG_SENTENCE],
    ])('flags the story page %j as %s', (text, code, excerpt) => {
        expect(findWritingHints(text, 'story')).toEqual([{ code, excerpt }]);
    });

    it.each([
        'The dentist says, "You can rest now."',
        'The dentist asks, “Are you ready?”',
        "Mum says, 'It's your turn.'",
        'I might feel happy.',
        'There is mustard on my shoulder.',
        'I sit down and open my book.',
        'Cuando suena la campana al final del día los niños de mi clase caminan hasta la puerta grande junto a la calle.',
        '',
    ])('does not flag the story page %j', (text) => {
        expect(findWritingHints(text, 'story')).toEqual([]);
    });

    it.each([
        ['I sit down and open my book.', 'and open'],
        ['Wet the brush, then add toothpaste.', 'then add'],
        ['Rinse and spit.', 'and spit'],
        ['Open the tap. Wash both hands.', 'Wash'],
    ])('flags two actions in the step %j', (text, excerpt) => {
        expect(findWritingHints(text, 'routine')).toEqual([{ code: 'multiple_actions', excerpt }]);
    });

    it.each(['I put on my socks and shoes.', 'Then I dry my hands.', 'I get my comb and brush.'])(
        'does not flag the step %j',
        (text) => {
            expect(findWritingHints(text, 'routine')).toEqual([]);
        },
    );
});
