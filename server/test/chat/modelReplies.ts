import type { AssistantReply } from '../../src/integrations/ai/prompts/assistant.prompt.js';

export function buildOutlineReply(
    texts = ['I use soap.', 'I dry my hands.'],
    overrides: Partial<AssistantReply> = {},
) {
    return JSON.stringify({
        kind: 'outline',
        message: 'Here is a routine.',
        suggestedAnswers: [],
        type: 'routine',
        title: 'Washing hands',
        pages: texts.map((text) => ({
            text,
            sceneDescription: `A picture of: ${text}`,
            inferredOutfit: 'a sweater and jeans',
            isInferredOutfitRequired: false,
            isPersonalCare: false,
        })),
        ...overrides,
    });
}

export const QUESTION_REPLY = buildOutlineReply([], { kind: 'question', message: 'Where?', title: '' });
