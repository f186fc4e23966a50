import { z } from 'zod';

import { AiError } from '../../integrations/ai/ai.errors.js';
import { parseModelOutput } from '../../integrations/ai/ai.responses.js';
import type { AiClient } from '../../integrations/ai/ai.types.js';
import { HINT_CORRECTIONS } from '../../integrations/ai/prompts/assistant.instructions.js';
import {
    type AssistantInput,
    type AssistantReply,
    buildAssistantPrompt,
} from '../../integrations/ai/prompts/assistant.prompt.js';
import { findWritingHints } from '../creations/writingHints.js';
import { createReplySchema } from './replyValidation.js';

interface Attempt {
    /** Undefined when the output is invalid. */
    reply: AssistantReply | undefined;
    output: string;
    problems: string[];
}

/** Invalid output gets one repair attempt, and an outline with writing hints gets one revision. */
export async function generateAssistantReply(ai: AiClient, input: AssistantInput): Promise<AssistantReply> {
    const { reply, output, problems } = await attemptReply(ai, input);
    const validReply =
        reply ??
        (await attemptReply(ai, { ...input, correction: { previousReply: output, problems } })).reply;
    if (!validReply) {
        throw new AiError('invalid_response', 'The assistant reply is invalid after one repair attempt');
    }
    return validReply.kind === 'outline' ? reviseFlaggedOutline(ai, input, validReply) : validReply;
}

async function attemptReply(ai: AiClient, input: AssistantInput): Promise<Attempt> {
    try {
        const output = await ai.completeChat(buildAssistantPrompt(input));
        const { data, error } = parseModelOutput(output, createReplySchema(input));
        const problems = (error?.issues ?? []).map(
            (issue) => `${z.core.toDotPath(['reply', ...issue.path])}: ${issue.message}`,
        );
        return { reply: data, output, problems };
    } catch (error) {
        if (error instanceof AiError && error.reason === 'invalid_response') {
            return { reply: undefined, output: '', problems: ['The reply was truncated or unreadable.'] };
        }
        throw error;
    }
}

/** Hints never block, so `outline` is kept when the revision fails or has more of them. */
async function reviseFlaggedOutline(
    ai: AiClient,
    input: AssistantInput,
    outline: AssistantReply,
): Promise<AssistantReply> {
    const problems = listWritingProblems(outline, input);
    if (problems.length === 0) {
        return outline;
    }
    try {
        const correction = { previousReply: JSON.stringify(outline), problems };
        const { reply } = await attemptReply(ai, { ...input, allowedReplyKinds: ['outline'], correction });
        return reply && listWritingProblems(reply, input).length <= problems.length ? reply : outline;
    } catch (error) {
        if (error instanceof AiError) {
            return outline;
        }
        throw error;
    }
}

/** Skips text that is already in `currentOutline`, which the creator wrote or has accepted. */
function listWritingProblems({ type, pages }: AssistantReply, { currentOutline }: AssistantInput): string[] {
    const currentTexts = new Set(currentOutline?.pages.map((page) => page.text));
    return pages.flatMap(({ text }, index) =>
        (currentTexts.has(text) ? [] : findWritingHints(text, type)).map(
            ({ code, excerpt }) => `reply.pages[${index}].text: "${excerpt}" ${HINT_CORRECTIONS[code]}`,
        ),
    );
}
