import { fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { installFakeTimers, TODAY } from '@/__tests__/support/clock';
import { actAndSettle } from '@/__tests__/support/device';
import { buildApprovedCreation, buildPlanDay, buildProfile, PROFILE_ID } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp, type RenderAppOptions, type TestApp } from '@/__tests__/support/renderApp';
import { TAP_PAUSE_MS } from '@/domain/player/tapDebounce';
import type { Activity, Creation, PlayerSettings, Profile } from '@/domain/records';
import { DEFAULT_PLAYER_SETTINGS } from '@/domain/records';
import { createPlayerSession, playerStore, type PlayerTarget } from '@/stores/playerStore';

/** Freezes the clock. The test file must call `jest.mock('expo-speech')`. */
export function setUpPlayerTests(): void {
    beforeEach(() => {
        installFakeTimers();
        jest.clearAllMocks();
        jest.mocked(Speech.speak).mockImplementation((_text, options) => options?.onDone?.());
        jest.mocked(Speech.stop).mockResolvedValue();
    });
}

export function buildRoutine(overrides: Parameters<typeof buildApprovedCreation>[0] = {}): Creation {
    const pages = [{ text: 'I wet my hands.' }, { text: 'I use soap.' }, { text: 'I dry my hands.' }];
    return buildApprovedCreation({ type: 'routine', title: 'Washing hands', pages, ...overrides });
}

export function buildProfileWithSettings(settings: Partial<PlayerSettings>): Profile {
    return buildProfile({ playerSettings: { ...DEFAULT_PLAYER_SETTINGS, ...settings } });
}

function renderPlayer(target: PlayerTarget, { prepare, ...options }: RenderAppOptions): Promise<TestApp> {
    return renderApp({
        profiles: [buildProfile()],
        ...options,
        prepare(context) {
            const store = context.services.stores.persisted.getStore(playerStore);
            store.setState({ session: createPlayerSession(target), startDate: TODAY });
            return prepare?.(context);
        },
    });
}

export function renderCreationPlayer(creation: Creation, options: RenderAppOptions = {}): Promise<TestApp> {
    return renderPlayer(
        { kind: 'creation', profileId: PROFILE_ID, creationId: creation.id },
        { creations: [creation], ...options },
    );
}

export function renderPlanPlayer(
    activities: Partial<Activity>[],
    options: RenderAppOptions = {},
): Promise<TestApp> {
    const planDays = [buildPlanDay({ activities }), ...(options.planDays ?? [])];
    return renderPlayer({ kind: 'plan', profileId: PROFILE_ID, date: TODAY }, { ...options, planDays });
}

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
    return screen.getByRole('button', { name });
}

export function getSpokenTexts(): string[] {
    return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

export function advanceTime(durationMs: number): Promise<void> {
    return actAndSettle(() => jest.advanceTimersByTime(durationMs));
}

/** Presses the buttons in order, each after the pause that the main buttons require. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await advanceTime(TAP_PAUSE_MS);
        await pressButton(name);
    }
}

export function invokeGateAction(): Promise<void> {
    const gate = getButton('Leave Player mode');
    const [{ name: actionName }] = gate.props.accessibilityActions;
    return actAndSettle(() => fireEvent(gate, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function exitPlayerMode(): Promise<void> {
    await invokeGateAction();
    await pressButtons('Leave');
}

export function expectPlayerMode(): void {
    expect(getButton('Break')).toBeOnTheScreen();
}

export async function startFromViewer(): Promise<TestApp> {
    const app = await renderApp({ profiles: [buildProfile()], creations: [buildRoutine()] });
    await pressButtons(/^Washing hands/, 'Start Player mode', 'Got it');
    return app;
}
