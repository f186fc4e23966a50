import { flushPromises } from '@/__tests__/support/launchServices';
import { createCrashlyticsReporter } from '@/native/crashReporter';

const originalHandler = ErrorUtils.getGlobalHandler();
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

function createReporter() {
    const reportUncaughtError = jest.fn();
    const sdk = {
        getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler(reportUncaughtError)),
        recordError: jest.fn(),
    };
    return { sdk, reportUncaughtError, reporter: createCrashlyticsReporter(Promise.resolve(sdk)) };
}

describe('the Crashlytics reporter', () => {
    it('sends a non-fatal error without its message', async () => {
        const { reporter, sdk } = createReporter();

        reporter.recordError(new TypeError('Cannot draw Maya'));
        await flushPromises();

        expect(sdk.recordError.mock.calls[0][1].message).toBe('TypeError');
    });

    it('records an uncaught error that is not fatal without crashing', async () => {
        const { sdk, reportUncaughtError } = createReporter();
        await flushPromises();

        ErrorUtils.getGlobalHandler()(new TypeError('Cannot draw Maya'), false);

        expect(sdk.recordError.mock.calls[0][1].message).toBe('TypeError');
        expect(reportUncaughtError).not.toHaveBeenCalled();
    });

    it('sends an uncaught error without its message', async () => {
        const { reportUncaughtError } = createReporter();
        await flushPromises();

        ErrorUtils.getGlobalHandler()(new TypeError('Cannot draw Maya'), true);

        expect(reportUncaughtError).toHaveBeenCalledWith(new Error('TypeError'), true);
    });
});
