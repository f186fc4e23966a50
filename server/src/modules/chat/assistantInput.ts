import type { ChatMessageRow, CreationRow, PageRow } from '../../db/schema/index.js';
import type { AssistantInput } from '../../integrations/ai/prompts/assistant.prompt.js';
import { limits } from '../../limits.js';
import type { PageContext } from '../creations/creationRules.js';
import { estimateAge } from '../images/personalization.js';

export interface Conversation extends Pick<PageContext, 'profile' | 'worldItems'> {
    creation: CreationRow;
    messages: ChatMessageRow[];
    pages: PageRow[];
}

/** Every assistant message before the outline counts, so a question cannot pass as another kind of reply. */
function countRemainingQuestions({ creation, messages, pages }: Conversation): number {
    if (creation.shouldSkipQuestions || pages.length > 0) {
        return 0;
    }
    const questionCount = messages.filter((message) => message.role === 'assistant').length;
    return Math.max(0, limits.clarifyingQuestionMaxCount - questionCount);
}

function listAllowedReplyKinds(conversation: Conversation): AssistantInput['allowedReplyKinds'] {
    if (conversation.pages.length > 0) {
        return ['outline', 'text'];
    }
    return countRemainingQuestions(conversation) > 0 ? ['question', 'outline', 'text'] : ['outline'];
}

/** Lists each field that is sent to the AI service; ids and media keys are not among them. */
export function buildAssistantInput(conversation: Conversation): AssistantInput {
    const { creation, profile, worldItems, messages, pages } = conversation;
    const outlinePages = pages.map((page) => ({
        text: page.text,
        sceneDescription: page.sceneDescription,
        inferredOutfit: page.inferredOutfit,
        isInferredOutfitRequired: page.isInferredOutfitRequired,
        isPersonalCare: page.isPersonalCare,
    }));
    return {
        allowedReplyKinds: listAllowedReplyKinds(conversation),
        remainingQuestionCount: countRemainingQuestions(conversation),
        requestedType: creation.requestedType,
        profile: {
            name: profile.name,
            pronouns: profile.pronouns,
            age: estimateAge(profile.birthYear),
            supportNotes: profile.supportNotes,
        },
        worldItems: worldItems.map(({ kind, label, relation }) => ({ kind, label, relation })),
        conversation: messages.map(({ role, text }) => ({ role, text })),
        currentOutline:
            pages.length > 0 ? { type: creation.type, title: creation.title, pages: outlinePages } : null,
        correction: null,
    };
}
