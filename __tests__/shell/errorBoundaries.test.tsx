import { screen } from '@testing-library/react-native';

import { renderPlanPlayer } from '@/__tests__/player/playerSupport';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';
import * as dayPlayerModule from '@/components/player/day/DayPlayer';
import * as accountCardModule from '@/components/settings/AccountCard';

function renderSettings(): Promise<TestApp> {
    return renderApp({ url: '/settings' });
}

function renderPlayerMode(): Promise<TestApp> {
    return renderPlanPlayer([{ title: 'Breakfast' }]);
}

describe('a rendering error', () => {
    const renderError = new Error('The component failed.');
    let spies: jest.SpyInstance[] = [];

    function throwRenderError(): never {
        throw renderError;
    }

    function restoreComponents(): void {
        for (const spy of spies) spy.mockRestore();
    }

    beforeEach(() => {
        spies = [
            jest.spyOn(accountCardModule, 'AccountCard').mockImplementation(throwRenderError),
            jest.spyOn(dayPlayerModule, 'DayPlayer').mockImplementation(throwRenderError),
            // React logs every error that a boundary catches.
            jest.spyOn(console, 'error').mockImplementation(),
        ];
    });
    afterEach(restoreComponents);

    it.each([
        ['a creator screen', renderSettings],
        ['Player mode', renderPlayerMode],
    ])('is reported from %s', async (_description, renderScreen) => {
        const app = await renderScreen();

        expect(app.adapters.crashReporter.recordError).toHaveBeenCalledWith(renderError);
    });

    it('is recovered from with Try again', async () => {
        await renderSettings();
        restoreComponents();

        await pressButton('Try again');

        expect(await screen.findByText('dana@example.com')).toBeOnTheScreen();
    });

    it('keeps the gate of Player mode', async () => {
        await renderPlayerMode();

        expect(screen.getByText('One moment')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Leave Player mode' })).toBeOnTheScreen();
    });

    it('returns to the same activity in Player mode with Try again', async () => {
        await renderPlayerMode();
        restoreComponents();

        await pressButton('Try again');

        expect(screen.getByText('Breakfast')).toBeOnTheScreen();
    });
});
