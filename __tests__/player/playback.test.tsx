import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import * as Speech from 'expo-speech';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { actAndSettle, setAppState } from '@/__tests__/support/device';
import { buildApprovedCreation, buildCreation, buildProfile, buildUser } from '@/__tests__/support/factories';
import { getMediaUri } from '@/__tests__/support/memoryStorage';
import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import type { Creation } from '@/domain/records';

import {
    advanceTime,
    buildProfileWithSettings,
    buildRoutine,
    getSpokenTexts,
    pressButtons,
    renderCreationPlayer,
    setUpPlayerTests,
} from './playerSupport';

jest.mock('expo-speech');
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(() => Promise.resolve()),
}));

setUpPlayerTests();

const story = buildApprovedCreation();
const paidUser = buildUser({ tier: 'standard' });

function renderViewer(creation: Creation, options: RenderAppOptions = {}): Promise<TestApp> {
    return renderApp({
        url: `/creations/${creation.id}`,
        profiles: [buildProfile()],
        creations: [creation],
        ...options,
    });
}

function getPlayingAudioUris(): unknown[] {
    return nativeAudio.players.filter(({ playing }) => playing).map(({ source }) => source?.uri);
}

describe('the Viewer', () => {
    it('shows the approved text while the creation has unapproved edits', async () => {
        const { pages } = buildCreation({ id: story.id, pages: [{ text: 'A half-finished edit' }] });

        await renderViewer({ ...story, status: 'ready_for_review', pages });

        expect(screen.getByText('Text of page 1.')).toBeOnTheScreen();
    });

    it('previews a draft without offering Player mode', async () => {
        const draft = buildCreation({ pages: [{ text: 'Not drawn yet', imageState: 'pending' }] });

        await renderViewer(draft, { url: `/creations/${draft.id}?preview=true` });

        expect(screen.getByText('Not drawn yet')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Start Player mode' })).not.toBeOnTheScreen();
    });

    it('turns the page on a swipe', async () => {
        await renderViewer(story);

        await actAndSettle(() =>
            fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -120 }]),
        );

        expect(screen.getByText('Text of page 2.')).toBeOnTheScreen();
    });

    it('stops a run of taps on Next at the ending', async () => {
        await renderViewer(buildApprovedCreation({ pages: [{}, {}] }));

        for (const name of ['Next page', 'Next page', 'Read again']) await pressButton(name);

        expect(screen.getByText('The end')).toBeOnTheScreen();
    });

    it.each([story, buildRoutine()])(
        'mounts the next picture of a $type before it is shown',
        async (creation) => {
            await renderViewer(creation);

            const imageUris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);

            expect(imageUris).toContain(getMediaUri(creation.pages[1].imageKey));
        },
    );

    it('stops narration to play a page video from the phone', async () => {
        const videoKey = crypto.randomUUID();
        await renderViewer(buildApprovedCreation({ pages: [{ videoKey }] }), {
            user: paidUser,
            isOnline: false,
        });

        await pressButtons('Play video');

        const { player } = screen.getByTestId('page-video').props;
        expect(player.source).toBe(getMediaUri(videoKey));
        expect(player.play).toHaveBeenCalled();
        expect(getPlayingAudioUris()).toEqual([]);
    });
});

describe('a routine', () => {
    it('advances one step for five taps on Done within 600 ms', async () => {
        await renderCreationPlayer(buildRoutine());

        for (let tapCount = 0; tapCount < 5; tapCount += 1) {
            await pressButton('Done');
            await advanceTime(150);
        }

        expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    });

    it('confirms Done with a light haptic', async () => {
        await renderCreationPlayer(buildRoutine());

        await pressButtons('Done');

        expect(impactAsync).toHaveBeenCalledWith('light');
    });

    it.each([
        [['Done'], 'I wet my hands.'],
        [['Done', 'Done', 'Done'], 'I dry my hands.'],
    ])('undoes the last of %j', async (presses, expectedText) => {
        await renderCreationPlayer(buildRoutine());

        await pressButtons(...presses, 'Undo');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('keeps playing through a Break after the creation is deleted', async () => {
        const routine = buildRoutine();
        const app = await renderCreationPlayer(routine);

        await app.pushRecords({ deletions: [{ recordType: 'creation', id: routine.id }] });
        await pressButtons('Break', 'I’m ready', 'Done');

        expect(screen.getByText('I use soap.')).toBeOnTheScreen();
    });

    it('replays the content that was approved during its playback', async () => {
        const routine = buildRoutine();
        const app = await renderCreationPlayer(routine);
        await app.pushRecords({
            creations: [buildRoutine({ id: routine.id, pages: [{ text: 'I roll up my sleeves.' }, {}] })],
        });

        await pressButtons('Done', 'Done', 'Done', /again$/);

        expect(screen.getByText('I roll up my sleeves.')).toBeOnTheScreen();
    });

    it('enlarges its text when the profile asks for it', async () => {
        const app = await renderCreationPlayer(buildRoutine());
        const getFontSize = (): number => screen.getByText('I wet my hands.').props.style.fontSize;
        const standardFontSize = getFontSize();

        await app.pushRecords({ profiles: [buildProfileWithSettings({ textSize: 'large' })] });

        expect(getFontSize()).toBeGreaterThan(standardFontSize);
    });
});

describe('narration', () => {
    it('plays only the audio of the current page', async () => {
        await renderViewer(story, { user: paidUser });

        await pressButtons('Next page');

        expect(getPlayingAudioUris()).toEqual([getMediaUri(story.pages[1].audioKey)]);
    });

    it('plays with the silent switch on', async () => {
        await renderViewer(story, { user: paidUser });

        expect(nativeAudio.setAudioModeAsync).toHaveBeenCalledWith(
            expect.objectContaining({ playsInSilentMode: true }),
        );
    });

    it.each(['Stop listening', 'Break'])('stops on %s', async (buttonName) => {
        await renderCreationPlayer(story, { user: paidUser });

        await pressButtons(buttonName);

        expect(nativeAudio.players).toMatchObject([{ playing: false }]);
    });

    it('waits for a tap when the profile asks for it', async () => {
        await renderViewer(story, {
            user: paidUser,
            profiles: [buildProfileWithSettings({ narrationMode: 'tap' })],
        });

        await pressButtons('Next page', 'Listen');

        expect(nativeAudio.players).toMatchObject([
            { source: { uri: getMediaUri(story.pages[1].audioKey) } },
        ]);
    });

    it("uses the profile's speed", async () => {
        await renderViewer(story, {
            user: paidUser,
            profiles: [buildProfileWithSettings({ narrationSpeed: 'slow' })],
        });

        expect(nativeAudio.players).toMatchObject([{ playbackRate: 0.8 }]);
    });

    it('is device speech, on tap only, on the free tier', async () => {
        await renderViewer(story);

        await pressButtons('Next page', 'Listen');

        expect(getSpokenTexts()).toEqual(['Text of page 2.']);
    });

    it('does not play downloaded audio after the subscription lapses', async () => {
        const app = await renderViewer(story, { user: paidUser });

        await app.pushRecords({ user: buildUser({ tier: 'free' }) });
        await pressButtons('Next page', 'Listen');

        expect(getPlayingAudioUris()).toEqual([]);
    });

    it('falls back to device speech when the audio is missing', async () => {
        await renderViewer(buildApprovedCreation({ pages: [{ audioKey: null }] }), { user: paidUser });

        expect(getSpokenTexts()).toEqual(['Text of page 1.']);
    });

    it('falls back to device speech when the audio never loads', async () => {
        jest.spyOn(nativeAudio.AudioPlayer.prototype, 'isLoaded', 'get').mockReturnValueOnce(false);
        await renderViewer(story, { user: paidUser });

        await advanceTime(4000);

        expect(getSpokenTexts()).toEqual(['Text of page 1.']);
    });

    it("applies the name's pronunciation to speech and not to text", async () => {
        const profiles = [buildProfile({ name: 'Cian', namePronunciation: 'Kee-an' })];
        await renderViewer(buildApprovedCreation({ pages: [{ text: 'Cian waits.' }] }), { profiles });

        await pressButtons('Listen');

        expect(getSpokenTexts()).toEqual(['Kee-an waits.']);
        expect(screen.getByText('Cian waits.')).toBeOnTheScreen();
    });

    describe.each([
        [
            'throws',
            () => {
                throw new Error('No speech engine is installed.');
            },
        ],
        ['never finishes', () => undefined],
    ])('when device speech %s', (_description, speakImplementation) => {
        it.each([
            ['Next page', story],
            ['Done', buildRoutine()],
        ])('%s shows the next text', async (buttonName, creation) => {
            jest.mocked(Speech.speak).mockImplementation(speakImplementation);
            await renderCreationPlayer(creation);

            await pressButtons('Listen', buttonName);

            expect(screen.getByText(creation.pages[1].text)).toBeOnTheScreen();
        });
    });
});

describe('a step timer', () => {
    const routine = buildRoutine({ pages: [{ timerSeconds: 120 }, {}] });

    it('ends without advancing the routine', async () => {
        await renderCreationPlayer(routine);

        await pressButtons(/^Start timer/);
        await advanceTime(121_000);

        expect(getSpokenTexts()).toEqual(['The timer has finished.']);
        expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
    });

    it('counts the time spent in the background', async () => {
        await renderCreationPlayer(routine);
        await pressButtons(/^Start timer/);

        await setAppState('background');
        jest.setSystemTime(Date.now() + 59_000);
        await setAppState('active');
        await advanceTime(1000);

        expect(screen.getByText('1:00 left')).toBeOnTheScreen();
    });

    it('keeps running through a restart', async () => {
        const app = await renderCreationPlayer(routine);
        await pressButtons(/^Start timer/);

        jest.setSystemTime(Date.now() + 38_000);
        await app.restart();

        expect(screen.getByRole('button', { name: 'Pause timer, 1:22 left' })).toBeOnTheScreen();
    });

    it('pauses for a Break', async () => {
        await renderCreationPlayer(routine);
        await pressButtons(/^Start timer/);
        await advanceTime(20_000);

        await pressButtons('Break');
        await advanceTime(60_000);
        await pressButtons('I’m ready');

        expect(screen.getByText('1:40 left')).toBeOnTheScreen();
    });
});

describe('Break', () => {
    it('says each request aloud', async () => {
        await renderCreationPlayer(story);

        await pressButtons('Break', 'I need help', 'I’m ready');

        expect(getSpokenTexts()).toEqual(['I need a break', 'I need help', 'I’m ready']);
    });

    it('does not interrupt "I\'m ready" with narration', async () => {
        jest.mocked(Speech.speak).mockImplementation(() => undefined);
        await renderCreationPlayer(story, { user: paidUser });

        await pressButtons('Break', 'I’m ready');

        expect(getPlayingAudioUris()).toEqual([]);
    });
});
