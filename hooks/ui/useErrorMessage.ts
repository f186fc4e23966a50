import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type AppErrorCode } from '@/domain/errors';
import limits from '@/generated/limits.json';
import { showToast } from '@/native/showToast';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const MESSAGE_VALUES = {
    ...limits,
    photoMaxMegapixels: limits.photoMaxPixels / 1_000_000,
    photoMaxMegabytes: limits.photoMaxBytes / BYTES_PER_MEGABYTE,
    audioMaxMegabytes: limits.audioMaxBytes / BYTES_PER_MEGABYTE,
    videoMaxMegabytes: limits.videoMaxBytes / BYTES_PER_MEGABYTE,
};

/** Returns a function that maps an error code to the text that users see. */
export function useErrorMessage(): (errorCode: AppErrorCode) => string {
    const { t } = useTranslation();
    return useCallback((errorCode) => t(`errors.${errorCode}`, MESSAGE_VALUES), [t]);
}

/** Returns a function that shows a thrown error as a toast: `action().catch(showError)`. */
export function useShowError(): (error: unknown) => void {
    const getErrorMessage = useErrorMessage();
    return useCallback(
        (error) => showToast('error', getErrorMessage(getErrorCode(error))),
        [getErrorMessage],
    );
}
