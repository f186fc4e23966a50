import { parseCronItems, type TaskList } from 'graphile-worker';

import type { JobPayloads } from '../db/jobQueue.js';
import type { Dependencies } from '../dependencies.js';
import { runJob } from './runJob.js';
import { imageJobNames, jobHandlers, type JobName, scheduledJobs } from './tasks.js';
import { superviseWorkerPool } from './workerPool.js';

export function startWorker(dependencies: Dependencies): { stop(): Promise<void> } {
    const { config } = dependencies;
    const otherJobNames = (Object.keys(jobHandlers) as JobName[]).filter(
        (name) => !imageJobNames.includes(name),
    );
    const stopController = new AbortController();

    const pools = [
        {
            taskList: createTaskList(dependencies, imageJobNames),
            concurrency: config.IMAGE_WORKER_CONCURRENCY,
            parsedCronItems: [],
        },
        {
            taskList: createTaskList(dependencies, otherJobNames),
            concurrency: config.WORKER_CONCURRENCY,
            parsedCronItems: parseCronItems(scheduledJobs),
        },
    ].map((options) => superviseWorkerPool(dependencies, options, stopController.signal));

    return {
        async stop() {
            stopController.abort();
            await Promise.all(pools);
        },
    };
}

function createTaskList(dependencies: Dependencies, names: JobName[]): TaskList {
    return Object.fromEntries(
        names.map((name) => [
            name,
            (payload, { job }) => runJob(dependencies, name, payload as JobPayloads[JobName], job),
        ]),
    );
}
