import type { Creation, PlanDay, Profile, Share, User, Voice, WorldItem } from '@/domain/records';

/** Records by id; plan days by `getPlanDayKey`. */
export type Collection<T> = Record<string, T>;

export interface AccountData {
    user: User | null;
    profiles: Collection<Profile>;
    worldItems: Collection<WorldItem>;
    creations: Collection<Creation>;
    planDays: Collection<PlanDay>;
    voices: Collection<Voice>;
    shares: Collection<Share>;
}

export const EMPTY_ACCOUNT_DATA: AccountData = {
    user: null,
    profiles: {},
    worldItems: {},
    creations: {},
    planDays: {},
    voices: {},
    shares: {},
};

export function removeRecords<T>(
    collection: Collection<T>,
    shouldRemove: (record: T) => boolean,
): Collection<T> {
    return Object.fromEntries(Object.entries(collection).filter(([, record]) => !shouldRemove(record)));
}
