import { getMediaKey, getPageMediaKeys, getReferencedMediaKeys } from '@/domain/media/mediaKeys';
import type { MediaService } from '@/services/mediaService';
import type { Stores } from '@/stores/createStores';

/** A cleanup visits every record, which is too slow to follow each sync of a large account. */
const CLEANUP_INTERVAL_MS = 60_000;

async function deleteUnreferencedMedia(stores: Stores, media: MediaService): Promise<void> {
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

/** Call the result only after a complete sync: before that, the replica may lack records that refer to a file. */
export function createMediaCleanup(stores: Stores, media: MediaService): () => Promise<void> {
    let nextCleanupTime = 0;
    return async () => {
        if (Date.now() >= nextCleanupTime) {
            nextCleanupTime = Date.now() + CLEANUP_INTERVAL_MS;
            await deleteUnreferencedMedia(stores, media);
        }
    };
}
