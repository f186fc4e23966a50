import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    clearLastNotificationResponse,
    getLastNotificationResponse,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
    type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Notifications } from '@/domain/adapters';
import type { Reminder } from '@/domain/plan/reminders';
import { i18n } from '@/locales/i18n';

const CHANNEL_ID = 'reminders';

const reminderDataSchema = z.object({ profileId: z.string(), date: z.string() });

async function createAndroidChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('settings.reminder.channelName'),
        importance: AndroidImportance.HIGH,
    });
}

function scheduleReminder({ profileId, date, timestamp }: Reminder): Promise<string> {
    return scheduleNotificationAsync({
        content: {
            title: i18n.t('settings.reminder.title'),
            body: i18n.t('settings.reminder.body'),
            sound: true,
            data: { profileId, date },
        },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: timestamp, channelId: CHANNEL_ID },
    });
}

export function createLocalNotifications(): Notifications {
    return {
        hasPermission: async () => (await getPermissionsAsync()).granted,
        async requestPermission() {
            // Android shows its prompt only once a channel exists.
            await createAndroidChannel();
            return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
        },
        async replaceReminders(reminders) {
            await cancelAllScheduledNotificationsAsync();
            await Promise.all(reminders.map(scheduleReminder));
        },
        setForegroundAlerts(isEnabled) {
            setNotificationHandler({
                handleNotification: () =>
                    Promise.resolve({
                        shouldShowBanner: isEnabled,
                        shouldShowList: isEnabled,
                        shouldPlaySound: isEnabled,
                        shouldSetBadge: false,
                    }),
            });
        },
        onReminderPress(handler) {
            function handleResponse(response: NotificationResponse | null): void {
                const { data: day } = reminderDataSchema.safeParse(
                    response?.notification.request.content.data,
                );
                if (!day) return;
                clearLastNotificationResponse();
                handler(day);
            }

            handleResponse(getLastNotificationResponse());
            const subscription = addNotificationResponseReceivedListener(handleResponse);
            return () => subscription.remove();
        },
    };
}
