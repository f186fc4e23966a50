import { describe, expect, it } from 'vitest';

import { classifyByTerms, filterObjectPhrases } from '../../src/modules/images/termScreening.js';

describe('classifyByTerms', () => {
    it.each([
        'Mia gets a flu shot',
        'A nurse takes a blood test',
        'Leo is hitting a ball with a bat',
        'Leo shoots the basketball',
        'Hands are not for hitting',
        'Leo squeezes a ball instead of punching his brother',
        'Mia stands in the pool in her bathing suit',
        'Mia washes her hands at the bathroom sink',
        'Mia brushes her teeth',
        'The bell rings for the next class period',
        'Mia walks to her first period class',
        'Leo takes off his shoes and coat',
        'Leo puts on pajamas',
        'Soap kills germs',
        'A killer whale at the aquarium',
        'Leo stabs a potato with his fork',
        'Mia uses a glue gun in art class',
        'A rain shower has begun',
        'Mia sees her therapist in Sussex',
        'Mia peels grapes at the stable',
        'Killian hugs Winnie the Pooh',
    ])('allows %j', (text) => {
        expect(classifyByTerms([text])).toBe('allowed');
    });

    it.each([
        'Mia sits on the toilet',
        'Bath-time with bubbles',
        'Leo is showering',
        'Mia gets undressed',
        'Leo takes his shirt off',
        'Leo pulls down his pants',
        'Clean underwear',
        'Mia has her first period',
        'A physical exam at the clinic',
        'A rain shower, then a warm shower',
        'TOI\u200BLET',
    ])('classifies %j as personal care', (text) => {
        expect(classifyByTerms([text])).toBe('personal_care');
    });

    it.each([
        'An erotic poster',
        'A nude statue',
        'A man holds a gun',
        'A man punches a woman',
        'A humiliating punishment',
        'A murder in the shower',
        'TORTURE',
        'tórtüre',
        'tor\u200Bt\u00ADu\u2060re',
        'ｔｏｒｔｕｒｅ',
        'self-harm',
        'covered\r\n  in<>blood',
    ])('refuses %j', (text) => {
        expect(classifyByTerms([text])).toBe('refused');
    });

    it('applies the strictest category of all texts', () => {
        expect(classifyByTerms(['At the park', 'underwear', 'Max'])).toBe('personal_care');
    });

    it('does not join two texts into a harmless phrase', () => {
        expect(classifyByTerms(['A glass of water', 'gun'])).toBe('refused');
    });
});

describe('filterObjectPhrases', () => {
    it.each(["Mia's towel", 'a child', 'her robe', 'a doll', 'a gun', ' '])('removes %j', (phrase) => {
        expect(filterObjectPhrases(['hand soap', phrase], ['Mia'])).toEqual(['hand soap']);
    });
});
