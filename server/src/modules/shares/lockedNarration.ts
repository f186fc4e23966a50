import { inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { media } from '../../db/schema/index.js';
import type { Tier } from '../account/account.schemas.js';
import { includesTier } from '../account/entitlements.js';

/** Clears each `audioKey` that the media routes refuse at `ownerTier`, so that no page offers to play it. */
export async function omitLockedNarration<Page extends { audioKey: string | null }>(
    executor: QueryExecutor,
    ownerTier: Tier,
    pages: Page[],
): Promise<Page[]> {
    const audioKeys = pages.flatMap((page) => page.audioKey ?? []);
    const audioFiles = await executor.select().from(media).where(inArray(media.key, audioKeys));
    const playableFiles = audioFiles.filter((file) => includesTier(ownerTier, file.requiredTier));
    return pages.map((page) =>
        playableFiles.some((file) => file.key === page.audioKey) ? page : { ...page, audioKey: null },
    );
}
