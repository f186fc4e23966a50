/** Scripts that attach particles to a name, or use no spaces, and so have no word boundary to require. */
const UNSPACED_SCRIPTS = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{sc=Thai}`;
const WORD_CHARACTER = String.raw`(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}]`;

// Unicode property classes are slow to compile, so they are not part of each label's own pattern.
const WORD_END_PATTERN = new RegExp(`${WORD_CHARACTER}$`, 'u');
const WORD_START_PATTERN = new RegExp(`^${WORD_CHARACTER}`, 'u');

/** Matches `label` in NFC text, ignoring case, spacing and the apostrophe's form. */
function createLabelPattern(label: string): RegExp {
    const source = label
        .normalize('NFC')
        .replace(/[\\^$.*+?()[\]{}|]/g, String.raw`\$&`)
        .replace(/['’]/g, "['’]")
        .replace(/\s+/g, String.raw`\s+`);
    return new RegExp(source, 'giu');
}

function isWholeWord(text: string, index: number, length: number): boolean {
    // A code point has at most two UTF-16 units.
    const precedingText = text.slice(Math.max(0, index - 2), index);
    return !WORD_END_PATTERN.test(precedingText) && !WORD_START_PATTERN.test(text.slice(index + length));
}

/** Returns the index of the first whole-word mention of `label` in `text`, or -1. */
export function findLabelIndex(text: string, label: string): number {
    const matches = Array.from(text.normalize('NFC').matchAll(createLabelPattern(label)));
    return matches.find((match) => isWholeWord(match.input, match.index, match[0].length))?.index ?? -1;
}

/** Replaces each whole-word mention of `label` in `text`. */
export function replaceLabel(text: string, label: string, replacement: string): string {
    return text
        .normalize('NFC')
        .replace(createLabelPattern(label), (match, index: number, input: string) =>
            isWholeWord(input, index, match.length) ? replacement : match,
        );
}
