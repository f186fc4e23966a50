import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openLink, setAppState } from '@/__tests__/support/device';
import { buildApprovedCreation, buildProfile, buildShare } from '@/__tests__/support/factories';
import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import { API_BASE_URL } from '@/__tests__/support/testPhone';

const FIRST_PAGE_TEXT = 'I sit in the big chair.';

const story = buildApprovedCreation({ pages: [{ text: FIRST_PAGE_TEXT, audioKey: 'narration' }, {}] });
const share = buildShare({ creationId: story.id, token: 'token' });

function renderLink(options?: RenderAppOptions): Promise<TestApp> {
    return renderApp({
        url: '/s/token',
        session: 'signed_out',
        profiles: [buildProfile()],
        creations: [story],
        shares: [share],
        ...options,
    });
}

describe('a shared link', () => {
    it.each(['signed_out', 'synced'] as const)('opens read-only with the session %s', async (session) => {
        await renderLink({ session });

        expect(await screen.findByText(FIRST_PAGE_TEXT)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Edit|Start Player mode/ })).not.toBeOnTheScreen();
    });

    it('opens from its web URL while the app is running', async () => {
        await renderLink({ url: '/' });

        await openLink(share.url);

        expect(await screen.findByText(FIRST_PAGE_TEXT)).toBeOnTheScreen();
    });

    it.each([
        ['signed_out', 'Create an account'],
        ['synced', 'Open menu'],
    ] as const)('closes to the start screen of the session %s', async (session, expectedButtonName) => {
        await renderLink({ session });
        await screen.findByText(FIRST_PAGE_TEXT);

        await pressButton('Close');

        expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
    });

    it('streams its narration and stores no file', async () => {
        const app = await renderLink();

        await screen.findByText(FIRST_PAGE_TEXT);

        expect(nativeAudio.players).toMatchObject([
            { source: { uri: `${API_BASE_URL}/shared/token/media/narration` } },
        ]);
        expect(app.server.getRequests('GET /shared/{token}/media/{key}')).toEqual([]);
    });

    it('is not available offline after it has been closed', async () => {
        const app = await renderLink();
        await screen.findByText(FIRST_PAGE_TEXT);
        await pressButton('Close');
        await app.setOnline(false);

        await openLink('/s/token');

        expect(await screen.findByText('We couldn’t open this link')).toBeOnTheScreen();
    });

    it('opens its PDF in the browser', async () => {
        await renderLink();

        await pressButton('Print or save as PDF');

        expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('/shared/token/pdf?paperSize='));
    });

    it('shows a skeleton while it loads', async () => {
        await renderLink({ prepare: ({ server }) => server.holdResponses('GET /shared/{token}') });

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('loads on Retry after a network error', async () => {
        await renderLink({
            prepare: ({ server }) => server.failNextRequest('GET /shared/{token}', 'network'),
        });

        await pressButton('Retry');

        expect(await screen.findByText(FIRST_PAGE_TEXT)).toBeOnTheScreen();
    });

    it('loads by itself when the network returns', async () => {
        const app = await renderLink({ isOnline: false });
        await screen.findByRole('button', { name: 'Retry' });

        await app.setOnline(true);

        expect(await screen.findByText(FIRST_PAGE_TEXT)).toBeOnTheScreen();
    });

    it("treats a captive portal's page as a network error", async () => {
        await renderLink({
            prepare: ({ server }) =>
                server.setHandler('GET /shared/{token}', () => ({ status: 200, body: '<html>' })),
        });

        expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    });

    it('says "No longer shared." when it is revoked', async () => {
        await renderLink({ shares: [{ ...share, revoked: true }] });

        expect(await screen.findByText('No longer shared.')).toBeOnTheScreen();
    });

    it('notices a revocation on return to the foreground', async () => {
        const app = await renderLink();
        await screen.findByText(FIRST_PAGE_TEXT);
        await setAppState('background');
        app.server.putRecords({ shares: [{ ...share, revoked: true }] });

        await setAppState('active');

        expect(await screen.findByText('No longer shared.')).toBeOnTheScreen();
    });
});
