import type { Creation } from '@/domain/records';

import type { TestAccount } from './testAccount';

type ImageFault = { fault: 'refusal' | 'server_error' } | { fault: 'latency'; delayMs: number };

/**
 * Makes the fake AI service fail or delay the pictures of some pages of `draft`, by page index.
 * Each fault matches a token that is added to the page's scene, so parallel tests are not affected.
 */
export async function injectImageFaults(
    { api, saveCreation }: TestAccount,
    draft: Creation,
    faultsByPageIndex: Record<number, ImageFault>,
) {
    const pages = [];
    for (const { id, order, text, sceneDescription, outfitOverride } of draft.pages) {
        const fault = faultsByPageIndex[order];
        if (fault) await api.post('/dev/ai-faults', { ...fault, capability: 'image', match: id });
        pages.push({
            id,
            text,
            outfitOverride,
            sceneDescription: fault ? `${sceneDescription} ${id}` : sceneDescription,
        });
    }
    await saveCreation(draft, { pages });
}
