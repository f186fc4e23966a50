import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '@/domain/adapters';

export function createSystemSharing(): Sharing {
    return {
        async shareLink({ url, title }) {
            // Android ignores `url`, and iOS would share both fields.
            await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title });
        },
        sharePdf: ({ uri, title }) =>
            shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
    };
}
