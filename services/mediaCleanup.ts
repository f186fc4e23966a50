import { getMediaKey, getPageMediaKeys, getReferencedMediaKeys } from '@/domain/mediaKeys';
import type { MediaService } from '@/services/mediaService';
import type { Stores } from '@/stores/createStores';

/** Call only after a complete sync: before that, the replica may lack records that refer to a file. */
export async function deleteUnreferencedMedia(stores: Stores, media: MediaService): Promise<void> {
    const { data, fallbackContents } = stores.replica.getState();
    const { entries } = stores.writeQueue.getState();
    const referencedKeys = new Set([
        ...getReferencedMediaKeys(data),
        ...(entries.length > 0 ? getReferencedMediaKeys(stores.accountData.getState()) : []),
        ...entries.flatMap(({ write }) => (write.type === 'uploadMedia' ? write.mediaKey : [])),
        ...Object.values(fallbackContents).flatMap(({ pages }) => pages.flatMap(getPageMediaKeys)),
        ...media.getRetainedMedia().map(({ key }) => key),
    ]);
    const baseNames = [...stores.media.getState().fileNames.keys()];
    const unreferencedNames = baseNames.filter((baseName) => !referencedKeys.has(getMediaKey(baseName)));
    if (unreferencedNames.length > 0) {
        await media.deleteMedia(unreferencedNames);
    }
}
