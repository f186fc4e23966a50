import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
            <View className="pt-0.5">
                <Icon icon={CircleAlert} color="danger" size={16} />
            </View>
            <Text variant="secondary" className="shrink text-danger">
                {message}
            </Text>
        </View>
    );
}
