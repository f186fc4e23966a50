import { describe, expect, it, vi } from 'vitest';

import { AiError } from '../../src/integrations/ai/ai.errors.js';
import { generateAssistantReply } from '../../src/modules/chat/assistant.js';
import { ASSISTANT_INPUT, buildOutlineReply, QUESTION_REPLY } from './assistantFixtures.js';

const FLAGGED_OUTLINE = buildOutlineReply(['I must use soap.', 'I dry my hands.']);

/** Returns or throws each of `outputs` in turn. */
function createAiStub(...outputs: (string | AiError)[]) {
    return {
        completeChat: vi.fn(async () => {
            const output = outputs.shift();
            if (output instanceof AiError) {
                throw output;
            }
            return output;
        }),
    };
}

describe('reply validation', () => {
    it.each([
        ['invalid JSON', '{"kind":', 'JSON'],
        ['truncated output', new AiError('invalid_response', 'finish_reason length'), 'truncated'],
        ['a question that is not allowed', QUESTION_REPLY, 'reply.kind'],
        ['too few steps', buildOutlineReply(['I use soap.']), '2 to 20'],
        ['text over 300 characters', buildOutlineReply(['a'.repeat(301), 'b']), 'reply.pages[0].text'],
        ['a blank title', buildOutlineReply(undefined, { title: ' ' }), 'title'],
        ['another type', buildOutlineReply(['a', 'b', 'c', 'd'], { type: 'story' }), 'type must be'],
    ])('names %s in the repair request', async (_description, output, expectedProblem) => {
        const ai = createAiStub(output, buildOutlineReply());

        await generateAssistantReply(ai, ASSISTANT_INPUT);

        expect(ai.completeChat.mock.lastCall[0].data.correction.problems).toEqual([
            expect.stringContaining(expectedProblem),
        ]);
    });

    it('fails when the repaired reply is invalid too', async () => {
        const ai = createAiStub('{', '{', buildOutlineReply());

        await expect(generateAssistantReply(ai, ASSISTANT_INPUT)).rejects.toThrow('after one repair attempt');
    });

    it('keeps the first three distinct suggested answers', async () => {
        const ai = createAiStub(
            buildOutlineReply([], { kind: 'question', suggestedAnswers: ['a', ' a', '', 'b', 'c', 'd'] }),
        );

        const reply = await generateAssistantReply(ai, {
            ...ASSISTANT_INPUT,
            allowedReplyKinds: ['question'],
        });

        expect(reply.suggestedAnswers).toEqual(['a', 'b', 'c']);
    });
});

describe('revision of a flagged outline', () => {
    it('returns the revised outline', async () => {
        const reply = await generateAssistantReply(
            createAiStub(FLAGGED_OUTLINE, buildOutlineReply()),
            ASSISTANT_INPUT,
        );

        expect(reply.pages[0].text).toBe('I use soap.');
    });

    it('is requested once when hints remain', async () => {
        const ai = createAiStub(FLAGGED_OUTLINE, FLAGGED_OUTLINE, buildOutlineReply());

        await generateAssistantReply(ai, ASSISTANT_INPUT);

        expect(ai.completeChat).toHaveBeenCalledTimes(2);
    });

    it.each([
        ['is invalid', '{'],
        ['fails', new AiError('unavailable', 'status 500')],
        ['has more hints', buildOutlineReply(['You must use soap.', 'I always dry my hands.'])],
    ])('keeps the first outline when the revision %s', async (_description, revision) => {
        const reply = await generateAssistantReply(createAiStub(FLAGGED_OUTLINE, revision), ASSISTANT_INPUT);

        expect(reply.pages[0].text).toBe('I must use soap.');
    });

    it("is not requested for the creator's own wording", async () => {
        const ai = createAiStub(FLAGGED_OUTLINE);

        await generateAssistantReply(ai, { ...ASSISTANT_INPUT, currentOutline: JSON.parse(FLAGGED_OUTLINE) });

        expect(ai.completeChat).toHaveBeenCalledTimes(1);
    });
});
