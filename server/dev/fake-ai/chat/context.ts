import type { AssistantInput, Outline } from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import { containsAnyKeyword, containsKeyword } from '../keywords.js';
import { extractListedSteps, extractSubject, isEnglishDescription, isNounPhrase } from './phrases.js';
import { findTopic, GENERIC_TOPIC, type Topic } from './topics.js';

const MAX_CHILD_AGE = 12;

/** The first message, and the answer to the question that follows an unclear one. */
const MAX_REQUEST_ATTEMPT_COUNT = 2;

type WorldItem = AssistantInput['worldItems'][number];

/** What the fake assistant extracts from a conversation. */
export interface ChatContext {
    isRequestClear: boolean;
    topic: Topic;
    type: Outline['type'];
    listedSteps: string[];
    mentionedItems: WorldItem[];
    properNames: string[];
    variables: { name: string; helper: string; place: string; title: string; subject: string };
}

/** Replaces "my dog" with the label of the world item whose relation is dog. */
export function resolveRelations(text: string, worldItems: WorldItem[]): string {
    return text.replace(
        /\b(?:my|our|his|her|their|the) (\p{L}+)/giu,
        (phrase, noun: string) =>
            worldItems.find((item) => item.relation?.toLowerCase() === noun.toLowerCase())?.label ?? phrase,
    );
}

function selectType(request: string, topic: Topic, listedSteps: string[]): Outline['type'] {
    if (containsKeyword(request, 'story')) {
        return 'story';
    }
    const hasSteps = listedSteps.length > 0 || containsAnyKeyword(request, 'routine, step, how to');
    return hasSteps ? 'routine' : topic.defaultType;
}

export function createChatContext({
    conversation,
    profile,
    requestedType,
    worldItems,
}: AssistantInput): ChatContext {
    const creatorMessages = conversation.filter(({ role }) => role === 'user').map(({ text }) => text);
    const creatorText = creatorMessages.join('\n');
    const clearRequest = creatorMessages
        .slice(0, MAX_REQUEST_ATTEMPT_COUNT)
        .find((text) => findTopic(text) !== GENERIC_TOPIC || isEnglishDescription(text));
    const request = clearRequest ?? creatorMessages[0] ?? '';
    const resolvedRequest = resolveRelations(request, worldItems);
    const properNames = [profile.name, ...worldItems.map((item) => item.label)];
    const listedSteps = extractListedSteps(resolvedRequest, properNames);
    const topic = listedSteps.length > 0 ? GENERIC_TOPIC : findTopic(request);

    const mentionedItems = worldItems.filter(
        ({ label, relation }) =>
            containsKeyword(creatorText, label) || containsKeyword(creatorText, relation ?? label),
    );
    const helper = [...mentionedItems, ...worldItems].find((item) => item.kind === 'person');
    const place = worldItems.find(
        ({ kind, label, relation }) =>
            kind === 'place' &&
            containsAnyKeyword(`${label} ${relation ?? ''}`, `${topic.keywords}, ${topic.defaultPlace}`),
    );
    const isChild = profile.age !== null && profile.age <= MAX_CHILD_AGE;
    const subject = extractSubject(resolvedRequest, properNames);

    return {
        isRequestClear: clearRequest !== undefined,
        topic,
        type: requestedType === 'auto' ? selectType(request, topic, listedSteps) : requestedType,
        listedSteps,
        mentionedItems,
        properNames,
        variables: {
            name: profile.name,
            helper: helper?.label ?? (isChild ? 'my grown-up' : 'my support person'),
            place: place?.label ?? topic.defaultPlace,
            title: subject,
            subject: isNounPhrase(subject) ? subject : 'one part of my day',
        },
    };
}
