import type { PageRow, ProfileRow, WorldItemRow } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { describeScene, type ScenePage } from '../images/scene.js';
import type { Creation, CreationType } from './creations.schemas.js';
import { findWritingHints } from './writingHints.js';

export const PAGE_COUNT_RANGES = {
    story: { min: limits.storyPageMinCount, max: limits.storyPageMaxCount },
    routine: { min: limits.routineStepMinCount, max: limits.routineStepMaxCount },
};

export interface PageContext {
    type: CreationType;
    profile: ProfileRow;
    worldItems: WorldItemRow[];
}

/** Returns a message when `pageCount` is outside the range of `type`, otherwise null. */
export function findPageCountError(type: CreationType, pageCount: number): string | null {
    const { min, max } = PAGE_COUNT_RANGES[type];
    return pageCount < min || pageCount > max
        ? `A ${type} has ${min} to ${max} pages, received ${pageCount}.`
        : null;
}

/** Numbers `title`: "Haircut" becomes "Haircut (2)", and that becomes "Haircut (3)". */
export function getDuplicateTitle(title: string): string {
    const [, baseTitle = title, copyNumber = '1'] = /^(.+) \((\d{1,2})\)$/.exec(title) ?? [];
    const suffix = ` (${Number(copyNumber) + 1})`;
    const characters = Array.from(baseTitle).slice(0, limits.titleMaxLength - suffix.length);
    return characters.join('').trimEnd() + suffix;
}

/** A change needs a new approval, and ends `generating` when it leaves no image outstanding. */
export function getStatusAfterChange(status: Creation['status'], pageRows: PageRow[]): Creation['status'] {
    const isUnchanged =
        status === 'drafting' ||
        (status === 'generating' && pageRows.some((page) => page.imageRequestId !== null)) ||
        (status === 'failed' && pageRows.every((page) => page.imageKey === null));
    return isUnchanged ? status : 'ready_for_review';
}

/** Computes the stored fields that follow from a page's content. A true `page.isPersonalCare` is kept. */
export function derivePageFields(
    page: ScenePage,
    { type, profile, worldItems }: PageContext,
): Pick<PageRow, 'hints' | 'mentionedWorldItemIds' | 'isPersonalCare'> {
    const scene = describeScene(page, profile, worldItems);
    return {
        hints: findWritingHints(page.text, type),
        mentionedWorldItemIds: scene.mentionedItems.map((item) => item.id),
        isPersonalCare: scene.termCategory === 'personal_care',
    };
}

/** A draft gets its first images from `POST /creations/:id/generate` only, which applies the quota. */
export function rejectDraftingStatus(status: Creation['status']): void {
    if (status === 'drafting') {
        throw new ApiError('invalid_status', 'The creation has status drafting; generate it first.');
    }
}
