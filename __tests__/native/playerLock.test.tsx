import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
    buildRoutine,
    exitPlayerMode,
    expectPlayerMode,
    getButton,
    pressButtons,
    renderCreationPlayer,
    renderPlanPlayer,
    setUpPlayerTests,
    startFromViewer,
} from '@/__tests__/player/playerSupport';
import { openLink } from '@/__tests__/support/device';

jest.mock('expo-speech');

setUpPlayerTests();

const routine = buildRoutine();
const LINKS = ['/library', '/sign-in', '/s/token', '/unknown/path', '/_sitemap'];

/** In development, React Navigation logs an error for a link to a guarded route. */
async function openGuardedLink(url: string): Promise<void> {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await openLink(url);
    logError.mockRestore();
}

describe('Player mode', () => {
    it('leaves no screen in the history for a back swipe', async () => {
        await startFromViewer();

        expect(router.canGoBack()).toBe(false);
    });

    it.each(LINKS)('ignores a link to %s', async (url) => {
        await renderCreationPlayer(routine);

        await openGuardedLink(url);

        expectPlayerMode();
    });

    it.each(LINKS)('reopens when a link to %s launches the app', async (url) => {
        await renderCreationPlayer(routine, { url });

        expectPlayerMode();
    });

    it('reopens at the same step of the same activity after an offline restart', async () => {
        const app = await renderPlanPlayer([{}, { creationId: routine.id }], {
            creations: [routine],
            isOnline: false,
        });
        await pressButtons('Done', 'Start', 'Done');

        await app.restart();

        expect(screen.getByText('I use soap.')).toBeOnTheScreen();
    });

    it('asks for sign-in only after the gate when the session expires', async () => {
        const app = await renderCreationPlayer(routine);
        app.server.revokeSessions();
        await app.pushRecords({});

        await app.restart();
        await pressButtons('Done');
        await exitPlayerMode();

        expect(getButton(/sign in/i)).toBeOnTheScreen();
    });

    it("does not restore the creator's screens when the session expired meanwhile", async () => {
        const app = await startFromViewer();
        app.server.revokeSessions();
        await app.pushRecords({});

        await exitPlayerMode();

        expect(getButton(/sign in/i)).toBeOnTheScreen();
    });

    it.each(LINKS)('returns the creator to the screen they left, despite a link to %s', async (url) => {
        await startFromViewer();
        await openGuardedLink(url);

        await exitPlayerMode();

        expect(getButton('Start Player mode')).toBeOnTheScreen();
    });
});
