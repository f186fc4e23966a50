const MAX_PHRASE_WORD_COUNT = 14;
const MAX_PHRASE_LENGTH = 80;

/** Matches "Please write a story about", "Leo is afraid of" and similar words before the subject. */
const REQUEST_PREFIX_PATTERN =
    /^.*?\b(?:about|(?:routine|story|steps|prepare|ready) for|help\b.*? with|help(?= \w+ing\b)|(?:afraid|scared) of|struggles with|ha(?:s|ve)(?= an? )|hates|(?:is|are|am)(?= \w+ing\b))\s+/i;
const SENTENCE_END_PATTERN = /(?<!\b(?:Dr|Mr|Mrs|Ms|St))[.!?]+(?:\s|$)|\n/;
const SECOND_CLAUSE_PATTERN = /,? (?:but|because|and (?:he|she|they|it|we|I|is|gets|hates))\b.*/is;
/** Matches a phrase that starts with a determiner or a gerund, or has at most two words. */
const NOUN_PHRASE_PATTERN = /^(?:(?:an?|the|my|our|\w+ing) |\S+(?: \S+)?$)/i;
const CLAUSE_PATTERN =
    /\b(?:he|she|they|we|I|it|is|are|was|has|have|will|can|does|\w+n['’]t|needs|wants|gets|keeps)\b/i;
const ENGLISH_WORD_PATTERN =
    /\b(?:the|an|to|at|of|for|with|and|is|has|my|his|her|their|our|new|\w+ing)\b|^a /i;
const GENERAL_QUESTION_PATTERN =
    /^(?:what|who|when|where|why|how (?:much|many))\b(?!.*\b(?:he|she|they|we|my)\b).*\?$/is;

export function capitalizeSentences(text: string): string {
    return text.replace(/(?<=^|[.!?] )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** Shortens the creator's `text` to a first-person phrase that fits inside a sentence. */
export function convertToPhrase(text: string, properNames: string[]): string {
    const firstSentence = text.split(SENTENCE_END_PATTERN).find((sentence) => sentence.trim()) ?? text;
    const words = firstSentence.trim().split(/\s+/).slice(0, MAX_PHRASE_WORD_COUNT).join(' ');
    const phrase = Array.from(words)
        .slice(0, MAX_PHRASE_LENGTH)
        .join('')
        .replace(/\b(?:his|her|their)(?= )/gi, 'my');
    const startsWithName = properNames.some((name) => phrase.startsWith(name));
    return startsWithName
        ? phrase
        : phrase.replace(/^(?:A\b|\p{Lu}(?=\p{Ll}))/u, (letter) => letter.toLowerCase());
}

export function removeSecondClause(text: string): string {
    return text.replace(SECOND_CLAUSE_PATTERN, '');
}

export function extractSubject(request: string, properNames: string[]): string {
    return convertToPhrase(
        removeSecondClause(request.replace(/(?<=\S):\s.*/s, '').replace(REQUEST_PREFIX_PATTERN, '')),
        properNames,
    );
}

/** False for another language, a lone word and a general knowledge question. */
export function isEnglishDescription(request: string): boolean {
    return ENGLISH_WORD_PATTERN.test(request) && !GENERAL_QUESTION_PATTERN.test(request);
}

/** True when `phrase` can follow "This story is about". */
export function isNounPhrase(phrase: string): boolean {
    return NOUN_PHRASE_PATTERN.test(phrase) && !CLAUSE_PATTERN.test(phrase);
}

/** Returns the steps of a request such as "Feeding the cat: get the bowl, add food, put it down". */
export function extractListedSteps(request: string, properNames: string[]): string[] {
    const list = /:\s(.+)/s.exec(request)?.[1] ?? (/\bthen\b/i.test(request) ? request : '');
    const steps = list
        .split(/[,;.\n]|\b(?:and )?then\b/i)
        .map((step) => step.trim().replace(/^(?:and|first|finally|-) /i, ''))
        .filter((step) => /\p{L}/u.test(step));
    return steps.length > 1 ? steps.map((step) => convertToPhrase(step, properNames)) : [];
}
