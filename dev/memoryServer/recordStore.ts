import { EMPTY_ACCOUNT_DATA, type AccountData, type Collection } from '@/domain/accountData';
import type { ApiSchemas, SyncResponse, User } from '@/domain/records';
import { applySyncPage } from '@/domain/sync/replica';

export type Records = Partial<Omit<SyncResponse, 'cursor' | 'hasMore' | 'isFullSync'>>;

export interface RecordStore {
    getData: () => AccountData;
    getUser: () => User;
    setData: (data: AccountData) => void;
    /** Inserts or replaces the given records, and removes those in `deletions`. */
    putRecords: (records: Records) => void;
    getChanges: (cursor: string | undefined) => SyncResponse;
}

const EMPTY_PAGE = {
    cursor: '',
    hasMore: false,
    isFullSync: false,
    profiles: [],
    worldItems: [],
    creations: [],
    planDays: [],
    voices: [],
    shares: [],
    deletions: [],
};

/** Keeps every version of one account. A sync cursor is the index of a version. */
export function createRecordStore(initialUser: User): RecordStore {
    let data: AccountData = { ...EMPTY_ACCOUNT_DATA, user: initialUser };
    const versions = [data];
    const getUser = (): User => data.user ?? initialUser;

    function setData(nextData: AccountData): void {
        data = nextData;
        versions.push(data);
    }

    function getChanges(cursor: string | undefined): SyncResponse {
        const base = versions[Number(cursor)];
        const deletions: SyncResponse['deletions'] = [];

        function diffCollection<T extends { id: string }>(
            recordType: ApiSchemas['Deletion']['recordType'],
            current: Collection<T>,
            previous: Collection<T> = {},
        ): T[] {
            const deletedEntries = Object.entries(previous).filter(([key]) => !(key in current));
            deletions.push(...deletedEntries.map(([, { id }]) => ({ recordType, id })));
            return Object.entries(current).flatMap(([key, record]) =>
                record === previous[key] ? [] : [record],
            );
        }

        return {
            cursor: String(versions.length - 1),
            hasMore: false,
            isFullSync: base === undefined,
            user: getUser(),
            profiles: diffCollection('profile', data.profiles, base?.profiles),
            worldItems: diffCollection('worldItem', data.worldItems, base?.worldItems),
            creations: diffCollection('creation', data.creations, base?.creations),
            planDays: diffCollection('planDay', data.planDays, base?.planDays),
            voices: diffCollection('voice', data.voices, base?.voices),
            shares: diffCollection('share', data.shares, base?.shares),
            deletions,
        };
    }

    return {
        getData: () => data,
        getUser,
        setData,
        getChanges,
        putRecords(records) {
            setData(applySyncPage(data, { ...EMPTY_PAGE, user: getUser(), ...records }));
        },
    };
}
