import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { StackHeader } from '@/components/shell/Header';
import { Screen, ScreenColumn } from '@/components/ui/Screen';

export function ViewerSkeleton(): ReactElement {
    return (
        <Screen>
            <StackHeader dismissal="close" />
            <ScreenColumn className="px-3 pt-6">
                <Skeleton>
                    <SkeletonBlock className="aspect-square w-full rounded-4xl" />
                    <SkeletonBlock className="mx-2 h-7" />
                    <SkeletonBlock className="mx-2 h-7 w-2/3" />
                </Skeleton>
            </ScreenColumn>
        </Screen>
    );
}
