/** A photo in a form: one that is already stored, or a picked file that Save will upload. */
export type PhotoSelection = { mediaKey: string } | { fileUri: string };
