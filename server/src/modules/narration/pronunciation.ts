import { replaceLabel } from '../creations/labelMatching.js';

/** Returns the text to synthesize. The displayed text keeps the spelling of `name`. */
export function applyNamePronunciation(
    text: string,
    { name, namePronunciation }: { name: string; namePronunciation: string | null },
): string {
    return namePronunciation === null ? text : replaceLabel(text, name, namePronunciation);
}
