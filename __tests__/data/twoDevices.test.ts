import * as fc from 'fast-check';

import { buildCreation, buildProfile } from '@/__tests__/support/factories';
import { advanceTime, launchApp, type DataApp } from '@/__tests__/support/startApp';
import { createTestPhone, createTestServer } from '@/__tests__/support/testPhone';
import type { MemoryServer } from '@/dev/memoryServer/createMemoryServer';
import type { ApiSchemas } from '@/domain/records';

import { faultArbitrary, FAULTS } from './faults';

interface Step {
    deviceIndex: number;
    fault: keyof typeof FAULTS;
}

const PARAMETERS = { seed: 20270111, numRuns: 50 };
const original = buildCreation({ title: '' });
const stepsArbitrary = fc.array(fc.record({ deviceIndex: fc.nat(1), fault: faultArbitrary }), {
    minLength: 2,
    maxLength: 20,
    size: 'max',
});

/** Models the conflict rule, which the in-memory server leaves out. The server's own tests prove the rule. */
function resolveConflicts(server: MemoryServer): void {
    server.setHandler('PUT /creations/{id}', ({ body }) => {
        const { baseEditId, title, editId, version } = body as ApiSchemas['SaveCreationRequest'];
        const { creations } = server.getData();
        const base = Object.values(creations).find((creation) => creation.editId === baseEditId);
        const stored = base ?? creations[original.id];
        const edited = { ...stored, title, editId, version };
        const [winner, loser] = version >= stored.version ? [edited, stored] : [stored, edited];
        const copy = { ...loser, id: crypto.randomUUID(), conflictSourceId: original.id };
        server.putRecords({ creations: base ? [edited] : [winner, copy] });
        return { status: 200 };
    });
}

/** Appends `[index]` to the title on the device of each step, then ends every fault and syncs both devices. */
async function runSteps(steps: Step[]): Promise<{ server: MemoryServer; apps: DataApp[] }> {
    const server = createTestServer({ profiles: [buildProfile()], creations: [original] });
    resolveConflicts(server);
    const apps = [await launchApp(createTestPhone(server)), await launchApp(createTestPhone(server))];
    for (const app of apps) await app.signIn();

    for (const [index, { deviceIndex, fault }] of steps.entries()) {
        const app = apps[deviceIndex];
        await app.services.creationActions.saveCreation(original.id, ({ title }) => ({
            title: `${title}[${index}]`,
        }));
        await FAULTS[fault](app);
    }

    server.setOutage(null);
    for (const app of apps) await app.setOnline(true);
    await advanceTime(300_000);
    for (const app of apps) await app.sync();
    await advanceTime(300_000);
    for (const app of apps) app.services.kill();
    return { server, apps };
}

describe('two devices that edit one creation under faults', () => {
    it('leave every edit in the creation or in a copy', async () => {
        const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
            const { server } = await runSteps(steps);

            const storedText = Object.values(server.getData().creations)
                .map(({ title }) => title)
                .join('');
            expect([...steps.keys()].filter((index) => !storedText.includes(`[${index}]`))).toEqual([]);
        });

        await fc.assert(property, PARAMETERS);
    });

    it("end with the server's records and an empty queue", async () => {
        const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
            const { server, apps } = await runSteps(steps);

            expect(apps.map((app) => app.getData())).toEqual([server.getData(), server.getData()]);
            expect(apps.flatMap((app) => app.getQueue())).toEqual([]);
        });

        await fc.assert(property, PARAMETERS);
    });

    it('make one copy when the losing edit is replayed', async () => {
        const { server } = await runSteps([
            { deviceIndex: 0, fault: 'loseResponses' },
            { deviceIndex: 1, fault: 'wait' },
        ]);

        expect(Object.keys(server.getData().creations)).toHaveLength(2);
    });
});
