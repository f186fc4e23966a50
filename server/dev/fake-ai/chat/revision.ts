import type { Outline } from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import { PAGE_COUNT_RANGES } from '../../../src/modules/creations/creationRules.js';
import { containsAnyKeyword, containsKeyword } from '../keywords.js';
import type { ChatContext } from './context.js';
import { buildPages } from './outline.js';
import { capitalizeSentences, convertToPhrase } from './phrases.js';
import type { PageTemplate } from './topics.js';

const TITLE_PATTERN =
    /\b(?:call it|name it|rename(?: it)?|title(?: it)?)(?: to| should be| is|:)?\s+["“]?([^"”]+)/i;
const REMOVAL_PATTERN =
    /\b(?:remove|delete|drop|take out|leave out)\s+(?:the )?(?:(?:page|step|part) )?(?:about |with )?(.+)/i;
const ADDITION_PREFIX_PATTERN =
    /^.*?\b(?:add|include|mention)\s+(?:(?:a|one|another) (?:page|step|part) )?(?:something )?(?:about |for |on |that |where |to )?/i;
const REQUEST_SEPARATOR_PATTERN =
    /(?:[,.]|,? and)(?: also)? (?=add|include|mention|remove|delete|make it|call it)/i;
const ACKNOWLEDGMENT_PATTERN =
    /^(?:(?:thanks|thank you|ok|okay|yes|perfect|(?:(?:that |it )?looks )?(?:good|great))\W*)+$/i;

const DETAIL_TEMPLATES: PageTemplate[] = [
    {
        story: 'Sometimes there is some waiting. A timer can show how long.',
        step: 'I take one slow breath.',
        scene: '{name} waits with a timer at {place}',
    },
    {
        story: 'Plans sometimes change. {helper} will show me what is different.',
        step: 'I check my plan.',
        scene: '{name} and {helper} look at a picture plan at {place}',
    },
];

interface Revision {
    message: string;
    outline: Outline;
}

function removePages(outline: Outline, indexes: number[]): Revision {
    const pages = outline.pages.filter((_, index) => !indexes.includes(index));
    if (pages.length < PAGE_COUNT_RANGES[outline.type].min) {
        return { message: `That would make the ${outline.type} too short, so I kept it as it is.`, outline };
    }
    if (pages.length === outline.pages.length) {
        return { message: 'I found nothing to take out. Try “Remove page 2”.', outline };
    }
    return { message: 'Here is the shorter version.', outline: { ...outline, pages } };
}

/** Inserts before the last page, which is the conclusion. */
function insertPages(outline: Outline, addedPages: Outline['pages']): Revision {
    const pages = [...outline.pages.slice(0, -1), ...addedPages, ...outline.pages.slice(-1)];
    if (pages.length > PAGE_COUNT_RANGES[outline.type].max) {
        return { message: `That would make the ${outline.type} too long, so I kept it as it is.`, outline };
    }
    return { message: 'I added that just before the end.', outline: { ...outline, pages } };
}

function applyChange(outline: Outline, request: string, context: ChatContext): Revision {
    const indexes = [...outline.pages.keys()];
    const requestedTitle = TITLE_PATTERN.exec(request)?.[1];
    if (requestedTitle) {
        const title = capitalizeSentences(convertToPhrase(requestedTitle, context.properNames));
        return { message: 'I changed the title.', outline: { ...outline, title } };
    }
    const removalTarget = REMOVAL_PATTERN.exec(request)?.[1];
    if (removalTarget) {
        const pageNumber = containsKeyword(removalTarget, 'last')
            ? indexes.length
            : Number.parseInt(removalTarget);
        const matchIndex = outline.pages.findIndex((page) => containsKeyword(page.text, removalTarget));
        return removePages(outline, [Number.isNaN(pageNumber) ? matchIndex : pageNumber - 1]);
    }
    if (containsAnyKeyword(request, 'shorter, shorten, fewer, simpler, too long')) {
        const removableCount = Math.min(2, indexes.length - PAGE_COUNT_RANGES[outline.type].min);
        // The pages before the conclusion hold the creator's answers, so earlier ones are removed.
        return removePages(outline, indexes.slice(1, 1 + removableCount));
    }
    if (containsAnyKeyword(request, 'longer, more detail, more page, more step, too short')) {
        return insertPages(outline, buildPages(DETAIL_TEMPLATES, context));
    }
    const addition = convertToPhrase(request.replace(ADDITION_PREFIX_PATTERN, ''), context.properNames);
    const template = {
        story: `There is one more thing to know: ${addition}.`,
        step: `${addition}.`,
        scene: `{name} at {place}: ${addition}`,
    };
    return insertPages(outline, buildPages([template], context));
}

/** Applies each change of a request such as "Make it shorter and mention the bus". */
export function reviseOutline(outline: Outline, request: string, context: ChatContext): Revision {
    if (ACKNOWLEDGMENT_PATTERN.test(request)) {
        return { message: 'Tap Generate when you are ready for the pictures.', outline };
    }
    const messages = new Set<string>();
    let revisedOutline = outline;
    for (const change of request.split(REQUEST_SEPARATOR_PATTERN)) {
        const revision = applyChange(revisedOutline, change, context);
        messages.add(revision.message);
        revisedOutline = revision.outline;
    }
    return { message: [...messages].join(' '), outline: revisedOutline };
}
