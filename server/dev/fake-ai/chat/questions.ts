import type { AssistantInput } from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import type { ChatContext } from './context.js';
import { convertToPhrase, removeSecondClause } from './phrases.js';

const NON_ANSWER_PATTERN = /^(?:no|none|nothing|nobody|not sure|i don.t know|skip)\b|\bdraft it\b/i;

interface Question {
    id: 'request' | 'hardPart' | 'support' | 'helper' | 'nextActivity';
    text: string;
    suggestedAnswers: string[];
}

export type Answers = Partial<Record<Question['id'], string>>;

function listTopicQuestions(
    { worldItems }: AssistantInput,
    { topic, type, variables }: ChatContext,
): Question[] {
    if (type === 'story') {
        return [
            {
                id: 'hardPart',
                text: `Which part might feel hardest for ${variables.name}?`,
                suggestedAnswers: topic.hardParts,
            },
            {
                id: 'support',
                text: `What usually helps ${variables.name} at a hard moment?`,
                suggestedAnswers: [
                    'Wearing headphones',
                    'Taking a quiet break',
                    'Holding something familiar',
                ],
            },
        ];
    }
    const people = worldItems.filter((item) => item.kind === 'person').map((item) => item.label);
    return [
        {
            id: 'helper',
            text: `Who is nearby if ${variables.name} needs help?`,
            suggestedAnswers: [...[...people, 'A family member', 'A support person'].slice(0, 2), 'Nobody'],
        },
        {
            id: 'nextActivity',
            text: 'What comes next, once it is finished?',
            suggestedAnswers: topic.nextActivities,
        },
    ];
}

export function listQuestions(input: AssistantInput, context: ChatContext): Question[] {
    const requestQuestion: Question = {
        id: 'request',
        text: `I write stories and routines, and in this demo only in English. What is coming up for ${context.variables.name}, or what is hard right now?`,
        suggestedAnswers: ['Going to the doctor', 'Taking turns', 'Getting ready for bed'],
    };
    return [...(context.isRequestClear ? [] : [requestQuestion]), ...listTopicQuestions(input, context)];
}

/** An answer is the creator's message that directly follows a question. */
export function collectAnswers(input: AssistantInput, context: ChatContext): Answers {
    const answers: Answers = {};
    for (const question of listQuestions(input, context)) {
        const answer = input.conversation.find(
            (_, index) => input.conversation[index - 1]?.text === question.text,
        );
        if (answer?.role === 'user' && !NON_ANSWER_PATTERN.test(answer.text)) {
            answers[question.id] = convertToPhrase(removeSecondClause(answer.text), context.properNames);
        }
    }
    return answers;
}
