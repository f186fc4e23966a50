import type { CreationType, Page, PageEdit, Profile } from '@/domain/records';
import limits from '@/generated/limits.json';

export const PAGE_COUNT_RANGES: Record<CreationType, { minCount: number; maxCount: number }> = {
    story: { minCount: limits.storyPageMinCount, maxCount: limits.storyPageMaxCount },
    routine: { minCount: limits.routineStepMinCount, maxCount: limits.routineStepMaxCount },
};

export function updatePage(pages: PageEdit[], pageId: string, changes: Partial<PageEdit>): PageEdit[] {
    return pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page));
}

/** True when the setting needs `page.inferredOutfit` and `profile.defaultOutfit` would be drawn instead. */
export function hasOutfitOffer(page: Page, { defaultOutfit }: Profile): boolean {
    return (
        page.isInferredOutfitRequired &&
        showsOutfit(page) &&
        page.outfitOverride === null &&
        defaultOutfit !== null &&
        defaultOutfit.toLowerCase() !== page.inferredOutfit.toLowerCase()
    );
}

/** False for the creator's own photo and for a picture of objects only. */
export function showsOutfit(page: Page): boolean {
    return page.imageSource === 'generated' && !page.isPersonalCare;
}

/** Returns the `outfitOverride` that every page has, otherwise null. */
export function getSharedOutfit(pages: Page[]): string | null {
    const outfit = pages[0]?.outfitOverride ?? null;
    return pages.every((page) => page.outfitOverride === outfit) ? outfit : null;
}

/** The server draws `page.text` when the scene is blank, and rejects a page that has neither. */
export function hasDrawableContent(page: Page): boolean {
    return page.sceneDescription !== '' || page.text !== '';
}
