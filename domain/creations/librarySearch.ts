import { partition } from 'es-toolkit/array';

import type { Creation } from '@/domain/records';
import { createQueryMatcher, normalizeSearchText } from '@/domain/searchText';

interface SearchEntry {
    creation: Creation;
    title: string;
    /** The title and the text of every page. */
    fullText: string;
}

/** Records are immutable, so a sync normalizes only the creations that it changed. */
const entriesByCreation = new WeakMap<Creation, SearchEntry>();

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
    const matchesQuery = createQueryMatcher(query);
    const matches = index.filter(({ fullText }) => matchesQuery(fullText));
    const [titleMatches, pageMatches] = partition(matches, ({ title }) => matchesQuery(title));
    return [...titleMatches, ...pageMatches].map(({ creation }) => creation);
}
