import type { ComponentType } from 'react';

import type { Entitlement, Offer, PaidTier, PurchaseResult } from '@/domain/account/billing';
import type { PlanDayRef } from '@/domain/plan/planDays';
import type { Reminder } from '@/domain/plan/reminders';

/** Encrypted storage for one value: the serialized session tokens. */
export interface TokenStorage {
    read: () => Promise<string | null>;
    write: (value: string) => Promise<void>;
    clear: () => Promise<void>;
}

/** New values by key; null removes the key. */
export type StorageBatch = Record<string, string | null>;

export type StoredEntries = ReadonlyMap<string, string>;

/** Calls take effect in the order in which they are made. */
export interface KeyValueStorage {
    readAll: () => Promise<StoredEntries>;
    /** Applies all of `batch` or none of it. Rejects with `storage_full` when the disk is full. */
    writeBatch: (batch: StorageBatch) => Promise<void>;
}

export interface DownloadRequest {
    url: string;
    headers: Record<string, string>;
}

/**
 * Files are addressed by name, because an iOS update moves the document directory. A file name is the
 * `baseName` plus any extension that the platform's players need.
 * Downloads reject with an `AppError` that has the HTTP status, or the code `network` or `storage_full`.
 */
export interface MediaFileStorage {
    listFileNames: () => Promise<string[]>;
    getUri: (fileName: string) => string;
    /** Copies the file at `sourceUri` and resolves with its file name. */
    importFile: (sourceUri: string, baseName: string) => Promise<string>;
    /** Resolves with the file name. An incomplete download leaves no file. */
    downloadFile: (request: DownloadRequest, baseName: string) => Promise<string>;
    /** Resolves with the URI of a file that the system may purge. The response decides its name. */
    downloadTemporaryFile: (request: DownloadRequest) => Promise<string>;
    deleteFile: (fileName: string) => Promise<void>;
    /** Deletes every file, temporary files and decoded-image caches included. */
    clear: () => Promise<void>;
    /** Appends the local file at `uri` to `form` as the multipart field `file`. */
    appendFile: (form: FormData, uri: string) => Promise<void>;
}

export type PushEvent =
    | { type: 'creation.updated'; creationId: string }
    | { type: 'voice.ready'; voiceId: string }
    | { type: 'account.updated' };

export interface PushRegistration {
    url: string;
    getAccessToken: () => string;
    /** Replaces an access token that the server answered with 401. */
    renewAccessToken: (rejectedToken: string) => Promise<void>;
    /** Called with true after every connect and reconnect, since events in between are not replayed. */
    onConnectionChange: (isConnected: boolean) => void;
}

export type Unsubscribe = () => void;

export interface Push {
    register: (registration: PushRegistration) => Unsubscribe;
    onEvent: (handler: (event: PushEvent) => void) => Unsubscribe;
}

export interface Billing {
    getOffers: () => Promise<Offer[]>;
    /** Subscribes, or changes the tier. The store binds the purchase to `accountId`. */
    purchase: (tier: PaidTier, accountId: string) => Promise<PurchaseResult>;
    /** May ask the user to sign in to the store, so it is called only when they tap Restore. */
    restore: () => Promise<Entitlement | null>;
    currentEntitlement: () => Promise<Entitlement | null>;
    /** Reports a change outside `purchase`, such as a renewal or an approved pending purchase. */
    onEntitlementChange: (handler: () => void) => Unsubscribe;
}

/** Local notifications only. */
export interface Notifications {
    hasPermission: () => Promise<boolean>;
    /** Shows the system prompt if it can still be shown, and resolves to whether permission is granted. */
    requestPermission: () => Promise<boolean>;
    replaceReminders: (reminders: Reminder[]) => Promise<void>;
    /** Sets whether a reminder is shown and heard while the app is in the foreground. */
    setForegroundAlerts: (isEnabled: boolean) => void;
    /** Also reports, once, the press that launched the app. */
    onReminderPress: (handler: (day: PlanDayRef) => void) => Unsubscribe;
}

export interface Sharing {
    shareLink: (link: { url: string; title: string }) => Promise<void>;
    sharePdf: (file: { uri: string; title: string }) => Promise<void>;
}

export interface CrashReporter {
    /** Reports a non-fatal error. */
    recordError: (error: unknown) => void;
}

/** Times are `HH:mm`. An inline picker calls `onChange`; a dialog ends with `onConfirm` or `onCancel`. */
export interface TimePickerProps {
    time: string;
    onChange: (time: string) => void;
    onConfirm: (time: string) => void;
    onCancel: () => void;
}

/** The adapters that need only the phone. */
export interface DeviceAdapters {
    tokenStorage: TokenStorage;
    keyValueStorage: KeyValueStorage;
    mediaFileStorage: MediaFileStorage;
    sharing: Sharing;
    notifications: Notifications;
    /** Mounted only while a time is being picked. */
    TimePicker: ComponentType<TimePickerProps>;
}

export interface Adapters extends DeviceAdapters {
    billing: Billing;
    push: Push;
    crashReporter: CrashReporter;
}
