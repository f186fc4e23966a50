import { focusManager } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';

import type { Adapters, Unsubscribe } from '@/domain/adapters';
import { listReminders, type Reminder } from '@/domain/plan/reminders';
import { coalesceRuns } from '@/services/coalesceRuns';
import type { Stores } from '@/stores/createStores';
import { reminderStore } from '@/stores/reminderStore';

/** Keeps the phone's reminders synchronized with the plans. Sign-out empties the stores, which clears them. */
export function startReminderScheduler(
    stores: Stores,
    { notifications, crashReporter }: Adapters,
): Unsubscribe {
    const preferences = stores.persisted.getStore(reminderStore);
    // Null while it is unknown what the system has scheduled: at launch, and after a failure.
    let scheduledReminders: Reminder[] | null = null;

    const updateSchedule = coalesceRuns(async () => {
        const planDays = Object.values(stores.accountData.getState().planDays);
        const profileIds = (await notifications.hasPermission()) ? preferences.getState().profileIds : [];
        const reminders = listReminders(planDays, profileIds, new Date());
        if (isEqual(reminders, scheduledReminders)) return;
        scheduledReminders = null;
        await notifications.replaceReminders(reminders);
        scheduledReminders = reminders;
    });

    function requestUpdate(): void {
        updateSchedule().catch(crashReporter.recordError);
    }

    const stopPlanSubscription = stores.accountData.subscribe((data, previousData) => {
        if (data.planDays !== previousData.planDays) requestUpdate();
    });
    const stopPreferenceSubscription = preferences.subscribe(requestUpdate);
    // Time, the time zone and the permission all change while the app is in the background.
    const stopFocusSubscription = focusManager.subscribe(requestUpdate);
    requestUpdate();
    return () => {
        stopPlanSubscription();
        stopPreferenceSubscription();
        stopFocusSubscription();
    };
}
