import { randomUUID } from 'node:crypto';

import { buildScenePrompt } from '../../src/integrations/ai/prompts/image.prompt.js';
import type { Creation } from '../../src/modules/creations/creations.schemas.js';
import type { ActivityContent } from '../../src/modules/plans/plans.schemas.js';
import { renderImage } from '../fake-ai/images/renderImage.js';
import type { ApiClient } from './apiClient.js';
import type { DemoActivity, DemoProfile } from './demoTypes.js';
import { readMediaFile, seedMedia } from './seedMedia.js';

export interface ProfileContext {
    client: ApiClient;
    profileId: string;
    profile: DemoProfile;
}

function seedPicture({ client, profile }: ProfileContext, sceneDescription: string): Promise<string> {
    const { name, birthYear, defaultOutfit } = profile.fields;
    const references = [
        { kind: 'main person' as const, label: name, relation: null, photoPath: profile.photoPath },
        ...profile.worldItems.filter(({ label }) => sceneDescription.includes(label)),
    ];
    const age = new Date().getFullYear() - birthYear;
    const prompt = buildScenePrompt({ sceneDescription, name, age, outfit: defaultOutfit, references });
    return seedMedia(client, sceneDescription, async () =>
        renderImage(prompt, await Promise.all(references.map(({ photoPath }) => readMediaFile(photoPath)))),
    );
}

/** Uploads the pictures of `activity` and resolves its link against `creations`. */
export async function buildActivityContent(
    context: ProfileContext,
    activity: DemoActivity,
    creations: Creation[],
): Promise<ActivityContent> {
    const { title, time, timerSeconds, scene, creationName, choices = [] } = activity;
    const creationId = creationName && context.client.deriveId(`creation/${creationName}`);
    const creation = creations.find(({ id }) => id === creationId);
    const choiceOptions = await Promise.all(
        choices.map(async (choice) => ({
            id: randomUUID(),
            title: choice.title,
            imageKey: await seedPicture(context, choice.scene),
        })),
    );
    const imageKey = scene
        ? await seedPicture(context, scene)
        : creation?.approvedContent?.pages[0]?.imageKey;
    return {
        title,
        time,
        timerSeconds,
        choiceOptions,
        creationId: creation?.id ?? null,
        imageKey: imageKey ?? null,
    };
}
