import { millisecondsInDay } from 'date-fns/constants';
import type { CronItem } from 'graphile-worker';

import type { JobPayloads } from '../db/jobQueue.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAccount } from '../modules/account/account.jobs.js';
import { sendPasswordResetEmail } from '../modules/auth/auth.jobs.js';
import { enqueueDueSubscriptions, refreshSubscription } from '../modules/billing/billing.jobs.js';
import { replyToChat } from '../modules/chat/chat.jobs.js';
import { generatePageImage } from '../modules/images/images.jobs.js';
import { deleteMediaFiles } from '../modules/media/media.jobs.js';
import { narrateAccount, narrateText } from '../modules/narration/narration.jobs.js';
import { sendReportEmail } from '../modules/reports/reports.jobs.js';
import { cloneVoice, deleteProviderVoice } from '../modules/voices/voices.jobs.js';
import { deleteExpiredData } from './deleteExpiredData.js';

export type JobName = keyof JobPayloads;

/** A handler can run more than once for one job, so it must be idempotent. `attemptNumber` starts at 1. */
type JobHandlers = {
    [Name in JobName]: (
        dependencies: Dependencies,
        payload: JobPayloads[Name],
        attemptNumber: number,
    ) => Promise<void>;
};

export const jobHandlers: JobHandlers = {
    sendPasswordResetEmail,
    deleteAccount,
    deleteMediaFiles,
    refreshSubscription,
    enqueueDueSubscriptions,
    deleteExpiredData,
    replyToChat,
    generatePageImage,
    narrateText,
    narrateAccount,
    cloneVoice,
    deleteProviderVoice,
    sendReportEmail,
};

/** These run in a pool of their own, so that slow image requests delay no other job. */
export const imageJobNames: JobName[] = ['generatePageImage'];

/** `match` is a cron expression in UTC. */
export const scheduledJobs: (CronItem & { task: JobName })[] = [
    { task: 'enqueueDueSubscriptions', match: '*/5 * * * *' },
    // The backfill runs it after a restart when no worker was running at that time.
    { task: 'deleteExpiredData', match: '17 3 * * *', options: { backfillPeriod: millisecondsInDay } },
];
