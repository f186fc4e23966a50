import sharp from 'sharp';

import { containsAnyKeyword, findByKeyword } from '../keywords.js';
import {
    ACTION_ICONS,
    BACKDROPS,
    CLOTHING_COLORS,
    POSES,
    PROFESSIONALS,
    PROPS,
    RELATIVES,
} from './keywordTables.js';
import type { Figure } from './shapes.js';

const MIN_ADULT_FIGURE_AGE = 15;
const DEFAULT_SKIN_COLOR = '#C58B63';
const PROFESSIONAL_SKIN_COLOR = '#E0AC86';
const SKIN_COLORS = [
    { minRedLevel: 215, color: '#F0C8A8' },
    { minRedLevel: 165, color: DEFAULT_SKIN_COLOR },
    { minRedLevel: 115, color: '#A96E4C' },
    { minRedLevel: 0, color: '#845338' },
];

export interface Scene {
    backdrop: string;
    icon?: string;
    /** Absent when the picture shows objects only. */
    mainFigure?: Figure;
    companions: Figure[];
    hasDog: boolean;
    insetPhotos: Buffer[];
}

interface Reference {
    kind: string;
    /** The label and the relation. */
    description: string;
    photo: Buffer;
}

function readPromptField(prompt: string, name: string): string {
    return new RegExp(`^${name}: (.*)$`, 'm').exec(prompt)?.[1] ?? '';
}

/** Returns one reference per subject, although a subject may have several photos. */
function readReferences(prompt: string, photos: Buffer[]): Reference[] {
    const references = photos.map((photo, index) => {
        const field = readPromptField(prompt, `Reference image ${index + 1}`);
        const [, label = '', kind = '', relation = ''] =
            /^(.*) \((main person|person|pet|place|thing)(.*)\)$/.exec(field) ?? [];
        return { kind, description: label + relation, photo };
    });
    return [...new Map(references.map((reference) => [reference.description, reference])).values()];
}

/** Assumes that the center of `photo` shows the face. */
async function estimateSkinColor(photo: Buffer): Promise<string> {
    const redLevels = await sharp(photo).resize(5, 5).extractChannel('red').raw().toBuffer();
    const centerLevel = redLevels.readUInt8(Math.floor(redLevels.length / 2));
    return SKIN_COLORS.find(({ minRedLevel }) => centerLevel >= minRedLevel)?.color ?? DEFAULT_SKIN_COLOR;
}

function createMainFigure(prompt: string, skinColor: string): Figure {
    const description = readPromptField(prompt, 'Scene');
    const outfit = readPromptField(prompt, 'Outfit of the main person');
    const isAdult = Number(readPromptField(prompt, 'Age of the main person')) >= MIN_ADULT_FIGURE_AGE;
    const topColor = findByKeyword(CLOTHING_COLORS, outfit)?.color ?? '#E8935A';
    return {
        isAdult,
        head: isAdult ? 'short' : 'curly',
        pose: findByKeyword(POSES, description)?.pose ?? 'rest',
        prop: findByKeyword(PROPS, description)?.name,
        skinColor,
        topColor,
        trouserColor: containsAnyKeyword(outfit, 'pajamas, pyjamas') ? topColor : undefined,
        hasShorts: containsAnyKeyword(outfit, 'shorts, swimsuit'),
    };
}

/** Interprets a prompt that `buildScenePrompt` or `buildObjectsOnlyPrompt` wrote. */
export async function parseScene(prompt: string, referenceImages: Buffer[]): Promise<Scene> {
    const description = readPromptField(prompt, 'Scene');
    const references = readReferences(prompt, referenceImages);
    const mainPhoto = references.find(({ kind }) => kind === 'main person')?.photo;
    const skinColor = mainPhoto ? await estimateSkinColor(mainPhoto) : DEFAULT_SKIN_COLOR;
    const place = references.find(({ kind }) => kind === 'place');
    const placeBackdrop = findByKeyword(BACKDROPS, place?.description ?? '');
    const scene: Scene = {
        backdrop: (findByKeyword(BACKDROPS, description) ?? placeBackdrop)?.name ?? 'living-room',
        icon: findByKeyword(ACTION_ICONS, description)?.name,
        mainFigure: readPromptField(prompt, 'Main person') ? createMainFigure(prompt, skinColor) : undefined,
        companions: [],
        hasDog: false,
        insetPhotos: [],
    };

    for (const reference of references.filter(({ kind }) => kind !== 'main person')) {
        const relative = findByKeyword(RELATIVES, reference.description);
        if (reference.kind === 'person' && relative) {
            scene.companions.push({ ...relative, isAdult: true, pose: 'rest', skinColor });
        } else if (
            reference.kind === 'pet' &&
            !scene.hasDog &&
            containsAnyKeyword(reference.description, 'dog, puppy')
        ) {
            scene.hasDog = true;
        } else if (reference !== place || !placeBackdrop) {
            scene.insetPhotos.push(reference.photo);
        }
    }
    const professional = findByKeyword(PROFESSIONALS, description);
    if (professional) {
        scene.companions.push({
            ...professional,
            isAdult: true,
            pose: 'rest',
            skinColor: PROFESSIONAL_SKIN_COLOR,
        });
    }
    return scene;
}
