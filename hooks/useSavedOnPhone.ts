import { useStore } from 'zustand';

import { getPlanMediaKeys } from '@/domain/mediaKeys';
import type { Creation, PlanDay } from '@/domain/records';
import { isContentSaved, isMediaSaved } from '@/domain/savedContent';
import { useAccountData } from '@/hooks/useAccountData';
import { useServices } from '@/hooks/useServices';
import { useTier } from '@/hooks/useUser';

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
