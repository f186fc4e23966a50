import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
    if (!message) return null;
    return (
        <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
            <Icon icon={CircleAlert} color="danger" size={16} />
            <Text variant="secondary" className="shrink text-danger">
                {message}
            </Text>
        </View>
    );
}
