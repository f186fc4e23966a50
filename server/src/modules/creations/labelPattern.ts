/** Scripts that attach particles to a name, or use no spaces, and so have no word boundary to require. */
const UNSPACED_SCRIPTS = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{sc=Thai}`;
const WORD_CHARACTER = String.raw`(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}]`;

/** Matches `label` as whole words in NFC text, ignoring case, spacing and the apostrophe's form. */
export function createLabelPattern(label: string): RegExp {
    const source = label
        .normalize('NFC')
        .trim()
        .replace(/[\\^$.*+?()[\]{}|]/g, String.raw`\$&`)
        .replace(/['’]/g, "['’]")
        .replace(/\s+/g, String.raw`\s+`);
    return new RegExp(`(?<!${WORD_CHARACTER})${source}(?!${WORD_CHARACTER})`, 'giu');
}

/** Returns the index of the first mention of `label` in `text`, or -1. */
export function findLabelIndex(text: string, label: string): number {
    return text.normalize('NFC').search(createLabelPattern(label));
}
