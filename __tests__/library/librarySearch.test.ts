import { buildCreation } from '@/__tests__/support/factories';
import { createSearchIndex, searchCreations } from '@/domain/creations/librarySearch';
import type { Creation } from '@/domain/records';

function searchTitles(creations: Creation[], query: string): string[] {
    return searchCreations(createSearchIndex(creations), query).map(({ title }) => title);
}

describe('searchCreations', () => {
    it.each([
        ['part of a word', 'At the dentist', 'dent'],
        ['another case', 'At the dentist', 'DENTIST'],
        ['a query without accents', 'Zoë at the café', 'zoe cafe'],
        ['a title without accents', 'At the cafe', 'café'],
        ['a decomposed accent', 'At the caf\u00e9', 'cafe\u0301'],
        ['a letter with a stroke', 'Michał and Søren', 'michal soren'],
        ['a Greek accent and final sigma', 'Ο Νίκος', 'νικοσ'],
        ['a Cyrillic diaeresis', 'Алёна', 'алена'],
        ['a curly apostrophe in the query', "Leo's day", 'leo’s'],
        ['a curly apostrophe in the title', 'Leo’s day', "leo's"],
        ['an omitted apostrophe', 'Leo’s day', 'leos'],
        ['quotes around the query', 'At the dentist', '“dentist”'],
        ['extra spaces', 'My new school', '  new \u00a0 school '],
        ['pasted control characters', 'My new school', 'new\u200b\r\nschool\u0000'],
        ['another word order', 'My new school', 'school new'],
        ['regular expression syntax', 'Maths (1+1)', '(1+'],
        ['a blank query', 'My new school', '  '],
    ])('matches with %s', (_description, title, query) => {
        expect(searchTitles([buildCreation({ title })], query)).toEqual([title]);
    });

    it('requires every word', () => {
        expect(searchTitles([buildCreation({ title: 'My new school' })], 'new dentist')).toEqual([]);
    });

    it('ignores scene descriptions', () => {
        const creation = buildCreation({ pages: [{ sceneDescription: 'A sunny park' }] });

        expect(searchTitles([creation], 'park')).toEqual([]);
    });

    it('lists title matches before page text matches', () => {
        const creations = [
            buildCreation({ title: 'Good morning', pages: [{ text: 'I walk to school.' }] }),
            buildCreation({ title: 'My new school' }),
        ];

        expect(searchTitles(creations, 'school')).toEqual(['My new school', 'Good morning']);
    });
});

describe('createSearchIndex', () => {
    afterEach(() => jest.restoreAllMocks());

    it('leaves only the query to normalize in a search of 500 creations', () => {
        const index = createSearchIndex(Array.from({ length: 500 }, () => buildCreation()));
        const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

        searchCreations(index, 'dentist');

        expect(normalizeSpy).toHaveBeenCalledTimes(1);
    });

    it('reuses the entry of a creation that has not changed', () => {
        const creation = buildCreation();
        const [expectedEntry] = createSearchIndex([creation]);

        const [entry] = createSearchIndex([creation, buildCreation()]);

        expect(entry).toBe(expectedEntry);
    });
});
