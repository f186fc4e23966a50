/** Tabs and line feeds are kept, and so are the joiners inside emoji. */
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\u200B\uFEFF]/gu;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Returns `text` as the server stores it: trimmed NFC, with LF line endings and no invisible characters. */
export function normalizeText(text: string): string {
    return text.replace(LINE_BREAKS, '\n').replace(INVISIBLE_CHARACTERS, '').normalize().trim();
}
