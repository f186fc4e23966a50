import type { Notifications } from '@/domain/adapters';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Reminder } from '@/domain/plan/reminders';

export interface MemoryNotifications extends Notifications {
    isPermitted: boolean;
    hasForegroundAlerts: boolean;
    reminders: Reminder[];
    pressReminder: (day: PlanDayRef) => void;
}

export function createMemoryNotifications(): MemoryNotifications {
    const handlers = new Set<(day: PlanDayRef) => void>();
    const notifications: MemoryNotifications = {
        isPermitted: true,
        hasForegroundAlerts: false,
        reminders: [],
        hasPermission: async () => notifications.isPermitted,
        requestPermission: async () => notifications.isPermitted,
        async replaceReminders(reminders) {
            notifications.reminders = reminders;
        },
        setForegroundAlerts(isEnabled) {
            notifications.hasForegroundAlerts = isEnabled;
        },
        onReminderPress(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        pressReminder(day) {
            for (const handler of handlers) handler(day);
        },
    };
    return notifications;
}
