import demoAccounts from '../../../dev/demoAccounts.json' with { type: 'json' };
import { ADULT_PROFILE } from './adultProfile.js';
import { ignoreStatus, signInOrRegister, type ApiClient } from './apiClient.js';
import { CHILD_PROFILE } from './childProfile.js';
import { seedProfile } from './seedProfile.js';

/** Creates both accounts through the public API, and returns the client of the voice-tier one. */
export async function seedDemoAccounts(apiUrl: string): Promise<ApiClient> {
    const freeClient = await signInOrRegister(apiUrl, demoAccounts.free);
    const voiceClient = await signInOrRegister(apiUrl, demoAccounts.voice);
    for (const client of [freeClient, voiceClient].filter(({ user }) => !user.hasAcceptedDisclaimer)) {
        await client.sendRequest('PATCH', '/account', { hasAcceptedDisclaimer: true, hasAiConsent: true });
    }
    if (voiceClient.user.tier === 'free') {
        await voiceClient.sendRequest('POST', '/billing/purchases', {
            billingStore: 'google_play',
            purchaseToken: `fake:voice:${voiceClient.user.id}:${voiceClient.deriveId('purchase')}`,
        });
    }
    return voiceClient;
}

export async function seedDemoContent(client: ApiClient, now = new Date()): Promise<void> {
    for (const profile of [CHILD_PROFILE, ADULT_PROFILE]) {
        await ignoreStatus(410, seedProfile(client, profile, now));
    }
}
