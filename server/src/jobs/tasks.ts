import type { CronItem } from 'graphile-worker';

import type { JobPayloads } from '../db/jobQueue.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAccount } from '../modules/account/account.jobs.js';
import { sendPasswordResetEmail } from '../modules/auth/auth.jobs.js';
import { deleteMediaFiles } from '../modules/media/media.jobs.js';
import { deleteExpiredData } from './deleteExpiredData.js';

type JobName = keyof JobPayloads;

/** A handler can run more than once for one job, so it must be idempotent. */
type JobHandlers = {
    [Name in JobName]: (dependencies: Dependencies, payload: JobPayloads[Name]) => Promise<void>;
};

export const jobHandlers: JobHandlers = {
    sendPasswordResetEmail,
    deleteAccount,
    deleteMediaFiles,
    deleteExpiredData,
};

/** These run in a pool of their own, so that slow image requests delay no other job. */
export const imageJobNames: JobName[] = ['deleteMediaFiles'];

/** `match` is a cron expression in UTC. */
export const scheduledJobs: (CronItem & { task: JobName })[] = [
    { task: 'deleteExpiredData', match: '17 3 * * *' },
];
