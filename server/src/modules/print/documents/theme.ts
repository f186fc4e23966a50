import { createRequire } from 'node:module';

import { Font } from '@react-pdf/renderer';

const require = createRequire(import.meta.url);

/** In fallback order. Lexend covers Latin only; Noto Sans adds Cyrillic and Greek. */
const FONT_FILES = {
    Lexend: require.resolve('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf'),
    'Noto Sans': require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
    'Noto Emoji': require.resolve('@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf'),
};

const MAX_UNBROKEN_WORD_LENGTH = 14;

for (const [family, file] of Object.entries(FONT_FILES)) {
    Font.register({ family, src: file });
}

// Hyphenation hinders early readers, so only a word that may be wider than a card can break.
Font.registerHyphenationCallback((word) =>
    word.length > MAX_UNBROKEN_WORD_LENGTH ? (word.match(/.{1,5}/gu) ?? [word]) : [word],
);

export const colors = {
    foreground: '#1E2A33',
    muted: '#56636E',
    surfaceMuted: '#EFECE4',
    border: '#C9C4B7',
    accent: '#19669B',
    accentSoft: '#E2F0FA',
};

export const PAGE_MARGIN = 36;

export const pageStyle = {
    padding: PAGE_MARGIN,
    paddingBottom: 48,
    fontFamily: Object.keys(FONT_FILES),
    color: colors.foreground,
};

export const PAGE_SIZES = { a4: 'A4', letter: 'LETTER' } as const;
