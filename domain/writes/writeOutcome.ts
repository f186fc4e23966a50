import { getErrorCode, getErrorStatus, isServerUnreachable, type AppErrorCode } from '@/domain/errors';
import { isContentSave } from '@/domain/writes/queuedWrite';
import type { Write } from '@/domain/writes/writeSchema';

type FailureOutcome = 'retry' | 'dropped' | 'failed';

const DROPPED_CODES: AppErrorCode[] = [
    'quota_exceeded',
    'ai_consent_required',
    'stale_edit',
    'daily_limit_exceeded',
];

export function getFailureOutcome(write: Write, error: unknown): FailureOutcome {
    const status = getErrorStatus(error);
    if (isServerUnreachable(error) || status === 401) {
        return 'retry';
    }
    // The reason for a drop is shown on a creation, and dropping a save would lose typed text.
    const isDroppable = 'creationId' in write && !isContentSave(write);
    return isDroppable && (status === 422 || DROPPED_CODES.includes(getErrorCode(error)))
        ? 'dropped'
        : 'failed';
}
