import type { Outline } from '../../../src/integrations/ai/prompts/assistant.prompt.js';
import { PAGE_COUNT_RANGES } from '../../../src/modules/creations/creationRules.js';
import type { ChatContext } from './context.js';
import { capitalizeSentences } from './phrases.js';
import type { Answers } from './questions.js';
import type { PageTemplate } from './topics.js';

function fillVariables(template: string, variables: Record<string, string>): string {
    return capitalizeSentences(
        template.replace(/\{(\w+)\}/g, (match, name: string) => variables[name] ?? match),
    );
}

/** Skips the templates that have no text for `context.type`. */
export function buildPages(
    templates: PageTemplate[],
    { topic, type, variables }: ChatContext,
): Outline['pages'] {
    return templates.flatMap((template) => {
        const text = type === 'story' ? template.story : template.step;
        if (text === undefined) {
            return [];
        }
        return {
            text: fillVariables(text, variables),
            sceneDescription: fillVariables(template.scene, variables),
            inferredOutfit: template.requiredOutfit ?? topic.outfit,
            isInferredOutfitRequired: template.requiredOutfit !== undefined,
            isPersonalCare: template.isPersonalCare ?? false,
        };
    });
}

function listTopicTemplates({ topic, listedSteps }: ChatContext): PageTemplate[] {
    if (listedSteps.length === 0) {
        return topic.pages;
    }
    const steps = listedSteps.map((step, index) => ({
        story: `${index === 0 ? 'First' : 'Next'}: ${step}.`,
        step: `${step}.`,
        scene: `{name} does this step: ${step}`,
    }));
    return [...topic.pages.slice(0, 1), ...steps, ...topic.pages.slice(-1)];
}

function listWorldItemTemplates({ mentionedItems, variables }: ChatContext): PageTemplate[] {
    return mentionedItems
        .filter(({ kind, label }) => kind !== 'place' && label !== variables.helper)
        .map(({ kind, label }) => ({
            story: `Afterward, there is usually time to be with ${label}.`,
            step: kind === 'thing' ? `I get ${label}.` : `I go to ${label}.`,
            scene: `{name} with ${label} ${kind === 'pet' ? 'in the park' : 'in the living room'}`,
        }));
}

function listAnswerTemplates({ hardPart, support }: Answers): PageTemplate[] {
    const templates: PageTemplate[] = [];
    if (hardPart) {
        templates.push({
            story: `One part may feel hard: ${hardPart}. {helper} will help me with it.`,
            scene: `{helper} stays close to {name} at {place}`,
        });
    }
    if (support) {
        templates.push({
            story: `This often helps me: ${support}.`,
            scene: `{name} at {place}, ${support}`,
        });
    }
    return templates;
}

function listRoutineEndTemplates({ helper, nextActivity }: Answers): PageTemplate[] {
    const templates: PageTemplate[] = [];
    if (helper) {
        templates.push({
            step: `I show ${helper} that I am finished.`,
            scene: `{name} shows ${helper} a thumbs up`,
        });
    }
    if (nextActivity) {
        templates.push({
            step: `Now it is time for ${nextActivity}.`,
            scene: `{name} is ready for ${nextActivity}`,
        });
    }
    return templates;
}

function addPetToScene(template: PageTemplate, { mentionedItems }: ChatContext): PageTemplate {
    const pet = mentionedItems.find(({ kind }) => kind === 'pet');
    return pet && !template.isPersonalCare
        ? { ...template, scene: `${template.scene}. ${pet.label} is there too` }
        : template;
}

export function buildOutline(context: ChatContext, answers: Answers): Outline {
    const topicTemplates = listTopicTemplates(context);
    const templates = [
        ...topicTemplates.slice(0, 1).map((template) => addPetToScene(template, context)),
        ...topicTemplates.slice(1, -1),
        ...listAnswerTemplates(answers),
        ...listWorldItemTemplates(context),
        ...topicTemplates.slice(-1),
        ...listRoutineEndTemplates(answers),
    ];
    return {
        type: context.type,
        title: fillVariables(context.topic.title, context.variables),
        pages: buildPages(templates, context).slice(0, PAGE_COUNT_RANGES[context.type].max),
    };
}
