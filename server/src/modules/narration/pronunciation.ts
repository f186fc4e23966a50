import { createLabelPattern } from '../creations/labelPattern.js';

/** Returns the text to synthesize: `text` with each mention of `name` replaced by `namePronunciation`. */
export function applyNamePronunciation(
    text: string,
    { name, namePronunciation }: { name: string; namePronunciation: string | null },
): string {
    if (namePronunciation === null) {
        return text;
    }
    // A replacer function keeps `$&` and similar sequences in `namePronunciation` literal.
    return text.normalize('NFC').replace(createLabelPattern(name), () => namePronunciation);
}
