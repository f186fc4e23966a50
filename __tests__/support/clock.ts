/** The local date on which every test starts, a Monday. */
export const TODAY = '2027-01-11';

export const NOW = new Date(`${TODAY}T09:00`);

/** Starts `Date` at `NOW` and leaves every timer real, so that no test depends on the day on which it runs. */
export function installFakeDate(): void {
    jest.useFakeTimers({
        now: NOW,
        advanceTimers: true,
        doNotFake: [
            'hrtime',
            'nextTick',
            'performance',
            'queueMicrotask',
            'requestAnimationFrame',
            'cancelAnimationFrame',
            'requestIdleCallback',
            'cancelIdleCallback',
            'setImmediate',
            'clearImmediate',
            'setInterval',
            'clearInterval',
            'setTimeout',
            'clearTimeout',
        ],
    });
}

/** Freezes `Date` and the timers at `NOW`. `flushPromises` keeps working. */
export function installFakeTimers(): void {
    jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}
