import { screen } from '@testing-library/react-native';

import { renderActions, renderLibrary } from '@/__tests__/library/renderLibrary';
import { actAndSettle } from '@/__tests__/support/device';
import {
    buildApprovedCreation,
    buildCreation,
    buildPlanDay,
    buildProfile,
    buildShare,
} from '@/__tests__/support/factories';
import { pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';

jest.mock('expo-localization', () => ({
    ...jest.requireActual<object>('expo-localization'),
    useLocales: () => [{ regionCode: 'US' }],
}));

const story = buildApprovedCreation({ title: 'Haircut day' });
const share = buildShare({ creationId: story.id });

function getActiveUrls({ server }: TestApp): string[] {
    return Object.values(server.getData().shares).flatMap(({ revoked, url }) => (revoked ? [] : url));
}

async function shareLink(): Promise<void> {
    await pressButton('Share');
    await pressButton('Share link');
}

async function revokeLink(): Promise<void> {
    await pressButton('Revoke link');
    await pressButton('Revoke');
}

describe('Share', () => {
    it('says what the link shows before it creates one', async () => {
        const app = await renderActions(story);

        await pressButton('Share');

        expect(screen.getByText(/shows Maya’s name and likeness/)).toBeOnTheScreen();
        expect(getActiveUrls(app)).toEqual([]);
    });

    it.each([
        ['no link', []],
        ['a revoked link', [{ ...share, revoked: true }]],
    ])('hands a new link to the system share sheet when there is %s', async (_description, shares) => {
        const app = await renderActions(story, { shares });

        await shareLink();

        expect(app.adapters.sharing.shareLink).toHaveBeenCalledWith({
            url: getActiveUrls(app)[0],
            title: 'Haircut day',
        });
    });

    it('reuses an active link', async () => {
        const app = await renderActions(story, { shares: [share] });

        await shareLink();

        expect(app.adapters.sharing.shareLink).toHaveBeenCalledWith({ url: share.url, title: 'Haircut day' });
    });

    it('creates no second link after a lost response', async () => {
        const app = await renderActions(story);
        app.server.failNextRequest('POST /shares', 'lost_response');
        await shareLink();

        await shareLink();

        expect(getActiveUrls(app)).toHaveLength(1);
    });

    it('opens no share sheet when the response arrives in Player mode', async () => {
        const app = await renderActions(story);
        const releaseResponse = app.server.holdResponses('POST /shares');
        await shareLink();
        for (const name of ['Open', 'Start Player mode', 'Got it']) await pressButton(name);

        await actAndSettle(releaseResponse);

        expect(app.adapters.sharing.shareLink).not.toHaveBeenCalled();
    });

    it('shows a failure', async () => {
        const app = await renderActions(story);
        app.server.failNextRequest('POST /shares', 'network');

        await shareLink();

        expect(await screen.findByText(/We can’t reach Dayleaf/)).toBeOnTheScreen();
    });

    it('is disabled offline, with the reason', async () => {
        await renderActions(story, { isOnline: false });

        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
        expect(screen.getByText(/Sharing and printing need a connection/)).toBeOnTheScreen();
    });

    it('is disabled until a queued approval has reached the server', async () => {
        const creation = buildCreation();

        await renderActions(creation, {
            prepare: ({ server, services }) => {
                server.setOutage('unavailable');
                return services.creationActions.approveCreation(creation.id);
            },
        });

        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    });

    it('is not offered before the first approval', async () => {
        await renderActions(buildCreation());

        expect(screen.getByText('Approve it to share or print it.')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
    });

    it('names the approved version of an edited creation', async () => {
        await renderActions({ ...story, status: 'ready_for_review', title: 'Unfinished title' });

        await pressButton('Share');

        expect(screen.getByText('Share “Haircut day”?')).toBeOnTheScreen();
    });

    it('gives the card a Shared badge', async () => {
        await renderLibrary([story], { shares: [share] });

        expect(screen.getByText('Shared')).toBeOnTheScreen();
    });
});

describe('Revoke link', () => {
    it('revokes every active link', async () => {
        const app = await renderActions(story, { shares: [share, buildShare({ creationId: story.id })] });

        await revokeLink();

        expect(getActiveUrls(app)).toEqual([]);
    });

    it('removes the Shared badge', async () => {
        await renderActions(story, { shares: [share] });

        await revokeLink();
        await pressButton('Close');

        expect(screen.getByRole('button', { name: 'Haircut day' })).not.toHaveTextContent(/Shared/);
    });

    it('shows a failure', async () => {
        const app = await renderActions(story, { shares: [share] });
        app.server.failNextRequest('DELETE /shares/{id}', 'unavailable');

        await revokeLink();

        expect(await screen.findByText(/Dayleaf isn’t available right now/)).toBeOnTheScreen();
    });
});

describe('Print', () => {
    async function renderPrintSheet(): Promise<TestApp> {
        const app = await renderActions(story);
        await pressButton('Print or save as PDF');
        return app;
    }

    it("preselects the region's paper size", async () => {
        await renderPrintSheet();

        expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
    });

    it('requests the selected paper size', async () => {
        const app = await renderPrintSheet();

        await pressControl('radio', 'A4');
        await pressButton('Make the PDF');

        expect(app.server.getRequests('GET /creations/{id}/pdf')).toMatchObject([
            { query: { paperSize: 'a4' } },
        ]);
    });

    it('hands the downloaded file to the system share sheet', async () => {
        const app = await renderPrintSheet();

        await pressButton('Make the PDF');

        expect(app.adapters.sharing.sharePdf).toHaveBeenCalledWith({
            uri: `file:///cache/creations/${story.id}/pdf`,
            title: 'Haircut day',
        });
    });

    it('shares nothing when the sheet is closed during the download', async () => {
        const app = await renderPrintSheet();
        const releaseResponse = app.server.holdResponses('GET /creations/{id}/pdf');
        await pressButton('Make the PDF');
        await pressButton('Close');

        await actAndSettle(releaseResponse);

        expect(app.adapters.sharing.sharePdf).not.toHaveBeenCalled();
    });

    it('stays open after a failure, with the reason', async () => {
        const app = await renderPrintSheet();
        app.server.failNextRequest('GET /creations/{id}/pdf', 'unavailable');

        await pressButton('Make the PDF');

        expect(await screen.findByText(/Dayleaf isn’t available right now/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Make the PDF' })).toBeEnabled();
    });

    it('is disabled offline, with the reason', async () => {
        const app = await renderPrintSheet();

        await app.setOnline(false);

        expect(screen.getByRole('button', { name: 'Make the PDF' })).toBeDisabled();
        expect(screen.getByText(/Connect to the internet to make the PDF/)).toBeOnTheScreen();
    });

    it('prints a day from the Plan tab', async () => {
        const planDay = buildPlanDay({ activities: [{}] });
        const app = await renderApp({ url: '/plan', profiles: [buildProfile()], planDays: [planDay] });
        await pressButton('Day options');
        await pressButton('Print or save as PDF');

        await pressButton('Make the PDF');

        expect(app.adapters.sharing.sharePdf).toHaveBeenCalledWith(
            expect.objectContaining({ uri: expect.stringContaining(`/plan-days/${planDay.date}/pdf`) }),
        );
    });
});
