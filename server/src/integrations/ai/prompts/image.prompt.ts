export interface ReferenceSubject {
    kind: 'main person' | 'person' | 'pet' | 'place' | 'thing';
    label: string;
    relation: string | null;
}

interface ScenePromptInput {
    sceneDescription: string;
    name: string;
    age: number | null;
    outfit: string;
    /** One entry per reference image, in upload order. */
    references: ReferenceSubject[];
}

/** Shared by every prompt, so that all pages of a creation have one style. */
const STYLE =
    'A realistic, calm, uncluttered square photograph, taken at eye level in soft, even light, with gentle ' +
    'natural colors, one clear subject and a simple, tidy background. It contains no lettering, numbers, ' +
    'logos, captions, borders or panels.';

const PEOPLE_RULES =
    'Keep each face, hairstyle, skin tone, build, pair of glasses and assistive device true to its reference ' +
    'image, and each pet, place and thing true to its own. Take no clothing or pose from the reference ' +
    'images. Show each person and pet of the reference images once, relaxed, with a natural expression. ' +
    'Everyone is fully clothed. Any swimwear is a swim shirt and shorts.';

const REVEALING_SWIMWEAR_PATTERN = /\b(?:bikinis?|speedos?|swim(?:ming)? (?:trunks|briefs))\b/giu;

/**
 * Keeps `text` on one line, so that it cannot imitate another prompt field. Angle brackets are removed
 * because stable-diffusion.cpp reads a tag in the prompt as settings.
 */
function sanitizeText(text: string): string {
    return text
        .replace(/[<>\s\p{Cc}]+/gu, ' ')
        .replace(REVEALING_SWIMWEAR_PATTERN, 'swim shirt and shorts')
        .trim();
}

function describeReference({ kind, label, relation }: ReferenceSubject, index: number): string {
    const role = relation ? `${kind}, ${sanitizeText(relation)}` : kind;
    return `Reference image ${index + 1}: ${sanitizeText(label)} (${role})`;
}

export function buildScenePrompt(input: ScenePromptInput): string {
    return [
        STYLE,
        `Scene: ${sanitizeText(input.sceneDescription)}`,
        `Main person: ${sanitizeText(input.name)}`,
        ...(input.age === null ? [] : [`Age of the main person: ${input.age}`]),
        `Outfit of the main person: ${sanitizeText(input.outfit) || 'everyday clothes that suit the scene'}`,
        ...input.references.map(describeReference),
        PEOPLE_RULES,
    ].join('\n');
}

/** Does not mention people even to exclude them: image models tend to draw whatever a prompt names. */
export function buildObjectsOnlyPrompt(phrases: string[]): string {
    return [
        STYLE,
        `Scene: ${phrases.map(sanitizeText).join(', ')}`,
        'A still life of objects only, in an empty, unoccupied room.',
    ].join('\n');
}
