import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { Logger as WorkerLogger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies.js';
import { sendHeartbeats } from './heartbeat.js';

const RESTART_DELAY_MS = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/**
 * Keeps one worker pool running until `stopSignal` aborts. A pool that lost a query cannot tell which jobs
 * it has locked, so it is replaced. Its heartbeat then stops, which releases those jobs.
 */
export async function superviseWorkerPool(
    dependencies: Dependencies,
    options: RunnerOptions,
    stopSignal: AbortSignal,
): Promise<void> {
    const stopRequest = once(stopSignal, 'abort');
    while (!stopSignal.aborted) {
        try {
            await runWorkerPool(dependencies, options, stopRequest);
        } catch (error) {
            dependencies.logger.error({ err: error }, 'A worker pool failed and will be restarted');
            await Promise.race([setTimeout(RESTART_DELAY_MS), stopRequest]);
        }
    }
}

async function runWorkerPool(
    dependencies: Dependencies,
    options: RunnerOptions,
    stopRequest: Promise<unknown>,
): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    const heartbeatController = new AbortController();
    events.once('pool:create', ({ workerPool }) => {
        void sendHeartbeats(dependencies, workerPool.id, heartbeatController.signal);
    });
    events.once('worker:getJob:error', ({ worker }) => void worker.workerPool.gracefulShutdown());
    const shutdownStart = once(events, 'pool:gracefulShutdown');

    try {
        const runner = await run({
            ...options,
            events,
            pgPool: dependencies.db.$client,
            logger: createWorkerLogger(dependencies.logger),
            noHandleSignals: true,
            // Without batching, a failure to record a job's outcome is an unhandled rejection.
            preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        });
        const hasFailed = await Promise.race([shutdownStart.then(() => true), stopRequest.then(() => false)]);
        if (hasFailed) {
            throw new Error('The worker pool shut down after a failed query.');
        }
        await runner.stop();
    } finally {
        heartbeatController.abort();
    }
}

function createWorkerLogger(logger: Logger): WorkerLogger {
    return new WorkerLogger(() => (level, message, meta) => {
        logger[LOG_LEVELS[level]]({ err: meta?.error }, message);
    });
}
