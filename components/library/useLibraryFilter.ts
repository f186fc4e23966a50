import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { CreationStatus } from '@/domain/records';

export const STATUS_OPTIONS: CreationStatus[] = [
    'approved',
    'ready_for_review',
    'generating',
    'drafting',
    'failed',
];

/** An undefined field does not filter, except that `profiles` then means the selected profile. */
const libraryFilterSchema = z
    .object({
        profiles: z.literal('all'),
        type: z.enum(['story', 'routine']),
        status: z.enum(STATUS_OPTIONS),
    })
    .partial()
    .catch({});

export type LibraryFilter = z.infer<typeof libraryFilterSchema>;

/** The filter is kept in route parameters, which are restored after Player mode. */
export function useLibraryFilter(): {
    filter: LibraryFilter;
    updateFilter: (changes: LibraryFilter) => void;
} {
    return {
        filter: libraryFilterSchema.parse(useLocalSearchParams()),
        updateFilter: (changes) => router.setParams(changes),
    };
}
