import { type Styles, Text } from '@react-pdf/renderer';
import type { ReactElement } from 'react';
import { findFontFamily, FONT_FAMILIES } from './fonts.js';
import { colors } from './theme.js';

interface UserTextProps {
    text: string;
    style: Styles[string];
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/gu;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const RIGHT_TO_LEFT_STYLE = { direction: 'rtl', textAlign: 'right' } as const;

/** @react-pdf draws a character that no font has as an unrelated Latin one, or not at all. */
export function markMissingGlyphs(text: string): string {
    return text.replace(VISIBLE_CHARACTER_PATTERN, (character) =>
        findFontFamily([character]) ? character : '□',
    );
}

/** Text in any script, laid out in the direction of its first letter. */
export function UserText({ text, style }: UserTextProps): ReactElement {
    const printableText = markMissingGlyphs(text);
    const directionStyle = RIGHT_TO_LEFT_PATTERN.test(printableText) ? RIGHT_TO_LEFT_STYLE : {};
    // A line can break where the font changes, so punctuation must use the font of the letters.
    const letterFamily = findFontFamily(printableText.match(/\p{L}/gu) ?? []);
    const fontFamily = letterFamily ? [letterFamily, ...FONT_FAMILIES] : FONT_FAMILIES;

    return (
        <Text style={[{ fontFamily }, directionStyle, style]}>
            {printableText}
            {printableText !== text && (
                <Text style={{ fontSize: 9, color: colors.muted }}>
                    {'\nDayleaf can’t print the characters shown as boxes.'}
                </Text>
            )}
        </Text>
    );
}
