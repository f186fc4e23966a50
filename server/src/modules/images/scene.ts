import type { PageRow, ProfileRow, WorldItemRow } from '../../db/schema/index.js';
import type { ScreeningReply } from '../../integrations/ai/prompts/screening.prompt.js';
import { estimateAge, findMentionedWorldItems, resolveOutfit } from './personalization.js';
import { classifyByTerms } from './termScreening.js';

export type ScenePage = Pick<
    PageRow,
    'text' | 'sceneDescription' | 'outfitOverride' | 'inferredOutfit' | 'isPersonalCare'
>;

/** The complete input of one image. A result is stale once its scene differs from the current one. */
export interface Scene {
    sceneDescription: string;
    outfit: string;
    person: { name: string; age: number | null; photoKey: string };
    mentionedItems: Pick<WorldItemRow, 'id' | 'kind' | 'label' | 'relation' | 'photoKeys'>[];
    /** Every name, label and relation in the prompt. */
    names: string[];
    /** The category before the chat model's screening, which can only make it stricter. */
    termCategory: ScreeningReply['category'];
}

/** A page added in the editor may have text only. */
export function getSceneDescription(page: Pick<PageRow, 'text' | 'sceneDescription'>): string {
    return page.sceneDescription || page.text;
}

export function describeScene(page: ScenePage, profile: ProfileRow, worldItems: WorldItemRow[]): Scene {
    const sceneDescription = getSceneDescription(page);
    const outfit = resolveOutfit(page, profile);
    // The scene's items come first, so they are the last to be dropped at AI_MAX_REFERENCE_IMAGES.
    const mentionedItems = findMentionedWorldItems(`${sceneDescription}. ${page.text}`, worldItems).map(
        ({ id, kind, label, relation, photoKeys }) => ({ id, kind, label, relation, photoKeys }),
    );
    const names = [
        profile.name,
        ...mentionedItems.flatMap(({ label, relation }) => [label, relation]),
    ].filter((name) => name !== null);
    const category = classifyByTerms([sceneDescription, outfit, ...names]);
    return {
        sceneDescription,
        outfit,
        person: { name: profile.name, age: estimateAge(profile.birthYear), photoKey: profile.photoKey },
        mentionedItems,
        names,
        termCategory: category === 'allowed' && page.isPersonalCare ? 'personal_care' : category,
    };
}
