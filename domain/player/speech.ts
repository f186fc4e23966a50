import { escapeRegExp } from 'es-toolkit/string';

import type { PlayerSettings, Profile } from '@/domain/records';

export const NARRATION_RATES: Record<PlayerSettings['narrationSpeed'], number> = {
    slow: 0.8,
    normal: 1,
    fast: 1.2,
};

/** Cased letters only: scripts without case often use no spaces, and so have no word boundary to require. */
const WORD_CHARACTER = String.raw`[\p{Lu}\p{Ll}\p{N}]`;

/** Returns the text for device speech: `text` with each mention of `name` replaced by `namePronunciation`. */
export function applyNamePronunciation(
    text: string,
    { name, namePronunciation }: Pick<Profile, 'name' | 'namePronunciation'>,
): string {
    if (!namePronunciation) return text;
    const source = `(?<!${WORD_CHARACTER})${escapeRegExp(name.normalize())}(?!${WORD_CHARACTER})`;
    // A replacer function keeps `$&` and similar sequences in `namePronunciation` literal.
    return text.normalize().replace(new RegExp(source, 'giu'), () => namePronunciation);
}
