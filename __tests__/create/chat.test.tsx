import { screen, within } from '@testing-library/react-native';

import {
    buildDraftCreation,
    buildProfile,
    buildUser,
    buildWorldItem,
    PROFILE_ID,
} from '@/__tests__/support/factories';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import type { TestApp } from '@/__tests__/support/renderApp';

import { renderChat } from './renderCreateScreens';

const QUESTION = {
    role: 'assistant',
    kind: 'question',
    text: 'What is hardest?',
    suggestedAnswers: ['The noise'],
};

function listSentMessages({ server }: TestApp) {
    return server.getRequests('POST /chat').map(({ body }) => body);
}

async function sendMessage(text: string) {
    await enterText('Message', text);
    await pressButton('Send');
}

describe('a new chat', () => {
    it('sends the trimmed message with the chosen type and profile', async () => {
        const app = await renderChat();
        await pressControl('radio', 'Routine');

        await sendMessage('  Packing a bag \n');

        expect(listSentMessages(app)).toMatchObject([
            { text: 'Packing a bag', type: 'routine', profileId: PROFILE_ID },
        ]);
    });

    it('ignores a tap on an example directly after a draft has closed', async () => {
        const app = await renderChat(buildDraftCreation());
        await pressButton('New chat');

        await pressButton('Going to the dentist');

        expect(listSentMessages(app)).toEqual([]);
    });

    it('starts from an example that names a person from the profile', async () => {
        const app = await renderChat(undefined, {
            worldItems: [buildWorldItem({ kind: 'person', label: 'Papa' })],
        });

        await pressButton('Going to the dentist with Papa');

        expect(listSentMessages(app)).toMatchObject([
            { text: 'Going to the dentist with Papa', type: 'story' },
        ]);
    });

    it('says first that no free creation is left', async () => {
        await renderChat(undefined, { user: buildUser({ freeCreationsUsed: 5 }) });

        expect(screen.getByText('No free creations left')).toBeOnTheScreen();
    });

    it('keeps the typed text when AI consent is declined', async () => {
        const app = await renderChat(undefined, { user: buildUser({ hasAiConsent: false }) });
        await sendMessage('A haircut');

        await pressButton('Not now');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('A haircut');
        expect(listSentMessages(app)).toEqual([]);
    });

    it('does not send a message over the limit', async () => {
        await renderChat();

        await enterText('Message', 'a'.repeat(2001));

        expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    it('sends a refused first message again without retyping', async () => {
        const app = await renderChat();
        app.server.failNextRequest('POST /chat', { status: 429, code: 'daily_limit_exceeded' });
        await sendMessage('A haircut');

        await pressButton('Send again');

        expect(Object.values(app.server.getData().creations)).toMatchObject([
            { messages: [{ text: 'A haircut' }] },
        ]);
        expect(screen.queryByText(/^Not sent/)).not.toBeOnTheScreen();
    });

    it('still shows a message that was written offline after a restart', async () => {
        const app = await renderChat(undefined, { isOnline: false });
        await sendMessage('A haircut');

        await app.restart('/create');

        expect(screen.getByText('A haircut')).toBeOnTheScreen();
        expect(screen.getByText('The assistant will answer when you’re back online.')).toBeOnTheScreen();
    });

    it('puts the composer in a view that pads itself for the keyboard', async () => {
        await renderChat();

        const avoidingView = screen.getByTestId('keyboard-avoiding-view');

        expect(avoidingView).toHaveProp('behavior', 'padding');
        expect(within(avoidingView).getByLabelText('Message')).toBeOnTheScreen();
    });
});

describe('an open chat', () => {
    it('numbers the questions', async () => {
        await renderChat(buildDraftCreation({ pages: [], messages: [{}, QUESTION, {}, QUESTION] }));

        expect(screen.getByText('Question 2 of up to 4')).toBeOnTheScreen();
    });

    it.each([
        ['The noise', { text: 'The noise' }],
        ['Draft it now', { shouldSkipQuestions: true }],
    ])('answers a question with "%s"', async (label, expectedBody) => {
        const draft = buildDraftCreation({ pages: [], messages: [{}, QUESTION] });
        const app = await renderChat(draft);

        await pressButton(label);

        expect(listSentMessages(app)).toMatchObject([{ creationId: draft.id, ...expectedBody }]);
    });

    it('retries a failed reply', async () => {
        await renderChat(buildDraftCreation({ pages: [], messages: [{}], replyState: 'failed' }));

        await pressButton('Retry');

        expect(screen.getByText('The assistant is writing…')).toBeOnTheScreen();
    });

    it('starts a second draft after New chat', async () => {
        const app = await renderChat(buildDraftCreation());
        await pressButton('New chat');

        await sendMessage('A haircut');

        expect(Object.values(app.server.getData().creations)).toHaveLength(2);
    });

    it('reports an assistant message', async () => {
        const draft = buildDraftCreation();
        const app = await renderChat(draft);
        await pressButton('Report this message');
        await pressControl('radio', 'Inaccurate');

        await pressButton('Send report');

        expect(app.server.getRequests('POST /reports')).toMatchObject([
            { body: { messageId: draft.messages[1].id, reason: 'inaccurate' } },
        ]);
    });

    describe("of another profile's draft", () => {
        const otherProfile = buildProfile({ id: crypto.randomUUID(), name: 'Omar' });

        beforeEach(() =>
            renderChat(buildDraftCreation({ profileId: otherProfile.id }), {
                profiles: [buildProfile(), otherProfile],
            }),
        );

        it('selects that profile', () => {
            expect(screen.getByRole('button', { name: /^Switch profile.*Omar/ })).toBeOnTheScreen();
        });

        it('is replaced by a new chat when the profile is switched', async () => {
            await pressButton(/^Switch profile/);
            await pressControl('radio', 'Maya');

            expect(screen.getByText('What would help Maya?')).toBeOnTheScreen();
        });
    });
});

describe('an outline', () => {
    it('overrides the default outfit in one tap where the setting needs it', async () => {
        const draft = buildDraftCreation({
            pages: [{ inferredOutfit: 'pajamas', isInferredOutfitRequired: true }, {}],
        });
        const app = await renderChat(draft);

        await pressButton('Use these');

        expect(app.server.getData().creations[draft.id].pages).toMatchObject([
            { outfitOverride: 'pajamas' },
            { outfitOverride: null },
        ]);
    });

    it('explains a personal-care picture', async () => {
        await renderChat(buildDraftCreation({ pages: [{}, {}, { isPersonalCare: true }] }));

        expect(screen.getByText(/pictures of personal care show objects only/)).toBeOnTheScreen();
    });

    it('names the page whose scene was refused', async () => {
        const app = await renderChat(buildDraftCreation());
        app.server.setHandler('POST /creations/{id}/generate', () => ({
            status: 422,
            body: {
                code: 'safety',
                message: 'Refused',
                fieldErrors: { 'pages.2.sceneDescription': 'Refused' },
            },
        }));

        await pressButton('Generate');

        expect(await screen.findByRole('alert')).toHaveTextContent(/^Page 3.*try rewording\.$/);
    });
});
