import { AiError } from '../../integrations/ai/ai.errors.js';
import { parseModelOutput } from '../../integrations/ai/ai.responses.js';
import type { AiClient } from '../../integrations/ai/ai.types.js';
import { buildObjectsOnlyPrompt, buildScenePrompt } from '../../integrations/ai/prompts/image.prompt.js';
import {
    buildScreeningPrompt,
    type ScreeningInput,
    type ScreeningReply,
    screeningReplySchema,
} from '../../integrations/ai/prompts/screening.prompt.js';
import { selectReferenceImages } from './personalization.js';
import type { Scene } from './scene.js';
import { filterObjectPhrases } from './termScreening.js';

interface ScreenedImageRequest {
    prompt: string;
    photoKeys: string[];
    isPersonalCare: boolean;
}

export async function classifyByModel(ai: AiClient, input: ScreeningInput): Promise<ScreeningReply> {
    const reply = parseModelOutput(await ai.completeChat(buildScreeningPrompt(input)), screeningReplySchema);
    if (!reply.success) {
        throw new AiError('invalid_response', 'The screening reply does not match its schema');
    }
    return reply.data;
}

/**
 * The only source of image prompts, so no scene reaches the image model unscreened. Applies the stricter of
 * the term list's and the chat model's category, and throws an `AiError` when nothing may be drawn.
 */
export async function screenScene(
    ai: AiClient,
    scene: Scene,
    maxReferenceCount: number,
): Promise<ScreenedImageRequest> {
    const { sceneDescription, outfit, person, names, termCategory } = scene;
    if (termCategory === 'refused') {
        throw new AiError('refusal', 'The term list refused the scene');
    }
    const isKnownPersonalCare = termCategory === 'personal_care';
    const reply = await classifyByModel(ai, { sceneDescription, outfit, names, isKnownPersonalCare });
    if (reply.category === 'refused') {
        throw new AiError('refusal', 'The chat model refused the scene');
    }

    if (isKnownPersonalCare || reply.category === 'personal_care') {
        const otherPeople = scene.mentionedItems.filter((item) => item.kind === 'person');
        const personNames = [person.name, ...otherPeople.map((item) => item.label)];
        const phrases = filterObjectPhrases([reply.setting, ...reply.objects], personNames);
        if (phrases.length === 0) {
            throw new AiError('invalid_response', 'The screening reply has no usable setting or objects');
        }
        return { prompt: buildObjectsOnlyPrompt(phrases), photoKeys: [], isPersonalCare: true };
    }

    const references = selectReferenceImages(person, scene.mentionedItems, maxReferenceCount);
    return {
        prompt: buildScenePrompt({
            sceneDescription,
            outfit,
            name: person.name,
            age: person.age,
            references,
        }),
        photoKeys: references.map((reference) => reference.photoKey),
        isPersonalCare: false,
    };
}
