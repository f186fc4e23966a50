import { z } from 'zod';

import { limits } from './limits.js';

// PostgreSQL rejects NUL. Tabs and line feeds are kept, and so are the joiners inside emoji.
const INVISIBLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|[\u200B\uFEFF]/gu;

// PostgreSQL rejects year 0000, and an offset can move year 9999 out of the ISO 8601 range.
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;

/** Returns trimmed, well-formed NFC text with LF line endings and no control characters. */
function normalizeText(text: string): string {
    return text
        .toWellFormed()
        .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(INVISIBLE_CHARACTER_PATTERN, '')
        .normalize('NFC')
        .trim();
}

/** Like `normalizeText`, and replaces each run of whitespace with one space. */
export function normalizeLine(text: string): string {
    return normalizeText(text).replace(/\s+/g, ' ');
}

/** Multiline text. It may be empty; add `.min(1)` to require it. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z.string().overwrite(normalizeText).max(maxLength);
}

/** Single-line text. It may be empty; add `.min(1)` to require it. */
export function createLineSchema(maxLength: number): z.ZodString {
    return z.string().overwrite(normalizeLine).max(maxLength);
}

/** Accepts null as well, and parses blank text to null. */
export function mapBlankToNull(schema: z.ZodString): z.ZodType<string | null, string | null> {
    return schema.transform((text) => (text === '' ? null : text)).nullable();
}

export function hasUniqueIds(records: { id: string }[]): boolean {
    return new Set(records.map((record) => record.id)).size === records.length;
}

function hasSupportedYear(isoDate: string): boolean {
    return SUPPORTED_YEAR_PATTERN.test(isoDate);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
/** The input of a route that takes only `:id`. */
export const idInput = { params: idParamsSchema };
export const dateSchema = z.iso
    .date({ abort: true })
    .refine(hasSupportedYear, 'The year must be from 1900 to 2999');
export const timestampSchema = z.iso
    .datetime({ offset: true, abort: true })
    .refine(hasSupportedYear, 'The year must be from 1900 to 2999');
export const nameSchema = createLineSchema(limits.nameMaxLength).min(1);
export const titleSchema = createLineSchema(limits.titleMaxLength).min(1);
export const outfitSchema = mapBlankToNull(createLineSchema(limits.outfitMaxLength));
export const timerSecondsSchema = z.int().min(limits.timerMinSeconds).max(limits.timerMaxSeconds);
