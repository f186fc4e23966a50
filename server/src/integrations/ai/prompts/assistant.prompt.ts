import { z } from 'zod';

import type { ChatPrompt } from '../ai.types.js';
import { ASSISTANT_INSTRUCTIONS } from './assistant.instructions.js';

export const ASSISTANT_SCHEMA_NAME = 'assistant_reply';

/** Flat, with no union, null or length keyword, which not every server's constrained decoding supports. */
export const assistantReplySchema = z.object({
    kind: z.enum(['question', 'outline', 'text']),
    message: z.string(),
    suggestedAnswers: z.array(z.string()),
    type: z.enum(['story', 'routine']),
    title: z.string(),
    pages: z.array(
        z.object({
            text: z.string(),
            sceneDescription: z.string(),
            inferredOutfit: z.string(),
            isInferredOutfitRequired: z.boolean(),
            isPersonalCare: z.boolean(),
        }),
    ),
});

export type AssistantReply = z.infer<typeof assistantReplySchema>;

export type Outline = Pick<AssistantReply, 'type' | 'title' | 'pages'>;

export interface AssistantInput {
    allowedReplyKinds: AssistantReply['kind'][];
    remainingQuestionCount: number;
    requestedType: Outline['type'] | 'auto';
    profile: { name: string; pronouns: string | null; age: number | null; supportNotes: string | null };
    worldItems: { kind: 'person' | 'pet' | 'place' | 'thing'; label: string; relation: string | null }[];
    conversation: { role: 'user' | 'assistant'; text: string }[];
    currentOutline: Outline | null;
    correction: { previousReply: string; problems: string[] } | null;
}

export function buildAssistantPrompt(input: AssistantInput): ChatPrompt {
    return {
        instructions: ASSISTANT_INSTRUCTIONS,
        data: input,
        schemaName: ASSISTANT_SCHEMA_NAME,
        schema: assistantReplySchema.extend({ kind: z.enum(input.allowedReplyKinds) }),
    };
}
