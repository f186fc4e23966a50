import type { TFunction } from 'i18next';

import type { Creation } from '@/domain/records';

/** Describes the approved content of `creation`: "Routine, 5 steps". */
export function describeCreation({ type, approvedContent }: Creation, t: TFunction): string {
    return t('plan.status.creation', {
        type: t(`creations.type.${type}`),
        length: t(`creations.length.${type}`, { count: approvedContent?.pages.length ?? 0 }),
    });
}
