import { partition } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';

import type { Creation } from '@/domain/records';

/** Phone keyboards curl apostrophes and quotes, and pasted text carries invisible format characters. */
const IGNORED_CHARACTERS = /['‘’ʼ`´"“”\p{Cf}]/gu;
const TERM_SEPARATOR = /[\s\p{Cc}]+/u;

interface SearchEntry {
    creation: Creation;
    title: string;
    /** The title and the text of every page. */
    fullText: string;
}

/** Records are immutable, so a sync normalizes only the creations that it changed. */
const entriesByCreation = new WeakMap<Creation, SearchEntry>();

/** `deburr` decomposes only Latin letters itself. Upper case also merges the two forms of the Greek sigma. */
function normalizeSearchText(text: string): string {
    return deburr(text.normalize('NFD')).replace(IGNORED_CHARACTERS, '').toUpperCase();
}

function getSearchEntry(creation: Creation): SearchEntry {
    const { title, pages } = creation;
    const entry = entriesByCreation.get(creation) ?? {
        creation,
        title: normalizeSearchText(title),
        fullText: normalizeSearchText([title, ...pages.map(({ text }) => text)].join(' ')),
    };
    entriesByCreation.set(creation, entry);
    return entry;
}

/** Normalizes ahead of typing, which leaves only substring comparisons for each keystroke. */
export function createSearchIndex(creations: Creation[]): SearchEntry[] {
    return creations.map(getSearchEntry);
}

/** Returns the creations that contain every word of `query`, with title matches first. */
export function searchCreations(index: SearchEntry[], query: string): Creation[] {
    const terms = normalizeSearchText(query).split(TERM_SEPARATOR);
    const hasAllTerms = (text: string): boolean => terms.every((term) => text.includes(term));
    const matches = index.filter(({ fullText }) => hasAllTerms(fullText));
    const [titleMatches, pageMatches] = partition(matches, ({ title }) => hasAllTerms(title));
    return [...titleMatches, ...pageMatches].map(({ creation }) => creation);
}
