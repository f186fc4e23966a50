import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { TodayPlanCard } from '@/components/plan/TodayPlanCard';
import { NoProfileCard } from '@/components/shell/NoProfileCard';
import { ProfileGate } from '@/components/shell/ProfileGate';
import { TabHeader } from '@/components/shell/TabHeader';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

import { CreateCard } from './CreateCard';
import { FreeCreationsCard } from './FreeCreationsCard';
import { Greeting } from './Greeting';
import { RecentCreations } from './RecentCreations';

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <TabHeader title={t('common.appName')} />
            <ProfileGate
                skeleton={<HomeSkeleton />}
                noProfileContent={
                    <>
                        <Greeting isNewAccount />
                        <NoProfileCard />
                        <FreeCreationsCard />
                    </>
                }
            >
                {(profile) => (
                    <ScreenScrollView refreshControl={<SyncRefreshControl />}>
                        <Greeting />
                        <TodayPlanCard profile={profile} />
                        <CreateCard profile={profile} />
                        <RecentCreations profile={profile} />
                    </ScreenScrollView>
                )}
            </ProfileGate>
        </Screen>
    );
}

function HomeSkeleton(): ReactElement {
    return (
        <Skeleton>
            <SkeletonBlock className="h-14 w-3/4" />
            <SkeletonBlock className="h-60" />
            <SkeletonBlock className="h-18" />
            <View className="flex-row gap-3">
                <SkeletonBlock className="size-36" />
                <SkeletonBlock className="size-36 shrink" />
            </View>
        </Skeleton>
    );
}
