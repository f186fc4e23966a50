import type { PhotoSelection } from '@/domain/media/photoSelection';

import { useImportMedia } from './useMedia';

/** Returns a function that resolves to the media key of `photo`, queueing its upload if it is new. */
export function useImportPhoto(): (photo: PhotoSelection) => Promise<string> {
    const importMedia = useImportMedia();
    return async (photo) => ('mediaKey' in photo ? photo.mediaKey : importMedia(photo.fileUri));
}
