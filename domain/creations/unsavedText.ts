import { z } from 'zod';

import { updatePage } from '@/domain/creations/pageEditing';
import type { CreationContent } from '@/domain/records';
import { normalizeText } from '@/domain/textNormalization';
import limits from '@/generated/limits.json';

export const unsavedTextSchema = z.object({
    creationId: z.string(),
    /** Null for the title. */
    pageId: z.string().nullable(),
    fieldName: z.enum(['title', 'text', 'sceneDescription', 'outfitOverride']),
    text: z.string(),
});

/** Text that was typed in the editor and is not yet part of its creation. */
export type UnsavedText = z.infer<typeof unsavedTextSchema>;

export type TextFieldRef = Omit<UnsavedText, 'text'>;

type TextError = { code: 'required' } | { code: 'too_long'; length: number; maxLength: number };

const MAX_LENGTHS = {
    title: limits.titleMaxLength,
    text: limits.pageTextMaxLength,
    sceneDescription: limits.sceneDescriptionMaxLength,
    outfitOverride: limits.outfitMaxLength,
};

export function isSameField(first: TextFieldRef, second: TextFieldRef): boolean {
    return (
        first.creationId === second.creationId &&
        first.pageId === second.pageId &&
        first.fieldName === second.fieldName
    );
}

/** Returns `text` as the server stores it. */
export function normalizeFieldText({ fieldName, text }: UnsavedText): string {
    const normalizedText = normalizeText(text);
    const isSingleLine = fieldName === 'title' || fieldName === 'outfitOverride';
    return isSingleLine ? normalizedText.replace(/\s+/g, ' ') : normalizedText;
}

export function findTextError(entry: UnsavedText): TextError | null {
    const { length } = Array.from(normalizeFieldText(entry));
    const maxLength = MAX_LENGTHS[entry.fieldName];
    if (length > maxLength) return { code: 'too_long', length, maxLength };
    return entry.fieldName === 'title' && length === 0 ? { code: 'required' } : null;
}

export function applyUnsavedText(content: CreationContent, entry: UnsavedText): CreationContent {
    const { pageId, fieldName } = entry;
    const text = normalizeFieldText(entry);
    if (pageId === null) return { ...content, title: text };
    const value = fieldName === 'outfitOverride' && text === '' ? null : text;
    return { ...content, pages: updatePage(content.pages, pageId, { [fieldName]: value }) };
}
