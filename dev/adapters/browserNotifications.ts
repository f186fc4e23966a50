import { noop } from 'es-toolkit/function';

import type { Notifications } from '@/domain/adapters';

/** Logs the schedule to the console and delivers nothing. */
export function createBrowserNotifications(): Notifications {
    return {
        hasPermission: () => Promise.resolve(true),
        requestPermission: () => Promise.resolve(true),
        replaceReminders(reminders) {
            const times = reminders.map(({ timestamp }) => new Date(timestamp).toLocaleString());
            console.info('Scheduled reminders:', times);
            return Promise.resolve();
        },
        setForegroundAlerts: noop,
        onReminderPress: () => noop,
    };
}
