import { addDays, formatISO } from 'date-fns';
import { beforeAll, expect, it } from 'vitest';

import { fetchRecords, type ApiClient } from '../../dev/seed/apiClient.js';
import { seedDemoAccounts, seedDemoContent } from '../../dev/seed/seedDemoData.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const now = new Date();
let client: ApiClient;

beforeAll(async () => {
    client = await seedDemoAccounts(server.url);
    await seedDemoContent(client, now);
    await server.waitForJobs();
}, 120_000);

async function listChildActivities(day: Date) {
    const { profiles, planDays } = await fetchRecords(client);
    const profileId = profiles.find(({ name }) => name === 'Leo')?.id;
    const date = formatISO(day, { representation: 'date' });
    return (
        planDays.find((planDay) => planDay.profileId === profileId && planDay.date === date)?.activities ?? []
    );
}

it('seeds a draft, a creation to review and approved creations', async () => {
    const { creations } = await fetchRecords(client);

    const statuses = new Set(creations.map(({ status }) => status));

    expect(statuses).toEqual(new Set(['drafting', 'ready_for_review', 'approved']));
});

it("makes the third activity of today's plan the current one", async () => {
    const activities = await listChildActivities(now);

    expect(activities.findIndex(({ state }) => state === 'current')).toBe(2);
});

it("changes nothing in a second run, which keeps a developer's edits", async () => {
    const [activity] = await listChildActivities(now);
    await client.sendRequest('PUT', `/activities/${activity?.id}/completion`, {
        completedAt: now,
        isSkipped: true,
    });
    await client.sendRequest('DELETE', `/creations/${client.deriveId('creation/swimming')}`);
    await client.sendRequest('DELETE', `/shares/${client.deriveId('share/dentist')}`);
    const expectedRecords = await fetchRecords(client);

    await seedDemoContent(await seedDemoAccounts(server.url), now);

    expect(await fetchRecords(client)).toEqual(expectedRecords);
});

it('plans one more day when it runs a day later', async () => {
    await seedDemoContent(client, addDays(now, 1));

    expect(await listChildActivities(addDays(now, 8))).not.toHaveLength(0);
});
