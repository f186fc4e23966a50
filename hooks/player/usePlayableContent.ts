import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getPlaybackMediaKeys } from '@/domain/media/mediaKeys';
import { addsOnlyNarration, getPlayableContent } from '@/domain/media/savedContent';
import type { ApprovedContent } from '@/domain/records';
import { useTier } from '@/hooks/account/useUser';
import { useServices } from '@/hooks/useServices';

function useNewestPlayableContent(creationId: string): ApprovedContent | null {
    const { stores } = useServices();
    const data = useStore(stores.accountData);
    const replica = useStore(stores.replica);
    return useStore(stores.media, (index) => getPlayableContent(creationId, data, replica, index));
}

/**
 * Returns the approved content to play. It stays the same while the component is mounted, even if the
 * creation is approved again or deleted; only narration that was missing is added.
 */
export function usePlayableContent(creationId: string | null | undefined): ApprovedContent | null {
    const { media } = useServices();
    const tier = useTier();
    const newestContent = useNewestPlayableContent(creationId ?? '');
    const [pinned, setPinned] = useState({ creationId, content: newestContent });

    const shouldAdoptNewest =
        pinned.creationId !== creationId ||
        (newestContent !== null &&
            newestContent !== pinned.content &&
            (pinned.content === null || addsOnlyNarration(pinned.content, newestContent)));
    if (shouldAdoptNewest) {
        setPinned({ creationId, content: newestContent });
    }
    const content = shouldAdoptNewest ? newestContent : pinned.content;

    useEffect(() => {
        const keys = getPlaybackMediaKeys(content?.pages ?? [], tier);
        return media.retainMedia(keys.map((key) => ({ key, size: 'full' })));
    }, [media, content, tier]);

    return content;
}
