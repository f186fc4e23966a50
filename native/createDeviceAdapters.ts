import type { DeviceAdapters } from '@/domain/adapters';
import { createSqliteKeyValueStorage } from '@/native/keyValueStorage';
import { createMediaFileStorage } from '@/native/mediaFileStorage';
import { createLocalNotifications } from '@/native/notifications';
import { createSystemSharing } from '@/native/sharing';
import { TimePicker } from '@/native/TimePicker';
import { createSecureTokenStorage } from '@/native/tokenStorage';

export function createDeviceAdapters(): DeviceAdapters {
    return {
        tokenStorage: createSecureTokenStorage(),
        keyValueStorage: createSqliteKeyValueStorage(),
        mediaFileStorage: createMediaFileStorage(),
        sharing: createSystemSharing(),
        notifications: createLocalNotifications(),
        TimePicker,
    };
}
