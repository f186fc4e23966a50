import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Adapters, Unsubscribe } from '@/domain/adapters';
import { createAccountActions, type AccountActions } from '@/services/actions/accountActions';
import { createCreationActions, type CreationActions } from '@/services/actions/creationActions';
import { createPlanActions, type PlanActions } from '@/services/actions/planActions';
import { createProfileActions, type ProfileActions } from '@/services/actions/profileActions';
import { createApiClient } from '@/services/apiClient';
import { createAuthService, type AuthService } from '@/services/authService';
import { createBillingService, type BillingService } from '@/services/billingService';
import { createFileTransfer, type FileTransfer } from '@/services/fileTransfer';
import { createMediaCleanup } from '@/services/mediaCleanup';
import { startMediaPrefetcher } from '@/services/mediaPrefetcher';
import { createMediaService, type MediaService } from '@/services/mediaService';
import { startReminderScheduler } from '@/services/reminderScheduler';
import { createSessionService } from '@/services/sessionService';
import { createSyncScheduler } from '@/services/syncScheduler';
import { createWriteQueue, type WriteQueue } from '@/services/writeQueue';
import { startWriteSender } from '@/services/writeSender';
import { createStores, type Stores } from '@/stores/createStores';
import { getSessionStatus } from '@/stores/sessionStore';

export interface Services {
    adapters: Adapters;
    stores: Stores;
    queryClient: QueryClient;
    http: AxiosInstance;
    auth: AuthService;
    billing: BillingService;
    writeQueue: WriteQueue;
    fileTransfer: FileTransfer;
    media: MediaService;
    accountActions: AccountActions;
    profileActions: ProfileActions;
    creationActions: CreationActions;
    planActions: PlanActions;
    requestSync: () => Promise<void>;
    /** Schedules reminders and, while signed in, runs sync, push, writes, downloads and purchase recovery. */
    startBackgroundWork: () => Unsubscribe;
}

/** Online-only requests fail at once when offline, and their inputs and results are not kept after use. */
function createQueryClient(): QueryClient {
    const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
    return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Restores the persisted state and wires the services of one app launch. */
export async function createServices(adapters: Adapters, apiBaseUrl: string): Promise<Services> {
    const { mediaFileStorage, crashReporter } = adapters;
    const stores = await createStores(adapters);
    const queryClient = createQueryClient();
    const session = createSessionService(stores, adapters);
    const api = createApiClient(apiBaseUrl, stores, session);
    const writeQueue = createWriteQueue(stores, adapters);
    const fileTransfer = createFileTransfer(api, mediaFileStorage);
    const media = createMediaService({ stores, mediaFileStorage, fileTransfer, session, writeQueue });
    const { requestSync, startSync } = createSyncScheduler({
        api,
        stores,
        adapters,
        session,
        queryClient,
    });
    const billing = createBillingService({ http: api.http, stores, billing: adapters.billing, requestSync });

    function startSessionWork(): Unsubscribe {
        const sender = startWriteSender({ http: api.http, stores, writeQueue, media, requestSync });
        const prefetcher = startMediaPrefetcher(stores, media);
        const cleanUpMedia = createMediaCleanup(stores, media);
        const stopSync = startSync(() => {
            sender.retryNow();
            cleanUpMedia().catch(crashReporter.recordError);
            prefetcher.prefetchMedia();
        });
        const stopPurchaseRecovery = billing.startRecovery();
        return () => {
            stopPurchaseRecovery();
            stopSync();
            prefetcher.stop();
            sender.stop();
        };
    }

    function startBackgroundWork(): Unsubscribe {
        let stopSessionWork: Unsubscribe | null = null;

        function updateSessionWork(): void {
            if (getSessionStatus(stores.session.getState()) === 'signed_in') {
                stopSessionWork ??= startSessionWork();
            } else {
                stopSessionWork?.();
                stopSessionWork = null;
            }
        }

        function updateConnection(): void {
            stores.connection.setState({ isOnline: onlineManager.isOnline() });
        }

        const stopOnlineSubscription = onlineManager.subscribe(updateConnection);
        const stopSessionSubscription = stores.session.subscribe(updateSessionWork);
        const stopReminderScheduler = startReminderScheduler(stores, adapters);
        queryClient.mount();
        updateConnection();
        updateSessionWork();
        return () => {
            stopOnlineSubscription();
            stopSessionSubscription();
            stopReminderScheduler();
            stopSessionWork?.();
            queryClient.unmount();
        };
    }

    return {
        adapters,
        stores,
        queryClient,
        http: api.http,
        auth: createAuthService(api.http, stores, session),
        billing,
        writeQueue,
        fileTransfer,
        media,
        accountActions: createAccountActions(writeQueue),
        profileActions: createProfileActions(writeQueue),
        creationActions: createCreationActions(writeQueue, stores),
        planActions: createPlanActions(writeQueue),
        requestSync,
        startBackgroundWork,
    };
}
