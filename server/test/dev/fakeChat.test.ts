import { describe, expect, it } from 'vitest';

import { createAssistantReply } from '../../dev/fake-ai/chat/assistant.js';
import { TOPICS } from '../../dev/fake-ai/chat/topics.js';
import type { AssistantInput } from '../../src/integrations/ai/prompts/assistant.prompt.js';
import { findWritingHints } from '../../src/modules/creations/writingHints.js';

/** `messages` alternate between the creator and the assistant. */
function createReply(messages: string[], overrides: Partial<AssistantInput> = {}) {
    return createAssistantReply({
        allowedReplyKinds: ['outline'],
        remainingQuestionCount: 0,
        requestedType: 'auto',
        profile: { name: 'Leo', pronouns: null, age: 7, supportNotes: null },
        worldItems: [{ kind: 'pet', label: 'Biscuit', relation: 'Dog' }],
        conversation: messages.map((text, index) => ({ role: index % 2 === 0 ? 'user' : 'assistant', text })),
        currentOutline: null,
        correction: null,
        ...overrides,
    });
}

describe('fake assistant', () => {
    it('suggests answers that belong to the topic', () => {
        const reply = createReply(['He needs a haircut'], { allowedReplyKinds: ['question', 'outline'] });

        expect(reply.suggestedAnswers).toContain('The sound of the clippers');
    });

    it("uses the creator's answer in the outline", () => {
        const question = createReply(['dentist'], { allowedReplyKinds: ['question'] });

        const reply = createReply(['dentist', question.message, 'The smell of the gloves']);

        expect(reply.pages.map(({ text }) => text).join(' ')).toContain('the smell of the gloves');
    });

    it('uses only the first clause of an answer', () => {
        const question = createReply(['dentist'], { allowedReplyKinds: ['question'] });

        const reply = createReply(['dentist', question.message, 'the light and he does not like the chair']);

        expect(reply.pages.map(({ text }) => text).join(' ')).toContain('hard: the light.');
    });

    it('resolves "my dog" to the label in the text and the scene', () => {
        const reply = createReply(['first day at new school with my dog']);

        const page = reply.pages.find(({ text }) => text.includes('Biscuit'));
        expect(page?.sceneDescription).toContain('Biscuit');
    });

    it.each([
        ["Leo is nervous about his cousin's visit.", "My cousin's visit"],
        ['first day at the zoo', 'First day at the zoo'],
        ['We are moving house next month', 'Moving house next month'],
        ['Leo has a piano lesson and hates waiting', 'A piano lesson'],
    ])('titles the unknown need "%s" from its own words', (request, expectedTitle) => {
        expect(createReply([request]).title).toBe(expectedTitle);
    });

    it.each([
        ['he is scard of the dentsit', 'At the dentist'],
        ['we see the docter on Monday', 'At the doctor'],
    ])('finds the topic of the misspelled request "%s"', (request, expectedTitle) => {
        expect(createReply([request]).title).toBe(expectedTitle);
    });

    it.each(['asdf', 'What is the capital of France?', 'Mi hijo tiene miedo de ir al médico'])(
        'asks for the need after the unclear request "%s"',
        (request) => {
            const reply = createReply([request], { allowedReplyKinds: ['question', 'outline'] });

            expect(reply.message).toContain('What is coming up for Leo');
        },
    );

    it('drafts the need that follows an unclear request', () => {
        expect(createReply(['asdf', 'What is coming up?', 'Taking turns']).title).toBe('Taking turns');
    });

    it('keeps a request that is a whole sentence out of the page text', () => {
        const reply = createReply(['The hand dryer is too loud']);

        expect(reply.pages[0]?.text).toBe('This story is about one part of my day.');
    });

    it('builds a routine from the steps that the request lists', () => {
        const reply = createReply(['Feeding the cat: get the bowl, then add food']);

        expect(reply.pages.map(({ text }) => text)).toEqual(['Get the bowl.', 'Add food.', 'I am finished.']);
    });

    it.each(['story', 'routine'] as const)(
        'raises no writing hint in the %s of any topic',
        (requestedType) => {
            const requests = [...TOPICS.map(({ keywords }) => keywords), 'a picnic'];

            const pages = requests.flatMap((request) => createReply([request], { requestedType }).pages);

            expect(pages.flatMap(({ text }) => findWritingHints(text, requestedType))).toEqual([]);
        },
    );
});

describe('fake revision of a six-page story', () => {
    const currentOutline = createReply(['dentist']);

    it.each([
        ['Make it shorter', 4],
        ['Remove page 2', 5],
        ['Add a page about the sticker', 7],
        ['A bit longer, please', 8],
        ['Make it shorter and mention the sticker', 5],
        ['Looks good, thanks!', 6],
    ])('answers "%s" with %i pages', (request, expectedPageCount) => {
        const reply = createReply(['dentist', currentOutline.message, request], { currentOutline });

        expect(reply.pages).toHaveLength(expectedPageCount);
    });

    it('changes the title', () => {
        const reply = createReply(['dentist', currentOutline.message, 'Call it "Seeing Dr. Kim"'], {
            currentOutline,
        });

        expect(reply.title).toBe('Seeing Dr. Kim');
    });
});
