import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getBaseName, type MediaSize } from '@/domain/media/mediaKeys';
import { useServices } from '@/hooks/useServices';
import type { MediaService } from '@/services/mediaService';

/** Returns a local URI, or null until the file is downloaded. A failed download is repeated after each sync. */
export function useMediaUri(key: string | null | undefined, size: MediaSize = 'full'): string | null {
    const { stores, media, adapters } = useServices();
    const fileName = useStore(stores.media, ({ fileNames }) =>
        key ? (fileNames.get(getBaseName({ key, size })) ?? fileNames.get(key)) : undefined,
    );

    useEffect(() => (key ? media.retainMedia([{ key, size }]) : undefined), [media, key, size]);

    return useMemo(
        () => (fileName ? adapters.mediaFileStorage.getUri(fileName) : null),
        [adapters, fileName],
    );
}

export function useImportMedia(): MediaService['importMedia'] {
    return useServices().media.importMedia;
}
