import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
    buildApprovedCreation,
    buildCreation,
    buildProfile,
    buildUser,
    PROFILE_ID,
} from '@/__tests__/support/factories';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';

const profile = buildProfile();
const profiles = [profile];

/** Starts offline, with a queued write that renames the profile from Maya to Mia. */
function renderUnsentWrite(): Promise<TestApp> {
    return renderApp({
        profiles,
        isOnline: false,
        prepare: ({ server, services }) => {
            server.setOutage('network');
            return services.profileActions.saveProfile(PROFILE_ID, {
                name: 'Mia',
                photoKey: profile.photoKey,
            });
        },
    });
}

describe('Home', () => {
    it('shows a skeleton until the first sync ends', async () => {
        await renderApp({
            profiles,
            session: 'unsynced',
            prepare: ({ server }) => server.holdResponses('GET /sync'),
        });

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('loads on Retry after a failed first sync', async () => {
        await renderApp({
            profiles,
            session: 'unsynced',
            prepare: ({ server }) => server.failNextRequest('GET /sync', 'unavailable'),
        });

        await pressButton('Retry');

        expect(screen.getByText('No stories or routines yet')).toBeOnTheScreen();
    });

    it('offers to create a profile when there is none', async () => {
        await renderApp();

        expect(screen.getByRole('button', { name: 'Create a profile' })).toBeOnTheScreen();
    });

    it.each([
        ['Free creations: 3 of 5 left', buildUser({ freeCreationsUsed: 2 })],
        ['Free creations: 0 of 5 left', buildUser({ freeCreationsUsed: 5 })],
        ['A story or routine for Maya', buildUser({ tier: 'standard' })],
    ])('describes the quota as "%s"', async (expectedText, user) => {
        await renderApp({ profiles, user });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it("shows another profile's creations after a switch", async () => {
        const otherProfile = buildProfile({ id: randomUUID(), name: 'Cian' });
        const creations = [
            buildCreation({ title: 'Haircut day' }),
            buildCreation({ title: 'Work day', profileId: otherProfile.id }),
        ];
        await renderApp({ profiles: [profile, otherProfile], creations });

        await pressButton('Switch profile: Maya');
        await pressControl('radio', 'Cian');

        expect(screen.getByText('Work day')).toBeOnTheScreen();
        expect(screen.queryByText('Haircut day')).not.toBeOnTheScreen();
    });
});

describe('sign-out', () => {
    async function openConfirmation(): Promise<void> {
        await pressButton('Open menu');
        await pressButton('Sign out');
    }

    it('returns to Welcome once it is confirmed', async () => {
        await renderApp({ profiles });
        await openConfirmation();

        await pressButton('Sign out');

        expect(screen.getByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
    });

    it('closes its dialog when the session expires first', async () => {
        const app = await renderApp({ profiles });
        await openConfirmation();

        app.server.revokeSessions();
        await app.pushRecords({});

        expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
    });

    it('warns about an unsent write', async () => {
        await renderUnsentWrite();

        await openConfirmation();

        expect(screen.getByText(/1 change hasn’t been sent yet and will be lost/)).toBeOnTheScreen();
    });

    it('keeps an unsent write when it is canceled', async () => {
        await renderUnsentWrite();
        await openConfirmation();

        await pressButton('Cancel');

        expect(screen.getByRole('button', { name: 'Edit Mia’s profile' })).toBeOnTheScreen();
    });
});

describe('the connection banner', () => {
    it.each([
        '/create',
        '/library',
        '/plan',
        '/profiles/new',
        '/activities/new',
        '/creations/story/edit',
        '/settings',
        '/settings/account',
        '/settings/privacy',
        '/voice',
    ])('is shown offline on %s, which can queue a write', async (url) => {
        await renderApp({ url, profiles, creations: [buildCreation({ id: 'story' })], isOnline: false });

        expect(screen.getByText('Waiting for connection.')).toBeOnTheScreen();
    });

    it('counts the queued writes', async () => {
        await renderUnsentWrite();

        expect(screen.getByRole('alert')).toHaveTextContent(/Waiting for connection\..*1 change is saved/);
    });

    it('disappears when the connection returns', async () => {
        const app = await renderApp({ profiles, isOnline: false });

        await app.setOnline(true);

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});

describe('a write that the server rejected', () => {
    async function renderFailedWriteSheet(
        failure = { status: 400, code: 'validation_failed' },
    ): Promise<TestApp> {
        const app = await renderUnsentWrite();
        app.server.setOutage(null);
        app.server.failNextRequest('PUT /profiles/{id}', failure);
        await app.setOnline(true);
        await pressButton('Review');
        return app;
    }

    it('has no Retry when its record is deleted', async () => {
        await renderFailedWriteSheet({ status: 410, code: 'record_deleted' });

        expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
    });

    it('is listed with the reason', async () => {
        await renderFailedWriteSheet();

        expect(screen.getByLabelText('Unsaved changes')).toHaveTextContent(
            /Mia.*Something in this change isn’t allowed/,
        );
    });

    it.each([
        ['Retry', 'Mia'],
        ['Discard', 'Maya'],
    ])('is resolved by %s, which leaves the name %s on the server', async (action, expectedName) => {
        const app = await renderFailedWriteSheet();

        await pressButton(action);

        expect(app.server.getData().profiles[PROFILE_ID]?.name).toBe(expectedName);
        expect(screen.getByRole('button', { name: `Switch profile: ${expectedName}` })).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});

describe('the conflict notice', () => {
    const creations = [buildCreation({ title: 'Haircut day', conflictSourceId: randomUUID() })];

    it('names the copy', async () => {
        await renderApp({ profiles, creations });

        expect(screen.getByText(/kept as the copy “Haircut day”/)).toBeOnTheScreen();
    });

    it('opens the copy in the editor', async () => {
        await renderApp({ profiles, creations });

        await pressButton('Open copy');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Haircut day');
    });

    it('does not return after the copy was opened and the app restarted', async () => {
        const app = await renderApp({ profiles, creations });
        await pressButton('Open copy');

        await app.restart();

        expect(screen.getByText('Conflict copy')).toBeOnTheScreen();
        expect(screen.queryByText('Edited in two places')).not.toBeOnTheScreen();
    });
});

describe('the storage banner', () => {
    async function renderFailedDownload(): Promise<TestApp> {
        const app = await renderApp({ profiles });
        app.disk.isFull = true;
        await app.pushRecords({ creations: [buildApprovedCreation()] });
        return app;
    }

    it('appears when the disk is full', async () => {
        await renderFailedDownload();

        expect(screen.getByRole('alert')).toHaveTextContent(/This phone is out of space/);
    });

    it('disappears after a sync with enough space', async () => {
        const app = await renderFailedDownload();
        app.disk.isFull = false;

        await app.pushRecords({});

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});
