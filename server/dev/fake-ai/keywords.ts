/** Shorter words share their consonants with too many others: "store", "star". */
const CORRECTABLE_WORD_PATTERN = /\p{L}{6,}/gu;

/** Lowercases `text` and puts one space around each word, so that a substring match is a whole-word match. */
function normalizeWords(text: string): string {
    const words =
        text
            .normalize('NFC')
            .toLowerCase()
            .match(/[\p{L}\p{N}]+/gu) ?? [];
    return ` ${words.join(' ')} `;
}

/** True when `text` contains `keyword`, or its plural in "s", as whole words. */
export function containsKeyword(text: string, keyword: string): boolean {
    const words = normalizeWords(text);
    return words.includes(normalizeWords(keyword)) || words.includes(normalizeWords(`${keyword}s`));
}

/** `keywords` is a comma-separated list. */
export function containsAnyKeyword(text: string, keywords: string): boolean {
    return keywords.split(',').some((keyword) => containsKeyword(text, keyword));
}

/** Returns the first row with a keyword in `text`, so a table lists its specific rows before its general ones. */
export function findByKeyword<Row extends { keywords: string }>(rows: Row[], text: string): Row | undefined {
    return rows.find((row) => containsAnyKeyword(text, row.keywords));
}

/** Drops inner vowels and doubled letters, so that "dentist", "dentest" and "dentsit" have one key. */
function getSpellingKey(word: string): string {
    return word
        .toLowerCase()
        .replace(/(?!^)[aeiou]/g, '')
        .replace(/(.)\1/g, '$1');
}

/** Replaces each word of `text` that is a misspelling of a word in `keywords`. */
export function correctTypos(text: string, keywords: string): string {
    const knownWords: string[] = keywords.match(CORRECTABLE_WORD_PATTERN) ?? [];
    return text.replace(
        CORRECTABLE_WORD_PATTERN,
        (word) => knownWords.find((knownWord) => getSpellingKey(knownWord) === getSpellingKey(word)) ?? word,
    );
}
