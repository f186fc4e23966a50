import { useStore } from 'zustand';

import { getPlanMediaKeys } from '@/domain/media/mediaKeys';
import { isContentSaved, isMediaSaved } from '@/domain/media/savedContent';
import type { Creation, PlanDay } from '@/domain/records';
import { useTier } from '@/hooks/account/useUser';
import { useAccountData } from '@/hooks/useAccountData';
import { useServices } from '@/hooks/useServices';

/** True when the newest approved content of `creation` plays without a connection. */
export function useIsCreationSaved(creation: Creation | null): boolean {
    const tier = useTier();
    const content = creation?.approvedContent;
    return useStore(useServices().stores.media, (index) =>
        content ? isContentSaved(content, tier, index) : false,
    );
}

/** True when `planDay` and the creations that it links to play without a connection. */
export function useIsPlanDaySaved(planDay: PlanDay | null): boolean {
    const keys = useAccountData((data) => getPlanMediaKeys(planDay?.activities ?? [], data));
    return useStore(
        useServices().stores.media,
        (index) => planDay !== null && keys.every((key) => isMediaSaved(key, index)),
    );
}
