import { parseCronItems, type TaskList } from 'graphile-worker';

import type { JobPayloads } from '../db/jobQueue.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { imageJobNames, jobHandlers, scheduledJobs } from './tasks.js';
import { superviseWorkerPool } from './workerPool.js';

type JobName = keyof JobPayloads;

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
        names.map((name) => [name, (payload) => runJob(dependencies, name, payload as JobPayloads[JobName])]),
    );
}

async function runJob<Name extends JobName>(
    dependencies: Dependencies,
    name: Name,
    payload: JobPayloads[Name],
): Promise<void> {
    try {
        await jobHandlers[name](dependencies, payload);
    } catch (error) {
        if (error instanceof ApiError && error.code === 'account_deleted') {
            return;
        }
        // graphile-worker stores the message in its table, and the original can hold query parameters.
        throw new Error(`Job ${name} failed`, { cause: error });
    }
}
