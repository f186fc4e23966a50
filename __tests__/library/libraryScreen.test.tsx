import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getCardTitles, renderActions, renderLibrary } from '@/__tests__/library/renderLibrary';
import { TODAY } from '@/__tests__/support/clock';
import { actAndSettle } from '@/__tests__/support/device';
import {
    buildApprovedCreation,
    buildCreation,
    buildDraftCreation,
    buildPlanDay,
    buildProfile,
    buildShare,
} from '@/__tests__/support/factories';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import { formatPlanDate } from '@/components/format/formatPlanDate';
import { shiftDate } from '@/domain/plan/planDates';

const SEARCH_LABEL = 'Search stories and routines';

const story = buildApprovedCreation({ title: 'Haircut day' });
const routine = buildCreation({ title: 'Bedtime', type: 'routine', pages: [{ text: 'I hug Zoë.' }, {}] });

function buildLinkedPlanDay(dayOffset: number) {
    return buildPlanDay({ date: shiftDate(TODAY, dayOffset), activities: [{ creationId: story.id }] });
}

describe('the grid', () => {
    const otherProfile = buildProfile({ id: randomUUID(), name: 'Cian' });
    const otherStory = buildCreation({ title: 'Work day', profileId: otherProfile.id });
    const profiles = [buildProfile(), otherProfile];

    it("shows only the selected profile's creations", async () => {
        await renderLibrary([story, otherStory], { profiles });

        expect(getCardTitles()).toEqual(['Haircut day']);
    });

    it("shows every profile's creations for All profiles", async () => {
        await renderLibrary([story, otherStory], { profiles });

        await pressButton('Switch profile: Maya');
        await pressControl('radio', 'All profiles');

        expect(getCardTitles()).toEqual(['Haircut day', 'Work day']);
    });

    it('filters by type', async () => {
        await renderLibrary([story, routine]);

        await pressControl('radio', 'Routines');

        expect(getCardTitles()).toEqual(['Bedtime']);
    });

    it('filters by status', async () => {
        await renderLibrary([story, routine]);

        await pressButton('Status: Any status');
        await pressControl('radio', 'Approved');

        expect(getCardTitles()).toEqual(['Haircut day']);
    });

    it('ignores an unknown filter in a link', async () => {
        await renderLibrary([story], { url: '/library?status=unknown' });

        expect(getCardTitles()).toEqual(['Haircut day']);
    });

    it('searches page text offline', async () => {
        await renderLibrary([story, routine], { isOnline: false });

        await enterText(SEARCH_LABEL, 'zoe');

        expect(getCardTitles()).toEqual(['Bedtime']);
    });

    it('clears the search and the filters from the no-results state', async () => {
        await renderLibrary([story, routine], { url: '/library?type=story&status=approved' });
        await enterText(SEARCH_LABEL, 'volcano');

        await pressButton('Show everything');

        expect(getCardTitles()).toEqual(['Bedtime', 'Haircut day']);
    });

    it('mounts only the first cards of 500 creations', async () => {
        await renderLibrary(Array.from({ length: 500 }, () => buildDraftCreation()));

        expect(screen.getByText('500 stories and routines')).toBeOnTheScreen();
        expect(getCardTitles().length).toBeLessThan(50);
    });

    it('leads from the empty state to the Create tab', async () => {
        await renderLibrary([]);

        await pressButton('Make the first one');

        expect(screen.getByRole('tab', { name: 'Create' })).toBeSelected();
    });

    it("shows another device's edit after pull-to-refresh", async () => {
        const app = await renderLibrary([story]);
        app.server.putRecords({ creations: [{ ...story, title: 'At the barber' }] });
        const refreshControl = within(screen.getByTestId('library-grid')).UNSAFE_getByType(RefreshControl);

        await actAndSettle(() => fireEvent(refreshControl, 'refresh'));

        expect(getCardTitles()).toEqual(['At the barber']);
    });
});

describe('the action sheet', () => {
    it.each([
        ['Saved on this phone', story],
        ['Still in the chat', buildDraftCreation()],
        [
            '1 of 2 pictures drawn',
            buildCreation({ status: 'generating', pages: [{}, { imageState: 'pending' }] }),
        ],
        ['Waiting for your approval', routine],
        ['Open it to try again', buildCreation({ status: 'failed' })],
    ])('shows the status "%s"', async (expectedText, creation) => {
        await renderActions(creation);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('says that a creation is not saved while its media is downloading', async () => {
        const app = await renderLibrary([]);
        app.server.holdResponses('GET /media/{key}');
        await app.pushRecords({ creations: [story] });

        await pressButton('Options for Haircut day');

        expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
    });

    it.each([
        ['Open', 'the Viewer', story, 'Start Player mode'],
        ['Open', 'the editor', routine, 'Approve'],
        ['Open', 'the chat', buildDraftCreation(), /^Generate/],
        ['Edit', 'the editor', story, 'Page 1 options'],
    ])('leads from %s to %s', async (action, _destination, creation, expectedButtonName) => {
        await renderActions(creation);

        await pressButton(action);

        expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
    });

    it('closes when another device deletes the creation', async () => {
        const app = await renderActions(story);

        await app.pushRecords({ deletions: [{ recordType: 'creation', id: story.id }] });

        expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
    });
});

describe('a creation that was edited after its approval', () => {
    it('still opens in the Viewer', async () => {
        await renderActions({ ...story, status: 'ready_for_review' });

        await pressButton('Play the approved version');

        expect(await screen.findByRole('button', { name: 'Start Player mode' })).toBeOnTheScreen();
    });
});

describe('Duplicate', () => {
    it('opens the copy once it has synced', async () => {
        await renderActions(story);

        await pressButton('Duplicate');

        expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
    });

    it('adds a copy that was queued offline, without opening it', async () => {
        const app = await renderActions(story, { isOnline: false });
        await pressButton('Duplicate');

        await app.setOnline(true);

        expect(getCardTitles()).toEqual(['Haircut day', 'Haircut day']);
    });
});

describe('Delete', () => {
    it.each([
        ['Delete', []],
        ['Cancel', [story.id]],
    ])('follows the answer %s to its confirmation', async (answer, expectedIds) => {
        const app = await renderActions(story);
        await pressButton('Delete');

        await pressButton(answer);

        expect(Object.keys(app.server.getData().creations)).toEqual(expectedIds);
    });

    it('names the current and future plans that use the creation', async () => {
        const unlinkedDay = buildPlanDay({ date: shiftDate(TODAY, 1), activities: [{}] });
        await renderActions(story, { planDays: [unlinkedDay, ...[-1, 0, 2].map(buildLinkedPlanDay)] });

        await pressButton('Delete');

        const expectedText = `Maya’s plan for: • Today • ${formatPlanDate(shiftDate(TODAY, 2))} Those`;
        expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
    });

    it('counts the plans after the fourth', async () => {
        await renderActions(story, { planDays: [0, 1, 2, 3, 4, 5].map(buildLinkedPlanDay) });

        await pressButton('Delete');

        expect(screen.getByText(/• 2 more days/)).toBeOnTheScreen();
    });

    it('warns that a shared link will stop working', async () => {
        await renderActions(story, { shares: [buildShare({ creationId: story.id })] });

        await pressButton('Delete');

        expect(screen.getByText(/its shared link will stop working/)).toBeOnTheScreen();
    });
});
