import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { actAndSettle, setAppState } from '@/__tests__/support/device';
import { buildApprovedCreation, buildCreation } from '@/__tests__/support/factories';
import { enterText, pressButton } from '@/__tests__/support/pressControl';
import { InlineTextField } from '@/components/editor/InlineTextField';

import { renderEditor } from './renderCreateScreens';

// Records each render of the real component.
jest.mock('@/components/editor/InlineTextField', () => ({
    InlineTextField: jest.fn(jest.requireActual('@/components/editor/InlineTextField').InlineTextField),
}));

const OVERLONG_TEXT = 'a'.repeat(301);

describe('autosave', () => {
    it('keeps a trailing space in the field after it saves the trimmed text', async () => {
        const app = await renderEditor();

        await enterText('Title', 'My visit ');

        await waitFor(() => expect(app.getStoredCreation().title).toBe('My visit'));
        expect(screen.getByLabelText('Title')).toHaveProp('value', 'My visit ');
    });

    it.each([
        ['blur', () => actAndSettle(() => fireEvent(screen.getByLabelText('Page 2 text'), 'blur'))],
        ['backgrounding', () => setAppState('background')],
        ['leaving the editor', () => pressButton('Back')],
    ])('saves at once on %s', async (_description, endEditing) => {
        const app = await renderEditor();
        await enterText('Page 2 text', 'I sit down.');

        await endEditing();

        expect(app.getStoredCreation().pages[1].text).toBe('I sit down.');
    });

    it('keeps text over the limit, with its error, through a restart', async () => {
        const app = await renderEditor();
        await enterText('Page 1 text', OVERLONG_TEXT);

        await app.restart(app.url);

        expect(screen.getByLabelText('Page 1 text')).toHaveDisplayValue(OVERLONG_TEXT);
        expect(screen.getByText('Use 300 characters or fewer. This has 301.')).toBeOnTheScreen();
    });

    it('saves the other pages while one is over the limit', async () => {
        const app = await renderEditor();
        await enterText('Page 1 text', OVERLONG_TEXT);
        await enterText('Page 2 text', 'I sit down.');

        await setAppState('background');

        expect(app.getStoredCreation().pages.slice(0, 2)).toMatchObject([
            { text: 'Text of page 1.' },
            { text: 'I sit down.' },
        ]);
    });

    it('keeps the typed text when the disk is full', async () => {
        const app = await renderEditor();
        app.disk.isFull = true;

        await enterText('Page 1 text', 'I sit down.');

        expect(await screen.findByText(/^This phone is out of space/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Page 1 text')).toHaveDisplayValue('I sit down.');
    });

    it('shows a later edit from another device in a field that was typed in', async () => {
        const app = await renderEditor();
        await enterText('Title', 'From the phone');
        await waitFor(() => expect(app.getStoredCreation().title).toBe('From the phone'));

        await app.pushRecords({ creations: [{ ...app.getStoredCreation(), title: 'From the web' }] });

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('From the web');
    });

    it('renders no other page for a keystroke or its save', async () => {
        const app = await renderEditor();
        jest.mocked(InlineTextField).mockClear();

        await enterText('Page 1 text', 'I');
        await waitFor(() => expect(app.getStoredCreation().pages[0].text).toBe('I'));

        const renderedLabels = jest.mocked(InlineTextField).mock.calls.map(([{ label }]) => label);
        expect(new Set(renderedLabels.filter((label) => label !== 'Title'))).toEqual(
            new Set(['Page 1 text']),
        );
    });

    it('previews the text that was just typed', async () => {
        await renderEditor();
        await enterText('Page 1 text', 'I sit down.');

        await pressButton('Preview');

        expect(await screen.findByText('I sit down.')).toBeOnTheScreen();
    });
});

describe('a writing hint', () => {
    const page = { text: 'I must sit.', hints: [{ code: 'judging_word', excerpt: 'must' }] };

    it('gives its reason', async () => {
        await renderEditor(buildCreation({ pages: [page] }));

        expect(screen.getByText(/^“must” can sound like a judgment/)).toBeOnTheScreen();
    });

    it('does not block approval', async () => {
        const app = await renderEditor(buildCreation({ pages: [page] }));

        await pressButton('Approve');

        expect(app.getStoredCreation().status).toBe('approved');
    });
});

describe('approval', () => {
    it('includes text that was typed just before it', async () => {
        const app = await renderEditor(buildCreation({ pages: [{ text: '' }] }));
        await enterText('Page 1 text', 'I sit down.');

        await pressButton('Approve');

        expect(app.getStoredCreation().approvedContent.pages[0].text).toBe('I sit down.');
    });

    it.each([true, false])('opens the Viewer when isOnline is %s', async (isOnline) => {
        await renderEditor(buildCreation(), { isOnline });

        await pressButton('Approve');

        expect(await screen.findByRole('button', { name: 'Start Player mode' })).toBeOnTheScreen();
    });

    it('says in the Viewer that it is waiting for a connection', async () => {
        await renderEditor(buildCreation(), { isOnline: false });

        await pressButton('Approve');
        await screen.findByRole('button', { name: 'Start Player mode' });

        expect(screen.getByText('Waiting for connection.')).toBeOnTheScreen();
    });

    it.each([
        ['1 page needs an image.', [{ imageState: 'failed' }, {}]],
        ['2 pages need words.', [{ text: '' }, { text: '' }]],
    ])('is blocked with "%s"', async (message, pages) => {
        const app = await renderEditor(buildCreation({ pages }));

        await pressButton('Approve');

        expect(await screen.findByText(message)).toBeOnTheScreen();
        expect(app.server.getRequests('POST /creations/{id}/approve')).toEqual([]);
    });

    it('is blocked by text over the limit', async () => {
        await renderEditor();
        await enterText('Page 1 text', OVERLONG_TEXT);

        await pressButton('Approve');

        expect(await screen.findByText('1 text above needs fixing.')).toBeOnTheScreen();
    });

    it('stays in the editor when the creation changed elsewhere', async () => {
        const app = await renderEditor();
        app.server.failNextRequest('POST /creations/{id}/approve', { status: 409, code: 'stale_edit' });

        await pressButton('Approve');

        expect(await screen.findByRole('button', { name: 'Approve', busy: false })).toBeOnTheScreen();
        expect(screen.getByText(/^This changed after you looked at it/)).toBeOnTheScreen();
    });

    it('is offered again after an edit, while the approved version stays in use', async () => {
        await renderEditor(buildApprovedCreation());

        await enterText('Page 1 text', 'I sit down.');

        expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
        expect(screen.getByText('The approved version stays in use')).toBeOnTheScreen();
    });
});

it('leads from a conflict copy to the other version', async () => {
    const source = buildCreation({ title: 'Winning title' });
    const copy = buildCreation({ conflictSourceId: source.id });
    await renderEditor(copy, { creations: [source, copy] });

    await pressButton('See other');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winning title');
});
