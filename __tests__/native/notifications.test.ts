import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications } from '@/native/notifications';

jest.mock('expo-notifications', () => ({
    ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
    ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const notifications = createLocalNotifications();
const day = { profileId: 'profile', date: '2027-01-11' };

beforeEach(() => jest.clearAllMocks());

describe('local notifications', () => {
    it('schedules a reminder with neutral text', async () => {
        await notifications.replaceReminders([{ ...day, timestamp: 1_800_000_000_000 }]);

        expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
            content: {
                title: 'It’s time for the next activity',
                body: 'Open Dayleaf to see today’s plan.',
                sound: true,
                data: day,
            },
            trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
        });
    });

    it('cancels the earlier reminders', async () => {
        await notifications.replaceReminders([]);

        expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    });

    it('creates a channel with the permission request on Android only', async () => {
        await notifications.requestPermission();

        expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    });

    it('neither shows nor sounds a reminder while foreground alerts are off', async () => {
        notifications.setForegroundAlerts(false);

        const [[handler]] = library.setNotificationHandler.mock.calls;
        expect(await handler.handleNotification()).toMatchObject({
            shouldShowBanner: false,
            shouldShowList: false,
            shouldPlaySound: false,
        });
    });

    it('consumes the press that launched the app', () => {
        library.getLastNotificationResponse.mockReturnValueOnce({
            notification: { request: { content: { data: day } } },
        });
        const handler = jest.fn();

        notifications.onReminderPress(handler);

        expect(handler).toHaveBeenCalledWith(day);
        expect(library.clearLastNotificationResponse).toHaveBeenCalled();
    });
});
