import { removeRecords, type AccountData } from '@/domain/accountData';
import { DEFAULT_PLAYER_SETTINGS, type Profile, type WorldItem } from '@/domain/records';
import type { WriteOf } from '@/domain/writes/writeSchema';

export function applyProfileSave(
    data: AccountData,
    write: WriteOf<'saveProfile'>,
    timestamp: string,
): AccountData {
    const profile: Profile = {
        id: write.profileId,
        ownerId: data.user?.id ?? '',
        pronouns: null,
        birthYear: null,
        defaultOutfit: null,
        defaultVoiceId: null,
        supportNotes: null,
        namePronunciation: null,
        playerSettings: DEFAULT_PLAYER_SETTINGS,
        createdAt: timestamp,
        ...data.profiles[write.profileId],
        ...write.body,
        updatedAt: timestamp,
    };
    return { ...data, profiles: { ...data.profiles, [profile.id]: profile } };
}

export function applyProfileDeletion(
    data: AccountData,
    { profileId }: WriteOf<'deleteProfile'>,
): AccountData {
    const belongsToProfile = (record: { profileId: string }): boolean => record.profileId === profileId;
    const creations = removeRecords(data.creations, belongsToProfile);
    return {
        ...data,
        profiles: removeRecords(data.profiles, ({ id }) => id === profileId),
        worldItems: removeRecords(data.worldItems, belongsToProfile),
        planDays: removeRecords(data.planDays, belongsToProfile),
        creations,
        shares: removeRecords(data.shares, ({ creationId }) => !(creationId in creations)),
    };
}

export function applyWorldItemSave(
    data: AccountData,
    write: WriteOf<'saveWorldItem'>,
    timestamp: string,
): AccountData {
    const worldItem: WorldItem = {
        id: write.worldItemId,
        relation: null,
        createdAt: timestamp,
        ...data.worldItems[write.worldItemId],
        ...write.body,
    };
    return { ...data, worldItems: { ...data.worldItems, [worldItem.id]: worldItem } };
}

export function applyWorldItemDeletion(data: AccountData, write: WriteOf<'deleteWorldItem'>): AccountData {
    return { ...data, worldItems: removeRecords(data.worldItems, ({ id }) => id === write.worldItemId) };
}
