import { describe, expect, it } from 'vitest';

import { limits } from '../../src/limits.js';
import { getDuplicateTitle } from '../../src/modules/creations/creationRules.js';

describe('getDuplicateTitle', () => {
    it.each([
        ['Haircut', 'Haircut (2)'],
        ['Haircut (2)', 'Haircut (3)'],
        ['Camp (2027)', 'Camp (2027) (2)'],
    ])('numbers "%s" as "%s"', (title, expectedTitle) => {
        expect(getDuplicateTitle(title)).toBe(expectedTitle);
    });

    it('stays within titleMaxLength', () => {
        const title = getDuplicateTitle('🦖'.repeat(limits.titleMaxLength));

        expect(Array.from(title)).toHaveLength(limits.titleMaxLength);
    });
});
