import { createHash } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { requestReview } from 'expo-store-review';
import { BackHandler } from 'react-native';

import { actAndSettle, pressAndroidBack } from '@/__tests__/support/device';
import { buildPlanDay, buildProfile, PASSWORD, PROFILE_ID } from '@/__tests__/support/factories';
import { enterText } from '@/__tests__/support/pressControl';
import { renderApp, type TestApp } from '@/__tests__/support/renderApp';
import { showToast } from '@/native/showToast';
import { playerPinStore, playerTipStore } from '@/stores/playerStore';

import {
    advanceTime,
    buildRoutine,
    exitPlayerMode,
    expectPlayerMode,
    getButton,
    invokeGateAction,
    pressButtons,
    renderCreationPlayer,
    renderPlanPlayer,
    setUpPlayerTests,
    startFromViewer,
} from './playerSupport';

jest.mock('expo-speech');
jest.mock('expo-keep-awake');
jest.mock('expo-store-review', () => ({
    isAvailableAsync: () => Promise.resolve(true),
    requestReview: jest.fn(),
}));

setUpPlayerTests();

const routine = buildRoutine();

function sendGateEvent(eventName: string, nativeEvent: object = {}): Promise<void> {
    return actAndSettle(() =>
        fireEvent(getButton('Leave Player mode'), eventName, {
            preventDefault: jest.fn(),
            nativeEvent: { pageX: 350, pageY: 40, touches: [{}], ...nativeEvent },
        }),
    );
}

function expectHome(): void {
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
}

describe('Player mode', () => {
    it('names the exit action in words, because VoiceOver says the name', async () => {
        await startFromViewer();

        expect(getButton('Leave Player mode')).toHaveProp('accessibilityActions', [
            { name: 'Leave Player mode', label: 'Leave Player mode' },
        ]);
    });

    it('ignores Android Back', async () => {
        const exitApp = jest.spyOn(BackHandler, 'exitApp');
        await startFromViewer();

        await pressAndroidBack();

        expectPlayerMode();
        expect(exitApp).not.toHaveBeenCalled();
    });

    it('can still be left after its profile is deleted', async () => {
        const app = await renderPlanPlayer([{}]);
        await app.pushRecords({ deletions: [{ recordType: 'profile', id: PROFILE_ID }] });

        await exitPlayerMode();

        expectHome();
    });

    it('shows no toast', async () => {
        await startFromViewer();

        await actAndSettle(() => showToast('error', 'Sync failed.'));

        expect(screen.queryByText('Sync failed.')).not.toBeOnTheScreen();
    });

    it('keeps the screen awake', async () => {
        await renderCreationPlayer(routine);

        expect(useKeepAwake).toHaveBeenCalled();
    });

    it('resumes at the same step, without the tip, when it is started again', async () => {
        await startFromViewer();
        await pressButtons('Done');
        await exitPlayerMode();

        await pressButtons('Start Player mode');

        expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    });

    it('begins at the first step when it is started on the next day', async () => {
        await startFromViewer();
        await pressButtons('Done');
        await exitPlayerMode();

        jest.setSystemTime(new Date('2027-01-12T08:00'));
        await pressButtons('Start Player mode');

        expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });
});

describe('a dialog that is open when Player mode starts', () => {
    beforeEach(async () => {
        await renderApp({
            profiles: [buildProfile()],
            planDays: [buildPlanDay({ activities: [{}] })],
            prepare: ({ services }) =>
                services.stores.persisted.getStore(playerTipStore).setState({ hasSeenTip: true }),
        });
        const startButton = getButton('Start the day');
        await pressButtons('Open menu', 'Sign out');
        await actAndSettle(() => fireEvent.press(startButton));
    });

    it('is not shown in Player mode', () => {
        expectPlayerMode();
        expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
    });

    it('does not return after the gate', async () => {
        await exitPlayerMode();

        expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
    });
});

describe('the gate', () => {
    it('asks for confirmation after a 3-second hold', async () => {
        await renderCreationPlayer(routine);

        await sendGateEvent('responderGrant');
        await advanceTime(3000);

        expect(screen.getByText('Leave Player mode?')).toBeOnTheScreen();
    });

    it.each([
        ['an early release', 'responderRelease', {}],
        ['sliding off', 'responderMove', { pageX: 280 }],
        ['a second finger', 'responderStart', { touches: [{}, {}] }],
    ])('cancels the hold on %s', async (_description, eventName, nativeEvent) => {
        await renderCreationPlayer(routine);
        await sendGateEvent('responderGrant');
        await advanceTime(2900);

        await sendGateEvent(eventName, nativeEvent);
        await advanceTime(1000);

        expect(screen.queryByText('Leave Player mode?')).not.toBeOnTheScreen();
    });

    it('explains itself on a tap', async () => {
        await renderCreationPlayer(routine);

        await sendGateEvent('responderGrant');
        await sendGateEvent('responderRelease');

        expect(screen.getByText('Hold for 3 seconds to leave')).toBeOnTheScreen();
    });

    it('closes its confirmation after 5 seconds', async () => {
        await renderCreationPlayer(routine);
        await invokeGateAction();

        await advanceTime(5000);

        expect(screen.queryByText('Leave Player mode?')).not.toBeOnTheScreen();
        expectPlayerMode();
    });

    it('lets a routine be finished and exited by roles, labels and actions alone', async () => {
        await renderCreationPlayer(routine);

        await pressButtons('Done', 'Done', 'Done');
        expect(screen.getByRole('heading', { name: 'All done, Maya' })).toBeOnTheScreen();
        await exitPlayerMode();

        expectHome();
    });

    it('requests a review for a completed routine only once it is passed', async () => {
        await renderCreationPlayer(routine);
        await pressButtons('Done', 'Done', 'Done');
        expect(requestReview).not.toHaveBeenCalled();

        await exitPlayerMode();

        expect(requestReview).toHaveBeenCalledTimes(1);
    });

    it('requests no review for an unfinished routine', async () => {
        await renderCreationPlayer(routine);
        await pressButtons('Done');

        await exitPlayerMode();

        expect(requestReview).not.toHaveBeenCalled();
    });
});

describe('the gate with a PIN', () => {
    async function openPinPad(): Promise<TestApp> {
        const pin = { salt: 'salt', hash: createHash('sha256').update('salt:2580').digest('hex') };
        const app = await renderCreationPlayer(routine, {
            prepare: ({ services }) => services.stores.persisted.getStore(playerPinStore).setState({ pin }),
        });
        await invokeGateAction();
        return app;
    }

    async function resetPin(password: string): Promise<void> {
        await pressButtons('Forgot the PIN?');
        await enterText('Account password', password);
        await pressButtons('Remove PIN and leave');
    }

    it('opens with the PIN', async () => {
        await openPinPad();

        await pressButtons(...'2580');

        expectHome();
    });

    it('stays locked and closes the keypad after three wrong PINs', async () => {
        await openPinPad();

        await pressButtons(...'1111'.repeat(3));

        expect(screen.queryByText('Forgot the PIN?')).not.toBeOnTheScreen();
        expectPlayerMode();
    });

    it('closes an unused keypad', async () => {
        await openPinPad();

        await advanceTime(15_000);

        expect(screen.queryByText('Forgot the PIN?')).not.toBeOnTheScreen();
    });

    it('has no PIN after a reset with the account password', async () => {
        await openPinPad();

        await resetPin(PASSWORD);
        await pressButtons(/^Washing hands/, 'Start Player mode', 'Got it');
        await invokeGateAction();

        expect(screen.getByText('Leave Player mode?')).toBeOnTheScreen();
    });

    it('accepts the account password after the session has expired', async () => {
        const app = await openPinPad();
        app.server.revokeSessions();
        await app.pushRecords({});

        await resetPin(PASSWORD);

        expectHome();
    });

    it('rejects a wrong account password', async () => {
        await openPinPad();

        await resetPin('wrong password');

        expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
    });
});
