import { screen } from '@testing-library/react-native';

import { renderPlanPlayer } from '@/__tests__/player/playerSupport';
import { actAndSettle, setAppState } from '@/__tests__/support/device';
import {
    buildPlanDay,
    buildProfile,
    buildSubscriber,
    PASSWORD,
    STOCK_VOICES,
} from '@/__tests__/support/factories';
import { createMemoryNotifications } from '@/__tests__/support/memoryNotifications';
import { enterText, pressButton, pressControl } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';

const futureDay = buildPlanDay({ date: '2027-01-18', activities: [{ title: 'Swimming', time: '10:00' }] });

function renderSettings(options: RenderAppOptions = {}): Promise<TestApp> {
    return renderApp({ url: '/settings', profiles: [buildProfile()], planDays: [futureDay], ...options });
}

function renderPlayerMode(): Promise<TestApp> {
    return renderPlanPlayer([{ title: 'Breakfast' }], { planDays: [futureDay] });
}

describe('Settings', () => {
    it('shows the medical disclaimer', async () => {
        await renderSettings();

        expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
    });

    it('saves the name without its padding', async () => {
        const app = await renderSettings();
        await pressButton(/dana@example\.com/);
        await enterText('Your name', '  Dana Lee ');

        await pressButton('Save');

        expect(app.server.getUser().displayName).toBe('Dana Lee');
    });

    it.each([
        ['   ', 'Enter your name.'],
        ['a'.repeat(41), 'Use 40 characters or fewer.'],
    ])('rejects the name "%s"', async (name, expectedMessage) => {
        await renderSettings({ url: '/settings/account' });
        await enterText('Your name', name);

        await pressButton('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('sets the default voice', async () => {
        const app = await renderSettings();
        await pressButton(/^Default voice/);

        await pressControl('radio', STOCK_VOICES[2].name);

        expect(app.server.getUser().defaultVoiceId).toBe(STOCK_VOICES[2].id);
    });

    it('keeps the appearance through a restart', async () => {
        const app = await renderSettings();
        await pressButton(/^Appearance/);
        await pressControl('radio', 'Dark');

        await app.restart('/settings');

        expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark$/);
    });

    it('withdraws consent to the AI service', async () => {
        const app = await renderSettings({ url: '/settings/privacy' });

        await pressControl('switch', 'Use the AI service');

        expect(app.server.getUser().hasAiConsent).toBe(false);
    });
});

describe('the Player mode PIN', () => {
    async function savePin(pin: string, repeatedPin = pin): Promise<void> {
        await pressButton(/^Player mode PIN/);
        await enterText('New PIN', pin);
        await enterText('Repeat the PIN', repeatedPin);
        await pressButton('Save PIN');
    }

    it('accepts digits that were pasted with spaces', async () => {
        await renderSettings();

        await savePin('24 68', '2468');

        expect(screen.getByRole('button', { name: 'Player mode PIN' })).toHaveTextContent(/On$/);
    });

    it.each([
        ['246', '246', 'Enter 4 digits.'],
        ['24.8', '24.8', 'Enter 4 digits.'],
        ['2468', '2460', 'The two PINs are different.'],
    ])('rejects %s repeated as %s', async (pin, repeatedPin, expectedMessage) => {
        await renderSettings();

        await savePin(pin, repeatedPin);

        expect(screen.getAllByRole('alert')[0]).toHaveTextContent(expectedMessage);
    });

    it('is removed after a confirmation', async () => {
        await renderSettings();
        await savePin('2468');
        await pressButton(/^Player mode PIN/);
        await pressButton('Remove PIN');

        await pressButton('Remove');

        expect(screen.getByRole('button', { name: 'Player mode PIN' })).toHaveTextContent(/Off$/);
    });
});

describe('reminders', () => {
    it('are scheduled for a profile that is switched on', async () => {
        const app = await renderSettings({ url: '/settings/notifications' });

        await pressControl('switch', 'Maya');

        await screen.findByRole('switch', { name: 'Maya', checked: true });
        expect(app.adapters.notifications.reminders).toMatchObject([{ date: futureDay.date }]);
    });

    it('explain a denied permission until it is granted in the system settings', async () => {
        const app = await renderSettings({ url: '/settings/notifications' });
        app.adapters.notifications.isPermitted = false;
        await pressControl('switch', 'Maya');
        await screen.findByText('Notifications are off');

        await setAppState('background');
        app.adapters.notifications.isPermitted = true;
        await setAppState('active');

        await screen.findByText('It’s time for the next activity');
        expect(screen.queryByText('Notifications are off')).toBeNull();
    });

    it('open their plan when pressed', async () => {
        const app = await renderSettings();

        await actAndSettle(() => app.adapters.notifications.pressReminder(futureDay));

        expect(await screen.findByText('Swimming')).toBeOnTheScreen();
    });

    it('show no banner in Player mode', async () => {
        const app = await renderPlayerMode();

        expect(app.adapters.notifications.hasForegroundAlerts).toBe(false);
    });

    it('show a banner outside Player mode', async () => {
        const app = await renderSettings();

        expect(app.adapters.notifications.hasForegroundAlerts).toBe(true);
    });

    it('do not leave Player mode when pressed', async () => {
        const app = await renderPlayerMode();

        await actAndSettle(() => app.adapters.notifications.pressReminder(futureDay));

        expect(screen.getByText('Breakfast')).toBeOnTheScreen();
        expect(screen.queryByText('Swimming')).toBeNull();
    });

    it('open their plan when the press launches the app', async () => {
        const notifications = createMemoryNotifications();
        jest.spyOn(notifications, 'onReminderPress').mockImplementationOnce((handler) => {
            handler(futureDay);
            return jest.fn();
        });

        await renderSettings({ url: '/', adapters: { notifications } });

        expect(await screen.findByText('Swimming')).toBeOnTheScreen();
    });
});

describe('account deletion', () => {
    const url = '/settings/delete-account';

    async function requestDeletion(password: string, answer = 'Delete for good'): Promise<void> {
        await enterText('Confirm with your password', password);
        await pressButton('Delete my account');
        await pressButton(answer);
    }

    it('returns to Welcome and removes the photos from the phone', async () => {
        const app = await renderSettings({ url });

        await requestDeletion(PASSWORD);

        expect(await screen.findByText('This account has been deleted.')).toBeOnTheScreen();
        expect(app.disk.fileNames.size).toBe(0);
    });

    it('sends nothing when the confirmation is canceled', async () => {
        const app = await renderSettings({ url });

        await requestDeletion(PASSWORD, 'Cancel');

        expect(app.server.getRequests('DELETE /account')).toEqual([]);
    });

    it('reports a wrong password', async () => {
        await renderSettings({ url });

        await requestDeletion('not the password');

        expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
    });

    it('needs a connection', async () => {
        await renderSettings({ url, isOnline: false });

        await requestDeletion(PASSWORD);

        expect(await screen.findByText(/We can’t reach Dayleaf/)).toBeOnTheScreen();
    });

    it('warns a subscriber that store billing continues', async () => {
        await renderSettings({ url, user: buildSubscriber('standard', { billingStore: 'app_store' }) });

        expect(screen.getByText(/doesn’t stop billing by the App Store/)).toBeOnTheScreen();
    });
});
