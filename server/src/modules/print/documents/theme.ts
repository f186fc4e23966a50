import { FONT_FAMILIES } from './fonts.js';

export const colors = {
    foreground: '#1E2A33',
    muted: '#56636E',
    border: '#C9C4B7',
    accent: '#19669B',
    accentSoft: '#E2F0FA',
};

export const PAGE_MARGIN = 36;

export const pageStyle = {
    padding: PAGE_MARGIN,
    paddingBottom: 48,
    fontFamily: FONT_FAMILIES,
    color: colors.foreground,
};

export const PAGE_SIZES = { a4: 'A4', letter: 'LETTER' } as const;
