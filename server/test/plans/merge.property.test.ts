import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/testServer.js';
import { setUpPlan } from './setUpPlan.js';

const server = await setUpTestServer();
const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 15 };

type Plan = Awaited<ReturnType<typeof setUpPlan>>;

interface Operation {
    kind: 'edit' | 'cancel' | 'complete' | 'undo' | 'moveToStart';
    activityIndex: number;
    /** Sent again after all other operations, as when its response was lost. */
    isReplayed: boolean;
}

const operationsArbitrary = fc.array(
    fc.record<Operation>({
        kind: fc.constantFrom('edit', 'cancel', 'complete', 'undo', 'moveToStart'),
        activityIndex: fc.nat({ max: 2 }),
        isReplayed: fc.boolean(),
    }),
    { minLength: 4, maxLength: 14 },
);

function sendOperation(plan: Plan, { kind, activityIndex }: Operation, operationIndex: number) {
    const id = plan.ids[activityIndex];
    const title = `Edit ${operationIndex}`;
    const requestByKind = {
        edit: () => plan.saveActivity(id, { title }),
        cancel: () => plan.saveActivity(id, { title, isCanceled: true }),
        complete: () => plan.completeActivity(id),
        undo: () => plan.completeActivity(id, { completedAt: null }),
        moveToStart: () => plan.user.api.put(`${plan.dayPath}/order`).send({ activityIds: [id] }),
    };
    return requestByKind[kind]();
}

async function applyOperations(operations: Operation[]) {
    const plan = await setUpPlan(server);
    const writes = operations.map((operation, index) => ({ operation, index, key: randomUUID() }));
    for (const { operation, index, key } of [
        ...writes,
        ...writes.filter((write) => write.operation.isReplayed),
    ]) {
        await sendOperation(plan, operation, index).set('Idempotency-Key', key).expect(200);
    }
    return { ids: plan.ids, activities: (await plan.user.sync()).planDays[0].activities };
}

describe('a plan day under interleaved and replayed writes', () => {
    it('has exactly one current activity until it is finished', async () => {
        const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
            const { activities } = await applyOperations(operations);

            const isFinished = activities.every(
                (activity) => activity.completedAt !== null || activity.isCanceled,
            );
            expect(activities.filter((activity) => activity.state === 'current')).toHaveLength(
                isFinished ? 0 : 1,
            );
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it('keeps both the latest edit and the latest progress of each activity', async () => {
        const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
            const findLatestIndex = (kinds: Operation['kind'][]) =>
                operations.findLastIndex(
                    ({ kind, activityIndex }) => activityIndex === 0 && kinds.includes(kind),
                );
            const editIndex = findLatestIndex(['edit', 'cancel']);
            const isCompleted = findLatestIndex(['complete']) > findLatestIndex(['undo']);

            const { ids, activities } = await applyOperations(operations);

            expect(activities.find((activity) => activity.id === ids[0])).toMatchObject({
                title: editIndex === -1 ? 'Breakfast' : `Edit ${editIndex}`,
                completedAt: isCompleted ? expect.any(String) : null,
            });
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });
});
