import { addDays } from 'date-fns/addDays';
import { compact, orderBy, uniq } from 'es-toolkit/array';

import { hasNarration } from '@/domain/account/tiers';
import type { AccountData, Collection } from '@/domain/accountData';
import { toPlanDate } from '@/domain/plan/planDays';
import type { ActivityContent, Creation, Page, Tier } from '@/domain/records';

const PREFETCHED_DAY_COUNT = 7;
const THUMBNAIL_SUFFIX = '_thumbnail';

export type MediaSize = 'thumbnail' | 'full';

export interface MediaRef {
    key: string;
    size: MediaSize;
}

type PageMedia = Pick<Page, 'imageKey' | 'audioKey' | 'videoKey'>;

/** Returns the file name without its extension. At full size this is the media key. */
export function getBaseName({ key, size }: MediaRef): string {
    return size === 'thumbnail' ? `${key}${THUMBNAIL_SUFFIX}` : key;
}

export function getMediaKey(baseName: string): string {
    return baseName.replace(THUMBNAIL_SUFFIX, '');
}

export function getActivityMediaKeys({
    imageKey,
    replacedActivity,
    choiceOptions = [],
}: ActivityContent): string[] {
    return compact([imageKey, replacedActivity?.imageKey, ...choiceOptions.map((option) => option.imageKey)]);
}

export function getPageMediaKeys({ imageKey, audioKey, videoKey }: PageMedia): string[] {
    return compact([imageKey, audioKey, videoKey]);
}

/** Returns the keys that playing `pages` needs. The server refuses audio on a `tier` without narration. */
export function getPlaybackMediaKeys(pages: PageMedia[], tier: Tier = 'free'): string[] {
    return pages.flatMap((page) => getPageMediaKeys(hasNarration(tier) ? page : { ...page, audioKey: null }));
}

function getApprovedPages(creation: Creation | undefined): PageMedia[] {
    return creation?.approvedContent?.pages ?? [];
}

/** Returns the pictures of `activities` and the media of the creations that they link to. */
export function getPlanMediaKeys(activities: ActivityContent[], data: AccountData): string[] {
    return activities.flatMap((activity) => {
        const creation = activity.creationId ? data.creations[activity.creationId] : undefined;
        return [
            ...getActivityMediaKeys(activity),
            ...getPlaybackMediaKeys(getApprovedPages(creation), data.user?.tier),
        ];
    });
}

/**
 * Returns the keys to download ahead of use, most urgent first. Drafts come last; having them lets an
 * approval play at once, offline too. Creations that are unchanged from `savedCreations` are skipped.
 */
export function getPrefetchKeys(
    data: AccountData,
    savedCreations: Collection<Creation>,
    now: Date,
): string[] {
    const today = toPlanDate(now);
    const lastDate = toPlanDate(addDays(now, PREFETCHED_DAY_COUNT));
    const planDays = Object.values(data.planDays).filter(({ date }) => date >= today && date <= lastDate);
    const changedCreations = Object.values(data.creations).filter(
        (creation) => creation !== savedCreations[creation.id],
    );
    const creations = orderBy(changedCreations, ['updatedAt'], ['desc']);
    const draftPages = creations.flatMap(({ status, pages }) => (status === 'approved' ? [] : pages));
    return uniq([
        ...orderBy(planDays, ['date'], ['asc']).flatMap(({ activities }) =>
            getPlanMediaKeys(activities, data),
        ),
        ...Object.values(data.profiles).map(({ photoKey }) => photoKey),
        ...getPlaybackMediaKeys(creations.flatMap(getApprovedPages), data.user?.tier),
        ...getPlaybackMediaKeys(draftPages, data.user?.tier),
    ]);
}

export function getReferencedMediaKeys(data: AccountData): string[] {
    return [
        ...Object.values(data.profiles).map(({ photoKey }) => photoKey),
        ...Object.values(data.worldItems).flatMap(({ photoKeys }) => photoKeys),
        ...Object.values(data.planDays).flatMap(({ activities }) => activities.flatMap(getActivityMediaKeys)),
        ...Object.values(data.creations).flatMap((creation) => [
            ...[...creation.pages, ...getApprovedPages(creation)].flatMap(getPageMediaKeys),
            ...compact(creation.pages.map((page) => page.previousImageKey)),
        ]),
    ];
}
