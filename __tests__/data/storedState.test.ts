import storedValues from '@/__tests__/data/fixtures/entriesWithoutOptionalFeatures.json';
import { getActivityTitles, getServerTitles } from '@/__tests__/support/activities';
import { buildCreation, buildPlanDay } from '@/__tests__/support/factories';
import { launchApp, startApp, type DataApp } from '@/__tests__/support/startApp';
import { createTestPhone, createTestServer } from '@/__tests__/support/testPhone';
import { DEFAULT_PLAYER_SETTINGS } from '@/domain/records';
import { appearanceStore, selectedProfileStore } from '@/stores/preferenceStores';

const UNREADABLE_VALUES = [
    ['truncated JSON', '{"version":1,"value":{"id"'],
    ['another shape', '{"version":1,"value":{"id":7}}'],
    ['another version', '{"version":99,"value":{"appearance":"dark"}}'],
];

describe('a corrupt replica', () => {
    const creation = buildCreation();

    async function restartWithCorruptCreation(storedValue: string): Promise<DataApp> {
        const app = await startApp({
            creations: [creation],
            planDays: [buildPlanDay({ activities: [{ title: 'Breakfast' }] })],
        });
        await app.setOnline(false);
        await app.addActivity('Swim');
        app.phone.disk.entries.set(`account/replica/creations/${creation.id}`, storedValue);
        await app.restart();
        return app;
    }

    it.each(UNREADABLE_VALUES)('syncs a record again that was stored as %s', async (_name, storedValue) => {
        const app = await restartWithCorruptCreation(storedValue);

        await app.restart();
        await app.setOnline(true);

        expect(app.getData().creations[creation.id]).toEqual(creation);
    });

    it('keeps the readable records available offline', async () => {
        const app = await restartWithCorruptCreation('{');

        expect(getActivityTitles(app.getData())).toEqual(['Breakfast', 'Swim']);
    });

    it('keeps the write queue', async () => {
        const app = await restartWithCorruptCreation('{');

        await app.setOnline(true);

        expect(getServerTitles(app)).toEqual(['Breakfast', 'Swim']);
    });
});

describe('entries stored without timers, choices, videos, hints and Player settings', () => {
    function launchWithFixture(): Promise<DataApp> {
        const phone = createTestPhone(createTestServer());
        phone.disk.entries = new Map(
            Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify({ version: 1, value })]),
        );
        return launchApp(phone);
    }

    it('open as records with defaults, and need no full sync', async () => {
        const app = await launchWithFixture();

        expect(app.services.stores.replica.getState()).toMatchObject({
            cursor: '41',
            data: {
                profiles: {
                    'profile-1': { namePronunciation: null, playerSettings: DEFAULT_PLAYER_SETTINGS },
                },
                creations: {
                    'creation-1': {
                        pages: [
                            {
                                hints: [],
                                imageSource: 'generated',
                                previousImageKey: null,
                                videoKey: null,
                                timerSeconds: null,
                            },
                        ],
                        approvedContent: { pages: [{ videoKey: null, timerSeconds: null }] },
                    },
                },
                planDays: {
                    'profile-1/2026-11-03': {
                        activities: [
                            {
                                timerSeconds: null,
                                isSkipped: false,
                                isCanceled: false,
                                replacedActivity: null,
                                choiceOptions: [],
                                chosenOptionId: null,
                            },
                        ],
                    },
                },
            },
        });
    });

    it('open as queued writes that all apply', async () => {
        const app = await launchWithFixture();

        expect(app.getData()).toMatchObject({
            profiles: { 'profile-1': { name: 'Maya R.' } },
            creations: {
                'creation-1': {
                    title: 'Clean hands',
                    pages: [{ text: 'Turn on the water.', timerSeconds: null }],
                },
            },
            planDays: {
                'profile-1/2026-11-03': {
                    activities: [{ state: 'done' }, { title: 'School', state: 'current', choiceOptions: [] }],
                },
            },
        });
    });
});

describe('a persisted store', () => {
    async function startWithPreferences(): Promise<DataApp> {
        const app = await startApp();
        app.services.stores.persisted.getStore(appearanceStore).setState({ appearance: 'dark' });
        app.services.stores.persisted.getStore(selectedProfileStore).setState({ profileId: 'profile-2' });
        return app;
    }

    function getPreferences({ services }: DataApp): object {
        const { getStore } = services.stores.persisted;
        return { ...getStore(appearanceStore).getState(), ...getStore(selectedProfileStore).getState() };
    }

    it('is restored after a restart', async () => {
        const app = await startWithPreferences();

        await app.restart();

        expect(getPreferences(app)).toEqual({ appearance: 'dark', profileId: 'profile-2' });
    });

    it('is reset by sign-out only when it belongs to the account', async () => {
        const app = await startWithPreferences();

        await app.services.auth.signOut();

        expect(getPreferences(app)).toEqual({ appearance: 'dark', profileId: null });
    });

    it('is reset by a sign-out that precedes its first use', async () => {
        const app = await startWithPreferences();
        await app.restart();

        await app.services.auth.signOut();

        expect(getPreferences(app)).toEqual({ appearance: 'dark', profileId: null });
    });

    it.each(UNREADABLE_VALUES)('starts from its initial state after %s', async (_name, storedValue) => {
        const app = await startApp();
        app.phone.disk.entries.set('device/stores/appearance', storedValue);

        await app.restart();

        expect(getPreferences(app)).toMatchObject({ appearance: 'system' });
    });
});
