import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { speak } from 'expo-speech';

import {
    buildApprovedCreation,
    buildProfile,
    buildWorldItem,
    PROFILE_ID,
    STOCK_VOICES,
} from '@/__tests__/support/factories';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import limits from '@/generated/limits.json';

jest.mock('@/native/permissions', () => ({ requestPermission: async () => true }));
jest.mock('@/native/photoPicker', () => ({ pickPhoto: async () => 'file:///cache/photo.jpg' }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));

const ADD_WORLD_ITEM = 'Add a person, pet, place or thing';

function openSavedProfile(options: RenderAppOptions = {}) {
    return renderApp({ url: `/profiles/${PROFILE_ID}`, profiles: [buildProfile()], ...options });
}

async function fillNewProfile(options: RenderAppOptions = {}) {
    const app = await renderApp({ url: '/profiles/new', ...options });
    await enterText('Name', 'Leo');
    await addPhoto('Add main photo');
    return app;
}

async function addPhoto(buttonName: string) {
    await pressButton(buttonName);
    await pressButton('Take a photo');
}

function getProfiles(app: TestApp) {
    return Object.values(app.server.getData().profiles);
}

function getWorldItems(app: TestApp) {
    return Object.values(app.server.getData().worldItems);
}

describe('a new profile', () => {
    it('is saved with every optional field empty', async () => {
        const app = await fillNewProfile();

        await pressButton('Save');

        expect(getProfiles(app)).toMatchObject([
            { name: 'Leo', pronouns: null, birthYear: null, defaultOutfit: null, supportNotes: null },
        ]);
    });

    it('becomes the selected profile', async () => {
        await fillNewProfile({ profiles: [buildProfile()] });

        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Switch profile: Leo' })).toBeOnTheScreen();
    });

    it('is saved with a world item that was added before its first Save', async () => {
        const app = await fillNewProfile();
        await pressButton(ADD_WORLD_ITEM);
        await pressControl('radio', 'Pet');
        await enterText('Name in stories', 'Biscuit');
        await addPhoto('Add a photo');
        await pressButton('Done');

        await pressButton('Save');

        expect(getWorldItems(app)).toMatchObject([
            { kind: 'pet', label: 'Biscuit', profileId: getProfiles(app)[0].id },
        ]);
    });

    it('uploads nothing when it is discarded', async () => {
        const app = await fillNewProfile();

        await pressButton('Back');
        await pressButton('Discard');

        expect(app.server.getRequests('POST /media')).toEqual([]);
    });

    it('stays on screen when the disk is full', async () => {
        const app = await fillNewProfile();
        app.disk.isFull = true;

        await pressButton('Save');

        expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
    });

    it('cannot be saved above the profile limit', async () => {
        const profiles = Array.from({ length: limits.profileMaxCount }, () =>
            buildProfile({ id: randomUUID() }),
        );

        await renderApp({ url: '/profiles/new', profiles });

        expect(screen.getByText('An account can have up to 200 profiles.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Save')).toBeDisabled();
    });
});

describe('the fields of a profile', () => {
    it.each([
        ['Name', ' Maya 🦋 ', { name: 'Maya 🦋' }],
        ['Name', '🦋'.repeat(40), { name: '🦋'.repeat(40) }],
        ['Name', 'Zoe\u0308', { name: 'Zo\u00eb' }],
        ['Birth year (optional)', ' 2019 ', { birthYear: 2019 }],
    ])('save the %s %p', async (label, text, expectedFields) => {
        const app = await openSavedProfile();
        await enterText(label, text);

        await pressButton('Save');

        expect(getProfiles(app)).toMatchObject([expectedFields]);
    });

    it.each([
        ['Name', '   ', 'A name is required.'],
        ['Name', '\u200b\u0000\u200b', 'A name is required.'],
        ['Name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
        ['Birth year (optional)', '19', /^Enter a year from 1900/],
        ['Birth year (optional)', '1899', /^Enter a year from 1900/],
        ['Birth year (optional)', '2999', /^Enter a year from 1900/],
    ])('reject and keep the %s %p', async (label, text, expectedMessage) => {
        await openSavedProfile();
        await enterText(label, text);

        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
        expect(screen.getByLabelText(label)).toHaveProp('value', text);
    });

    it('keep their text when the creator declines to discard it', async () => {
        await openSavedProfile();
        await enterText('Usual outfit', 'Red hoodie');

        await pressButton('Back');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Usual outfit')).toHaveDisplayValue('Red hoodie');
    });

    it('keep the changes that another device made to other fields', async () => {
        const app = await openSavedProfile();
        await enterText('Usual outfit', 'Red hoodie');
        await app.pushRecords({ profiles: [buildProfile({ name: 'Mia', pronouns: 'she/her' })] });

        await pressButton('Save');

        expect(getProfiles(app)).toMatchObject([
            { name: 'Mia', pronouns: 'she/her', defaultOutfit: 'Red hoodie' },
        ]);
    });

    it('save the default voice', async () => {
        const app = await openSavedProfile();
        await pressButton(/^Narration voice/);
        await pressControl('radio', /Rowan/);

        await pressButton('Save');

        expect(getProfiles(app)).toMatchObject([{ defaultVoiceId: STOCK_VOICES[1].id }]);
    });
});

describe('Player settings', () => {
    it('are saved with the profile', async () => {
        const app = await openSavedProfile();
        await pressButton(/^Player settings/);
        await pressControl('radio', 'Now and next');
        await pressControl('switch', 'Allow “Not now”');
        await pressButton('Done');

        await pressButton('Save');

        expect(getProfiles(app)[0].playerSettings).toMatchObject({
            dayVisibility: 'now_and_next',
            canSkipActivities: true,
        });
    });

    it('say the typed pronunciation', async () => {
        await openSavedProfile();
        await pressButton(/^Player settings/);
        await enterText('How the name sounds', 'My-ah');

        await pressButton('Listen');

        expect(speak).toHaveBeenLastCalledWith('My-ah', expect.anything());
    });

    it('reopen to show an invalid pronunciation', async () => {
        await openSavedProfile();
        await pressButton(/^Player settings/);
        await enterText('How the name sounds', 'a'.repeat(81));
        await pressButton('Done');

        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent('Use 80 characters or fewer.');
    });
});

describe('a world item', () => {
    const biscuit = buildWorldItem({ label: 'Biscuit' });

    it('needs a photo', async () => {
        await openSavedProfile({ worldItems: [biscuit] });
        await pressButton('Edit Biscuit');
        await pressButton('Remove photo 1');

        await pressButton('Done');

        expect(screen.getByRole('alert')).toHaveTextContent('A photo is required.');
    });

    it('takes no fourth photo', async () => {
        await openSavedProfile({ worldItems: [biscuit] });
        await pressButton('Edit Biscuit');

        await addPhoto('Add a photo');
        await addPhoto('Add a photo');

        expect(screen.queryByRole('button', { name: 'Add a photo' })).not.toBeOnTheScreen();
    });

    it('keeps its photos when it is renamed', async () => {
        const app = await openSavedProfile({ worldItems: [biscuit] });
        await pressButton('Edit Biscuit');
        await enterText('Name in stories', 'Cookie');
        await pressButton('Done');

        await pressButton('Save');

        expect(getWorldItems(app)).toMatchObject([
            { id: biscuit.id, label: 'Cookie', photoKeys: biscuit.photoKeys },
        ]);
    });

    it('asks before its sheet closes over typed text', async () => {
        await openSavedProfile();
        await pressButton(ADD_WORLD_ITEM);
        await enterText('Name in stories', 'Mom');

        await pressButton('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('is deleted when the profile is saved', async () => {
        const app = await openSavedProfile({ worldItems: [biscuit] });
        await pressButton('Edit Biscuit');
        await pressButton('Delete');
        await pressButton('Delete Biscuit');

        await pressButton('Save');

        expect(getWorldItems(app)).toEqual([]);
    });

    it('keeps the changes that another device made while the editor was open', async () => {
        const app = await openSavedProfile({ worldItems: [biscuit] });
        await app.pushRecords({
            worldItems: [{ ...biscuit, label: 'Cookie' }, buildWorldItem({ label: 'Mom' })],
        });

        await pressButton('Save');

        expect(getWorldItems(app)).toMatchObject([{ label: 'Cookie' }, { label: 'Mom' }]);
    });

    it('cannot be added above the limit', async () => {
        await openSavedProfile({
            worldItems: Array.from({ length: limits.worldItemMaxCount }, () => buildWorldItem()),
        });

        expect(screen.getByText(/^A profile can have up to 100/)).toBeOnTheScreen();
        expect(screen.queryByLabelText(ADD_WORLD_ITEM)).not.toBeOnTheScreen();
    });
});

describe('deleting a profile', () => {
    it('says what is deleted with it', async () => {
        await openSavedProfile({ creations: [buildApprovedCreation(), buildApprovedCreation()] });

        await pressButton('Delete profile');

        expect(screen.getByText(/photos, world, daily plans and 2 stories and routines/)).toBeOnTheScreen();
    });

    it('returns to Home without asking about unsaved text', async () => {
        await openSavedProfile();
        await enterText('Usual outfit', 'Red hoodie');

        await pressButton('Delete profile');
        await pressButton('Delete');

        expect(await screen.findByRole('button', { name: 'Create a profile' })).toBeOnTheScreen();
    });
});
