import { cn } from 'heroui-native/utils';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { MediaImage } from './MediaImage';

export function Avatar({
    mediaKey,
    className,
}: {
    mediaKey: string | null | undefined;
    className?: string;
}): ReactElement {
    return (
        <MediaImage
            mediaKey={mediaKey}
            placeholder={{ icon: UserRound, tone: 'accent', iconSize: 18 }}
            className={cn('size-10 rounded-full', className)}
        />
    );
}
