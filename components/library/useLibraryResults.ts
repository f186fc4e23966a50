import { useDeferredValue, useMemo } from 'react';

import { createSearchIndex, searchCreations } from '@/domain/librarySearch';
import type { Creation } from '@/domain/records';

import type { LibraryFilter } from './useLibraryFilter';

/** `query` is deferred, so a typed character appears without waiting for the grid. */
export function useLibraryResults(
    creations: Creation[],
    { type, status }: LibraryFilter,
    query: string,
): Creation[] {
    const searchIndex = useMemo(() => createSearchIndex(creations), [creations]);
    const deferredQuery = useDeferredValue(query);
    return useMemo(
        () =>
            searchCreations(searchIndex, deferredQuery).filter(
                (creation) => (!type || creation.type === type) && (!status || creation.status === status),
            ),
        [searchIndex, deferredQuery, type, status],
    );
}
