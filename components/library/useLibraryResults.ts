import { useMemo } from 'react';

import { createSearchIndex, searchCreations } from '@/domain/creations/librarySearch';
import type { Creation } from '@/domain/records';

import type { LibraryFilter } from './useLibraryFilter';

/** `query` is not deferred: FlashList changes its layouts while rendering, and throws if a render is interrupted. */
export function useLibraryResults(
    creations: Creation[],
    { type, status }: LibraryFilter,
    query: string,
): Creation[] {
    const searchIndex = useMemo(() => createSearchIndex(creations), [creations]);
    return useMemo(
        () =>
            searchCreations(searchIndex, query).filter(
                (creation) => (!type || creation.type === type) && (!status || creation.status === status),
            ),
        [searchIndex, query, type, status],
    );
}
