import { fetchRecords, ignoreStatus, type ApiClient } from './apiClient.js';
import type { DemoProfile } from './demoTypes.js';
import { advanceCreation, seedConversation } from './seedCreation.js';
import { seedMedia } from './seedMedia.js';
import { seedPlans } from './seedPlans.js';

/** Creates what is missing. A record that a developer deleted answers 410 and stays deleted. */
export async function seedProfile(client: ApiClient, profile: DemoProfile, now: Date): Promise<void> {
    const { profiles, worldItems } = await fetchRecords(client);
    const existingIds = new Set([...profiles, ...worldItems].map(({ id }) => id));

    const profileId = client.deriveId(`profile/${profile.fields.name}`);
    if (!existingIds.has(profileId)) {
        const photoKey = await seedMedia(client, profile.photoPath);
        await client.sendRequest('PUT', `/profiles/${profileId}`, { ...profile.fields, photoKey });
    }
    for (const { photoPath, ...fields } of profile.worldItems) {
        const id = client.deriveId(`world-item/${fields.label}`);
        if (!existingIds.has(id)) {
            const body = { ...fields, profileId, photoKeys: [await seedMedia(client, photoPath)] };
            await ignoreStatus(410, client.sendRequest('PUT', `/world-items/${id}`, body));
        }
    }
    await Promise.all(
        profile.creations.map((creation) => ignoreStatus(410, seedConversation(client, profileId, creation))),
    );
    // One at a time, because the app orders creations by `updatedAt`.
    for (const creation of profile.creations) {
        await advanceCreation(client, creation);
    }
    await seedPlans({ client, profileId, profile }, now);
}
