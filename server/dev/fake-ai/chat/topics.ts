import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { correctTypos, findByKeyword } from '../keywords.js';

/**
 * A story uses the templates that have `story`, and a routine those that have `step`. Every string may contain
 * the variables {name}, {helper}, {place}, {title} and {subject}.
 */
const pageTemplateSchema = z.object({
    story: z.string().optional(),
    step: z.string().optional(),
    scene: z.string(),
    requiredOutfit: z.string().optional(),
    isPersonalCare: z.boolean().optional(),
});

const topicSchema = z.object({
    keywords: z.string(),
    defaultType: z.enum(['story', 'routine']),
    title: z.string(),
    defaultPlace: z.string().default('home'),
    outfit: z.string(),
    hardParts: z.array(z.string()),
    nextActivities: z.array(z.string()),
    pages: z.array(pageTemplateSchema),
});

export type PageTemplate = z.infer<typeof pageTemplateSchema>;

export type Topic = z.infer<typeof topicSchema>;

function readTopic(name: string): Topic {
    return topicSchema.parse(
        JSON.parse(readFileSync(new URL(`topics/${name}.json`, import.meta.url), 'utf8')),
    );
}

/** In order of precedence: "brushing teeth before school" is about teeth. */
export const TOPICS = [
    'loss',
    'fire-drill',
    'dentist',
    'doctor',
    'haircut',
    'swimming',
    'teeth',
    'handwashing',
    'toilet',
    'bath',
    'bedtime',
    'travel',
    'shopping',
    'morning',
    'work',
    'school',
    'party',
    'baby',
    'screen-time',
    'turns',
    'going-out',
    'meals',
    'feelings',
].map(readTopic);

export const GENERIC_TOPIC = readTopic('generic');

const TOPIC_KEYWORDS = TOPICS.map(({ keywords }) => keywords).join(', ');

export function findTopic(request: string): Topic {
    return findByKeyword(TOPICS, correctTypos(request, TOPIC_KEYWORDS)) ?? GENERIC_TOPIC;
}
