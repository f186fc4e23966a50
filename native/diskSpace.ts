import { Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';
import limits from '@/generated/limits.json';

/**
 * Returns a `storage_full` error when the largest allowed file no longer fits, else `error`. The native
 * message cannot decide this: iOS localizes it, and expo-sqlite replaces it with that of a failed rollback.
 */
export function toStorageError(error: unknown): unknown {
    return Paths.availableDiskSpace < limits.videoMaxBytes ? new AppError('storage_full') : error;
}
