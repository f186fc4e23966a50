import { createRequire } from 'node:module';
import path from 'node:path';
import { Font } from '@react-pdf/renderer';

const require = createRequire(import.meta.url);

/** In fallback order. Lexend covers Latin only; Noto Sans adds Cyrillic, Greek and Devanagari. */
const FONT_FILES = {
    Lexend: require.resolve('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf'),
    'Noto Sans': require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
    Emoji: require.resolve('@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf'),
    // @react-pdf misplaces the dots of Noto Sans Arabic.
    Arabic: require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf'),
    Hebrew: require.resolve('@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf'),
    'Chinese and Japanese': path.join(
        require.resolve('@embedpdf/fonts-sc'),
        '../../fonts/NotoSansHans-Medium.otf',
    ),
    Korean: require.resolve('@expo-google-fonts/gowun-dodum/400Regular/GowunDodum_400Regular.ttf'),
};

export const FONT_FAMILIES = Object.keys(FONT_FILES);

const MAX_UNBROKEN_WORD_LENGTH = 14;
const IDEOGRAPH_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

for (const [family, file] of Object.entries(FONT_FILES)) {
    Font.register({ family, src: file });
}

// Hyphenation hinders early readers, so only a word that may be wider than a card can break.
Font.registerHyphenationCallback((word, splitByDefaultRules) => {
    if (IDEOGRAPH_PATTERN.test(word)) {
        return splitByDefaultRules(word);
    }
    return word.length > MAX_UNBROKEN_WORD_LENGTH ? (word.match(/.{1,5}\p{M}*/gu) ?? [word]) : [word];
});

/** Reads each font file once per process. */
export async function loadFonts(): Promise<void> {
    await Promise.all(FONT_FAMILIES.map((fontFamily) => Font.load({ fontFamily })));
}

/** Returns the first family that has a glyph for each of `characters`. Requires `loadFonts`. */
export function findFontFamily(characters: string[]): string | undefined {
    return FONT_FAMILIES.find((fontFamily) => {
        const font = Font.getFont({ fontFamily }).data;
        return characters.every((character) => font?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
    });
}
