import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { ProfileGate } from '@/components/shell/ProfileGate';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';

import { PlanDayView } from './PlanDayView';

export function PlanScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <TabHeader title={t('shell.tabs.plan')} />
            <ProfileGate skeleton={<PlanSkeleton />}>
                {(profile) => <PlanDayView profile={profile} />}
            </ProfileGate>
        </Screen>
    );
}

function PlanSkeleton(): ReactElement {
    return (
        <Skeleton className="gap-3">
            <SkeletonBlock className="h-14 w-1/3" />
            <SkeletonBlock className="mb-6 h-16" />
            <SkeletonBlock className="ml-12 h-18" />
            <SkeletonBlock className="ml-12 h-18" />
            <SkeletonBlock className="ml-12 h-18" />
            <SkeletonBlock className="ml-12 h-18" />
        </Skeleton>
    );
}
