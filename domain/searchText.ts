import { deburr } from 'es-toolkit/string';

/** Phone keyboards curl apostrophes and quotes, and pasted text carries invisible format characters. */
const IGNORED_CHARACTERS = /['‘’ʼ`´"“”\p{Cf}]/gu;
const TERM_SEPARATOR = /[\s\p{Cc}]+/u;

/** `deburr` decomposes only Latin letters itself. Upper case also merges the two forms of the Greek sigma. */
export function normalizeSearchText(text: string): string {
    return deburr(text.normalize('NFD')).replace(IGNORED_CHARACTERS, '').toUpperCase();
}

/** Returns a predicate that is true for normalized text that contains every word of `query`. */
export function createQueryMatcher(query: string): (normalizedText: string) => boolean {
    const terms = normalizeSearchText(query).split(TERM_SEPARATOR);
    return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
