import type { MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { AccountData } from '@/domain/accountData';
import { getPlanDayKey } from '@/domain/plan/planDays';
import type { Activity } from '@/domain/records';

import { TODAY } from './clock';
import { PROFILE_ID } from './factories';

export function getActivities(data: AccountData, date = TODAY): Activity[] {
    return data.planDays[getPlanDayKey({ profileId: PROFILE_ID, date })]?.activities ?? [];
}

export function getActivityTitles(data: AccountData, date = TODAY): string[] {
    return getActivities(data, date).map(({ title }) => title);
}

export function getServerActivities({ server }: { server: MemoryServer }, date = TODAY): Activity[] {
    return getActivities(server.getData(), date);
}

export function getServerTitles({ server }: { server: MemoryServer }, date = TODAY): string[] {
    return getActivityTitles(server.getData(), date);
}
