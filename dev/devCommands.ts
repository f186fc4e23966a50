import { randomUUID } from 'expo-crypto';

import type { FakeBillingMode } from '@/dev/adapters/fakeBilling';
import type { DevAdapters } from '@/dev/createDevAdapters';
import type { PushEvent } from '@/domain/adapters';

interface DevCommand {
    group: 'Store' | 'Push';
    name: string;
    run: () => void;
    /** Set on a command that selects a mode, which lasts until another is selected or the app reloads. */
    isActive?: () => boolean;
}

/** The controls of the fakes, for the phone's developer menu, the preview page and end-to-end tests. */
export function createDevCommands({ billing, push }: DevAdapters): DevCommand[] {
    function createModeCommand(name: string, mode: FakeBillingMode): DevCommand {
        return {
            group: 'Store',
            name,
            run: () => billing.setMode(mode),
            isActive: () => billing.getMode() === mode,
        };
    }

    function createPushCommand(event: PushEvent): DevCommand {
        return { group: 'Push', name: `Emit ${event.type}`, run: () => push.emitEvent(event) };
    }

    return [
        createModeCommand('Succeed', 'succeed'),
        createModeCommand('Cancel', 'cancel'),
        createModeCommand('Fail', 'fail'),
        createModeCommand('Stay pending', 'stay_pending'),
        createModeCommand('No offers', 'no_offers'),
        createModeCommand('Keep loading', 'no_response'),
        { group: 'Store', name: 'Approve the pending purchase', run: billing.approvePendingPurchase },
        // Every event starts a sync, whichever record it names.
        createPushCommand({ type: 'creation.updated', creationId: randomUUID() }),
        createPushCommand({ type: 'voice.ready', voiceId: randomUUID() }),
        createPushCommand({ type: 'account.updated' }),
    ];
}
