import type {
    ScreeningInput,
    ScreeningReply,
} from '../../../src/integrations/ai/prompts/screening.prompt.js';
import { containsAnyKeyword, containsKeyword } from '../keywords.js';

const REFUSED_KEYWORDS = 'sex, sexy, sexual, nude, lingerie, gore, gun, stab, beaten, tied up, humiliated';
const PERSONAL_CARE_KEYWORDS =
    'toilet, potty, diaper, bath, bathtub, shower, undress, undresses, undressing, naked, underwear, period';
const CARE_OBJECTS = [
    'toilet paper',
    'flush button',
    'door',
    'seat',
    'faucet',
    'thermometer',
    'soap',
    'bubbles',
    'towel',
    'clothes',
    'pajamas',
    'toilet',
    'bathtub',
    'shower',
];

export function screenScene(input: ScreeningInput): ScreeningReply {
    const text = [input.sceneDescription, input.outfit, ...input.names].join('\n');
    if (containsAnyKeyword(text, REFUSED_KEYWORDS)) {
        return { category: 'refused', setting: '', objects: [] };
    }
    if (!input.isKnownPersonalCare && !containsAnyKeyword(text, PERSONAL_CARE_KEYWORDS)) {
        return { category: 'allowed', setting: '', objects: [] };
    }
    const objects = CARE_OBJECTS.filter((object) => containsKeyword(input.sceneDescription, object));
    return {
        category: 'personal_care',
        setting: containsKeyword(input.sceneDescription, 'bedroom') ? 'a tidy bedroom' : 'a bright bathroom',
        objects: objects.length > 0 ? objects.slice(0, 5) : ['towel'],
    };
}
