import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { buildCreation } from '@/__tests__/support/factories';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';

import { renderEditor } from './renderCreateScreens';

jest.mock('expo-image-picker');
jest.mock('@/native/photoPicker', () => ({ pickPhoto: async () => 'file:///cache/photo.jpg' }));

const QUEUED_PAGE = { imageState: 'pending', isImageQueued: true };

async function pressPageAction(name: string | RegExp) {
    await pressButton(/^(Page|Step) 1 options$/);
    await pressButton(name);
}

describe('the page list', () => {
    it('moves a page down', async () => {
        const app = await renderEditor();

        await pressPageAction('Move down');

        expect(app.getStoredCreation().pages[1].text).toBe('Text of page 1.');
    });

    it('adds a page and draws it', async () => {
        const app = await renderEditor();
        await pressButton('Add a page');
        await enterText('Words', 'We go home.');

        await pressButton('Add and draw');

        expect(app.getStoredCreation().pages[4]).toMatchObject({ text: 'We go home.', isImageQueued: true });
    });

    it('adds no page past the maximum', async () => {
        await renderEditor(buildCreation({ pages: Array(16).fill({}) }));

        await pressButton('Add a page');

        expect(screen.getByText('A story can have up to 16 pages.')).toBeOnTheScreen();
    });

    it('deletes a step after a confirmation', async () => {
        const app = await renderEditor(buildCreation({ type: 'routine' }));
        await pressPageAction('Delete step');

        await pressButton('Delete');

        expect(app.getStoredCreation().pages[0].text).toBe('Text of page 2.');
    });

    it('deletes no page below the minimum', async () => {
        await renderEditor();

        await pressButton('Page 1 options');

        expect(screen.getByRole('button', { name: /A story needs at least 4 pages/ })).toBeDisabled();
    });

    it("sets a step's timer", async () => {
        const app = await renderEditor(buildCreation({ type: 'routine' }));
        await pressPageAction(/^Timer/);

        await pressControl('radio', '2 min');

        expect(app.getStoredCreation().pages[0].timerSeconds).toBe(120);
    });
});

describe('pictures', () => {
    it('appear one by one', async () => {
        const creation = buildCreation({ status: 'generating', pages: [QUEUED_PAGE, QUEUED_PAGE] });
        const app = await renderEditor(creation);

        await app.pushRecords({ creations: [buildCreation({ ...creation, pages: [{}, QUEUED_PAGE] })] });

        expect(screen.getByRole('button', { name: 'Page 1 picture' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Page 2 picture: Drawing' })).toBeOnTheScreen();
    });

    it('are regenerated after the new scene is saved', async () => {
        const app = await renderEditor();
        await pressPageAction('Change the scene');
        await enterText('What the picture shows', 'Maya in the park');

        await pressButton('Regenerate picture');

        const [save, imageRequest] = app.server
            .getRequests()
            .filter(({ path }) => /^\/(creations|pages)\//.test(path));
        expect(save.body.pages[0].sceneDescription).toBe('Maya in the park');
        expect(imageRequest.path).toBe(`/pages/${save.body.pages[0].id}/image`);
    });

    it('are regenerated in the outfit for the whole story, except own photos', async () => {
        const app = await renderEditor(buildCreation({ pages: [{}, { imageSource: 'photo' }] }));
        await pressButton(/^Outfit for the whole story/);
        await enterText('What Maya wears', 'raincoat');

        await pressButton('Apply and regenerate');

        expect(app.getStoredCreation().pages).toMatchObject([
            { outfitOverride: 'raincoat', isImageQueued: true },
            { outfitOverride: 'raincoat', isImageQueued: false },
        ]);
    });

    it('can be retried after a failure', async () => {
        const app = await renderEditor(
            buildCreation({ pages: [{ imageState: 'failed', imageError: 'unavailable' }] }),
        );

        await pressButton('Page 1 picture: Retry');

        expect(app.getStoredCreation().pages[0].isImageQueued).toBe(true);
    });

    it('can be restored after a regeneration', async () => {
        const previousImageKey = crypto.randomUUID();
        const app = await renderEditor(buildCreation({ pages: [{ previousImageKey }] }));

        await pressPageAction('Undo the new picture');

        expect(app.getStoredCreation().pages[0].imageKey).toBe(previousImageKey);
    });

    it('can be kept after a failed regeneration', async () => {
        const imageKey = crypto.randomUUID();
        const app = await renderEditor(
            buildCreation({ pages: [{ imageState: 'failed', imageKey, previousImageKey: imageKey }] }),
        );

        await pressButton('Keep the last picture');

        expect(app.getStoredCreation().pages[0]).toMatchObject({ imageState: 'done', imageKey });
    });

    it.each([
        [422, 'safety', "This scene couldn't be drawn; try rewording."],
        [429, 'daily_limit_exceeded', /^You have reached today’s limit/],
    ])('show the reason for a %i %s', async (status, code, message) => {
        const app = await renderEditor();
        app.server.failNextRequest('POST /pages/{id}/image', { status, code });

        await pressPageAction('Regenerate picture');

        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    it('use no free creation for a copy before the creator confirms', async () => {
        const app = await renderEditor(buildCreation({ countsAgainstQuota: false }));

        await pressPageAction('Regenerate picture');

        expect(screen.getByText('Use 1 free creation?')).toBeOnTheScreen();
        expect(app.server.getRequests('POST /pages/{id}/image')).toEqual([]);
    });

    it('can be reported', async () => {
        const creation = buildCreation();
        const app = await renderEditor(creation);
        await pressButton('Page 2 picture');
        await pressButton('Report this picture');

        await pressButton('Send report');

        expect(app.server.getRequests('POST /reports')).toMatchObject([
            { body: { pageId: creation.pages[1].id } },
        ]);
    });
});

describe('own media', () => {
    beforeEach(() => {
        jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
    });

    async function pickVideo(video: { duration: number; fileSize: number }) {
        jest.mocked(launchImageLibraryAsync).mockResolvedValue({
            assets: [{ uri: 'file:///cache/video.mp4', ...video }],
        });
        await pressPageAction('Add a short video');
        await pressButton('Choose from gallery');
    }

    it('replaces a refused scene with a photo', async () => {
        const app = await renderEditor(
            buildCreation({ pages: [{ imageState: 'failed', imageError: 'safety' }] }),
        );
        await pressButton('Use a photo');

        await pressButton('Choose from gallery');

        expect(app.getStoredCreation().pages[0]).toMatchObject({ imageState: 'done', imageSource: 'photo' });
    });

    it('adds a video at the limits', async () => {
        const app = await renderEditor();

        await pickVideo({ duration: 60_000, fileSize: 50 * 1024 * 1024 });

        expect(app.getStoredCreation().pages[0].videoKey).toBe(
            app.server.getRequests('POST /media')[0].body.key,
        );
    });

    it.each([
        ['Choose a video of 60 seconds or less.', { duration: 61_000, fileSize: 1024 }],
        ['Choose a video under 50 MB.', { duration: 5000, fileSize: 51 * 1024 * 1024 }],
    ])('uploads nothing and says "%s"', async (message, video) => {
        const app = await renderEditor();

        await pickVideo(video);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(app.server.getRequests('POST /media')).toEqual([]);
    });
});
