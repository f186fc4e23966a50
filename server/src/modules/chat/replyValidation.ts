import { z } from 'zod';

import { createLineSchema, createTextSchema, normalizeLine } from '../../commonSchemas.js';
import {
    type AssistantInput,
    type AssistantReply,
    assistantReplySchema,
} from '../../integrations/ai/prompts/assistant.prompt.js';
import { limits } from '../../limits.js';
import { findPageCountError } from '../creations/creationRules.js';

const outlinePageSchema = assistantReplySchema.shape.pages.element.extend({
    text: createTextSchema(limits.pageTextMaxLength).min(1),
    sceneDescription: createTextSchema(limits.sceneDescriptionMaxLength).min(1),
    inferredOutfit: createLineSchema(limits.outfitMaxLength),
});

/** Surplus, blank and repeated answers are dropped, because they do not justify a repair request. */
const suggestedAnswersSchema = z
    .array(z.string().overwrite(normalizeLine))
    .overwrite((answers) => [...new Set(answers)].filter(Boolean).slice(0, limits.suggestedAnswerMaxCount));

function listOutlineErrors(
    { type, title, pages }: AssistantReply,
    { requestedType }: AssistantInput,
): string[] {
    return [
        title === '' ? 'title must not be empty.' : null,
        requestedType !== 'auto' && type !== requestedType ? `type must be "${requestedType}".` : null,
        findPageCountError(type, pages.length),
    ].filter((message) => message !== null);
}

/** Adds the limits that the JSON schema sent to the model cannot express. */
export function createReplySchema(input: AssistantInput): z.ZodType<AssistantReply> {
    return assistantReplySchema
        .extend({
            kind: z.enum(input.allowedReplyKinds),
            message: createTextSchema(limits.chatMessageMaxLength).min(1),
            suggestedAnswers: suggestedAnswersSchema,
            title: createLineSchema(limits.titleMaxLength),
            pages: z.array(outlinePageSchema),
        })
        .superRefine((reply, context) => {
            if (reply.kind === 'outline') {
                for (const message of listOutlineErrors(reply, input)) {
                    context.addIssue({ code: 'custom', message });
                }
            }
        });
}
