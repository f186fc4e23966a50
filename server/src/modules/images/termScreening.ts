import type { ScreeningReply } from '../../integrations/ai/prompts/screening.prompt.js';
import { findLabelIndex } from '../creations/labelMatching.js';
import {
    HARMLESS_PHRASES,
    NUDITY_TERMS,
    PERSON_TERMS,
    PERSONAL_CARE_TERMS,
    REFUSED_TERMS,
} from './screeningTerms.js';

function compileTerms(terms: string[], flags = ''): RegExp {
    return new RegExp(String.raw`\b(?:${terms.join('|')})\b`, flags);
}

const HARMLESS_PATTERN = compileTerms(HARMLESS_PHRASES, 'g');
const REFUSED_PATTERN = compileTerms(REFUSED_TERMS);
const NUDITY_PATTERN = compileTerms(NUDITY_TERMS);
const PERSONAL_CARE_PATTERN = compileTerms(PERSONAL_CARE_TERMS);
const NON_OBJECT_PATTERN = compileTerms([...PERSON_TERMS, ...NUDITY_TERMS, ...REFUSED_TERMS]);

/** Removes case, accents and zero-width characters, and reduces word separators to one space. */
function normalizeText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, '')
        .replace(/[\s\p{Cc}\p{Pd}_<>]+/gu, ' ');
}

/** Classifies the user-written `texts` of one image prompt. No phrase matches across two texts. */
export function classifyByTerms(texts: string[]): ScreeningReply['category'] {
    const text = texts.map(normalizeText).join('\n').replace(HARMLESS_PATTERN, '\n');
    if (REFUSED_PATTERN.test(text)) {
        return 'refused';
    }
    if (PERSONAL_CARE_PATTERN.test(text)) {
        return 'personal_care';
    }
    return NUDITY_PATTERN.test(text) ? 'refused' : 'allowed';
}

/** Returns the non-blank `phrases` that mention no person, body, refused term or entry of `names`. */
export function filterObjectPhrases(phrases: string[], names: string[]): string[] {
    return phrases.filter(
        (phrase) =>
            phrase.trim() !== '' &&
            !NON_OBJECT_PATTERN.test(normalizeText(phrase)) &&
            names.every((name) => findLabelIndex(phrase, name) === -1),
    );
}
