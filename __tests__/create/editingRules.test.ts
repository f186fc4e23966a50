import { buildCreation, buildProfile } from '@/__tests__/support/factories';
import { listApprovalBlockers } from '@/domain/creations/approval';
import { listExampleNeeds } from '@/domain/creations/exampleNeeds';
import { getSharedOutfit, hasOutfitOffer } from '@/domain/creations/pageEditing';
import {
    applyUnsavedText,
    findTextError,
    normalizeFieldText,
    type UnsavedText,
} from '@/domain/creations/unsavedText';
import { moveItem, reorderItems } from '@/domain/ordering';
import type { Page } from '@/domain/records';

function buildPages(...pages: Partial<Page>[]) {
    return buildCreation({ pages }).pages;
}

function buildUnsavedText(overrides: Partial<UnsavedText>): UnsavedText {
    return { creationId: 'creation', pageId: 'a', fieldName: 'text', text: '', ...overrides };
}

describe('listApprovalBlockers', () => {
    it.each<[string, Partial<Page>]>([
        ['missingText', { text: '' }],
        ['missingImage', { imageState: 'failed' }],
        ['missingImage', { imageState: 'failed', imageKey: 'previous' }],
        ['missingImage', { imageState: 'pending' }],
        ['queuedImage', { imageState: 'pending', isImageQueued: true }],
    ])('reports %s for the page %j', (reason, page) => {
        expect(listApprovalBlockers(buildPages({}, page), [])).toEqual([{ reason, count: 1 }]);
    });

    it('ignores the invalid text of a deleted page', () => {
        expect(listApprovalBlockers(buildPages({}), [buildUnsavedText({ pageId: 'deleted' })])).toEqual([]);
    });
});

describe('unsaved text', () => {
    it.each([
        ['emoji', '🐶'.repeat(300)],
        ['decomposed accents', 'é'.normalize('NFD').repeat(300)],
        ['padded letters', `  ${'a'.repeat(300)}\r\n`],
    ])('accepts 300 %s', (_description, text) => {
        expect(findTextError(buildUnsavedText({ text }))).toBeNull();
    });

    it.each([
        ['title', 100],
        ['text', 300],
        ['sceneDescription', 1000],
        ['outfitOverride', 200],
    ] as const)('limits %s to %i characters', (fieldName, maxLength) => {
        const entry = buildUnsavedText({ fieldName, text: 'a'.repeat(maxLength + 1) });

        expect(findTextError(entry)).toEqual({ code: 'too_long', length: maxLength + 1, maxLength });
    });

    it.each([' ', '\u200b\u0000'])('rejects the blank title %j', (text) => {
        expect(findTextError(buildUnsavedText({ fieldName: 'title', text }))).toEqual({
            code: 'required',
        });
    });

    it('joins the lines of a pasted title', () => {
        expect(normalizeFieldText(buildUnsavedText({ fieldName: 'title', text: 'My\r\n day' }))).toBe(
            'My day',
        );
    });

    it('stores a blank outfit as null', () => {
        const creation = buildCreation({ pages: [{ id: 'a', outfitOverride: 'pajamas' }] });

        const content = applyUnsavedText(
            creation,
            buildUnsavedText({ fieldName: 'outfitOverride', text: ' ' }),
        );

        expect(content.pages[0].outfitOverride).toBeNull();
    });
});

describe('page order', () => {
    const pages = buildPages({ id: 'a' }, { id: 'b' }, { id: 'c' });

    it.each([
        ['c', 1, ['a', 'c', 'b']],
        ['a', 1, ['b', 'a', 'c']],
    ])('moves page %s to index %i', (pageId, targetIndex, expectedIds) => {
        expect(moveItem(pages, pageId, targetIndex).map(({ id }) => id)).toEqual(expectedIds);
    });

    it('keeps a page that synced during a drag', () => {
        expect(reorderItems(pages, ['c', 'deleted', 'b']).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
    });
});

describe('outfits', () => {
    it.each<[boolean, string | null, Partial<Page>]>([
        [true, 'red hoodie', {}],
        [false, null, {}],
        [false, 'Pajamas', {}],
        [false, 'red hoodie', { outfitOverride: 'robe' }],
        [false, 'red hoodie', { isPersonalCare: true }],
        [false, 'red hoodie', { isInferredOutfitRequired: false }],
    ])(
        'hasOutfitOffer is %s for the default outfit %s and the page %j',
        (expected, defaultOutfit, overrides) => {
            const [page] = buildPages({
                inferredOutfit: 'pajamas',
                isInferredOutfitRequired: true,
                ...overrides,
            });

            expect(hasOutfitOffer(page, buildProfile({ defaultOutfit }))).toBe(expected);
        },
    );

    it('has no shared outfit when one page differs', () => {
        expect(getSharedOutfit(buildPages({ outfitOverride: 'raincoat' }, {}))).toBeNull();
    });
});

describe('listExampleNeeds', () => {
    it.each([
        [2020, 'newSchool'],
        [1995, 'newJob'],
        [null, 'haircut'],
    ])('starts the examples for the birth year %s with %s', (birthYear, topic) => {
        expect(listExampleNeeds(birthYear, 'auto', 2027)[0].topic).toBe(topic);
    });

    it('lists only the requested type', () => {
        expect(listExampleNeeds(2020, 'routine', 2027).map(({ type }) => type)).toEqual([
            'routine',
            'routine',
            'routine',
        ]);
    });
});
