import type {
    AssistantInput,
    AssistantReply,
} from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import { createChatContext, resolveRelations } from './context.js';
import { buildOutline } from './outline.js';
import { collectAnswers, listQuestions } from './questions.js';
import { reviseOutline } from './revision.js';

/** Asks two questions while questions are allowed, then drafts an outline. Later messages revise it. */
export function createAssistantReply(input: AssistantInput): AssistantReply {
    const { allowedReplyKinds, conversation, currentOutline, profile, worldItems } = input;
    const context = createChatContext({
        ...input,
        requestedType: currentOutline?.type ?? input.requestedType,
    });

    if (currentOutline) {
        const request = resolveRelations(
            conversation.findLast(({ role }) => role === 'user')?.text ?? '',
            worldItems,
        );
        const { message, outline } = reviseOutline(currentOutline, request, context);
        return { kind: 'outline', message, suggestedAnswers: [], ...outline };
    }

    const question = listQuestions(input, context).find(
        ({ text }) => !conversation.some((message) => message.text === text),
    );
    if (question && allowedReplyKinds.includes('question')) {
        const { text, suggestedAnswers } = question;
        return {
            kind: 'question',
            message: text,
            suggestedAnswers,
            type: context.type,
            title: '',
            pages: [],
        };
    }

    const outline = buildOutline(context, collectAnswers(input, context));
    const note = outline.pages.some((page) => page.isPersonalCare)
        ? 'Personal care pictures show objects only, to protect privacy.'
        : 'Tell me if you would like any changes.';
    const message = `Here is a ${outline.type} for ${profile.name}. ${note}`;
    return { kind: 'outline', message, suggestedAnswers: [], ...outline };
}
