import type { AssistantInput, AssistantReply } from '../../src/integrations/ai/prompts/assistant.prompt.js';

export const ASSISTANT_INPUT: AssistantInput = {
    allowedReplyKinds: ['outline'],
    remainingQuestionCount: 0,
    requestedType: 'routine',
    profile: { name: 'Sam', pronouns: null, age: null, supportNotes: null },
    worldItems: [],
    conversation: [{ role: 'user', text: 'Washing hands' }],
    currentOutline: null,
    correction: null,
};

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
